import type { FeatureStack } from '../../navigation/routes';

export type TeamRoutes = { Team: undefined };

export const teamStack: FeatureStack = { screens: {} };
