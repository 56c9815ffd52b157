import type { FeatureStack } from '../../navigation/routes';
import { Today } from './Today';

export type TodayRoutes = { Today: undefined };

export const todayStack: FeatureStack = { screens: { Today } };
