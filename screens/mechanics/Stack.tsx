import type { FeatureStack } from '../../navigation/routes';

export type MechanicRoutes = { Mechanics: undefined };

export const mechanicStack: FeatureStack = { screens: {} };
