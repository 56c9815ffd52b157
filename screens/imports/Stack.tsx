import type { ImportKind } from '../../domain/imports/fields';
import type { FeatureStack } from '../../navigation/routes';
import { Import } from './Import';
import { ImportDetail } from './ImportDetail';

export type ImportRoutes = {
  Import: { kind?: ImportKind };
  ImportDetail: { importId: string };
};

export const importStack: FeatureStack = { fullScreens: { Import, ImportDetail } };
