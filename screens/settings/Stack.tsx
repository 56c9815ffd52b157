import type { FeatureStack } from '../../navigation/routes';

export type SettingsRoutes = { Settings: undefined };

export const settingsStack: FeatureStack = { screens: {} };
