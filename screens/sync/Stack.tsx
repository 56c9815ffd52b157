import type { FeatureStack } from '../../navigation/routes';
import { Sync } from './Sync';

export type SyncRoutes = { Sync: undefined };

export const syncStack: FeatureStack = { screens: { Sync } };
