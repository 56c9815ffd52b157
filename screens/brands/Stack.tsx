import type { FeatureStack } from '../../navigation/routes';
import { PumpBrands } from './PumpBrands';

export type BrandRoutes = { PumpBrands: undefined };

export const brandStack: FeatureStack = { screens: { PumpBrands } };
