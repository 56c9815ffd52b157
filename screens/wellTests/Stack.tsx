import type { FeatureStack } from '../../navigation/routes';

export type WellTestRoutes = { WellReadings: { wellId: string } };

export const wellTestStack: FeatureStack = { screens: {} };
