import type { FeatureStack } from '../../navigation/routes';

export type BrandRoutes = { PumpBrands: undefined };

export const brandStack: FeatureStack = { screens: {} };
