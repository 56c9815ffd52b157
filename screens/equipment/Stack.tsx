import type { FeatureStack } from '../../navigation/routes';

export type EquipmentRoutes = { EquipmentDetail: { equipmentId: string } };

export const equipmentStack: FeatureStack = { screens: {} };
