import type { FeatureStack } from '../../navigation/routes';
import { CheckupsDue } from './CheckupsDue';
import { HomeownerInvite } from './HomeownerInvite';
import { WellCareEditor } from './WellCareEditor';

export type HomeownerRoutes = {
  CheckupsDue: undefined;
  HomeownerInvite: { customerId: string };
  WellCareEditor: { wellId: string; rejectedId?: string };
};

export const homeownerStack: FeatureStack = {
  screens: { CheckupsDue },
  fullScreens: { HomeownerInvite, WellCareEditor },
};
