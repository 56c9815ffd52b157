import type { FeatureStack } from '../../navigation/routes';

export type ImportRoutes = { Import: { kind?: 'customers' | 'items' } };

export const importStack: FeatureStack = { screens: {} };
