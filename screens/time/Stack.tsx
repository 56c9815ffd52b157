import type { FeatureStack } from '../../navigation/routes';

export type TimeRoutes = { MyTime: undefined; Timesheets: undefined };

export const timeStack: FeatureStack = { screens: {} };
