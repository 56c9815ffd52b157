import type { FeatureStack } from '../../navigation/routes';
import { Board } from './Board';

export type BoardRoutes = { Board: undefined };

export const boardStack: FeatureStack = { screens: { Board } };
