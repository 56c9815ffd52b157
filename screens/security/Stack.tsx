import type { FeatureStack } from '../../navigation/routes';

export type SecurityRoutes = { AccountSecurity: undefined };

export const securityStack: FeatureStack = { screens: {} };
