import type { FeatureStack } from '../../navigation/routes';
import { CrewEditor } from './CrewEditor';
import { Crews } from './Crews';

export type CrewRoutes = {
  Crews: undefined;
  CrewEditor: { crewId?: string; rejectedId?: string };
};

export const crewStack: FeatureStack = { screens: { Crews }, fullScreens: { CrewEditor } };
