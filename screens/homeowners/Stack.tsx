import type { FeatureStack } from '../../navigation/routes';

export type HomeownerRoutes = { CheckupsDue: undefined };

export const homeownerStack: FeatureStack = { screens: {} };
