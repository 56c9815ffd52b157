import type { FeatureStack } from '../../navigation/routes';
import { More } from './More';

export type MoreRoutes = { More: undefined };

export const moreStack: FeatureStack = { screens: { More } };
