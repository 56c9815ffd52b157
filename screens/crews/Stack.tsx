import type { FeatureStack } from '../../navigation/routes';

export type CrewRoutes = { Crews: undefined };

export const crewStack: FeatureStack = { screens: {} };
