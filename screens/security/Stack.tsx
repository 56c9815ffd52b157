import type { SecondStepMethod } from '../../domain/auth/credentials';
import type { FeatureStack } from '../../navigation/routes';
import type { ApiSchemas } from '../../services/apiClient';
import { AccountSecurity } from './AccountSecurity';
import { ChangePassword } from './ChangePassword';
import { ChangeSecondStep } from './ChangeSecondStep';
import { ConfirmSecondStep } from './ConfirmSecondStep';
import { DeleteAccount } from './DeleteAccount';
import { RecoveryCodes } from './RecoveryCodes';

export type SecurityRoutes = {
  AccountSecurity: undefined;
  ChangePassword: undefined;
  ChangeSecondStep: { availableMethods: SecondStepMethod[] };
  ConfirmSecondStep: { challenge: ApiSchemas['SignInChallenge'] };
  RecoveryCodes: undefined;
  DeleteAccount: undefined;
};

export const securityStack: FeatureStack = {
  screens: { AccountSecurity },
  fullScreens: {
    ChangePassword,
    ChangeSecondStep,
    ConfirmSecondStep,
    RecoveryCodes,
    DeleteAccount,
  },
};
