import type { FeatureStack } from '../../navigation/routes';

export type KioskRoutes = { KioskSetup: undefined; KioskPin: undefined };

export const kioskStack: FeatureStack = { screens: {} };
