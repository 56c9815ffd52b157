import type { FeatureStack } from '../../navigation/routes';
import { EquipmentDetail } from './EquipmentDetail';
import { EquipmentEditor } from './EquipmentEditor';
import { EquipmentLogCorrection } from './EquipmentLogCorrection';

export type EquipmentRoutes = {
  EquipmentDetail: { equipmentId: string };
  EquipmentEditor: { equipmentId: string; rejectedId?: string };
  EquipmentLogCorrection: { rejectedId: string };
};

export const equipmentStack: FeatureStack = {
  screens: { EquipmentDetail },
  fullScreens: { EquipmentEditor, EquipmentLogCorrection },
};
