import type { FeatureStack } from '../../navigation/routes';
import { MemberDetail } from './MemberDetail';
import { NewInvite } from './NewInvite';
import { ResetSecondStep } from './ResetSecondStep';
import { Team } from './Team';

export type TeamRoutes = {
  Team: undefined;
  MemberDetail: { memberId: string };
  NewInvite: undefined;
  ResetSecondStep: { memberId: string };
};

export const teamStack: FeatureStack = {
  screens: { Team, MemberDetail },
  fullScreens: { NewInvite, ResetSecondStep },
};
