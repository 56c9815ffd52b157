import type { ApiSchemas } from '../../services/apiClient';
import { DeleteAccount } from '../security/DeleteAccount';
import { ChooseCompany } from './ChooseCompany';
import { ChooseNewPassword } from './ChooseNewPassword';
import { ChooseSecondStep } from './ChooseSecondStep';
import { ConfirmEmail } from './ConfirmEmail';
import { ConfirmEnrollment } from './ConfirmEnrollment';
import { EnterCode } from './EnterCode';
import { EnterRecoveryCode } from './EnterRecoveryCode';
import { ForgotPassword } from './ForgotPassword';
import { SignIn } from './SignIn';
import { SignUp } from './SignUp';

export type AuthRoutes = {
  SignIn: undefined;
  SignUp: undefined;
  ConfirmEmail: { signUpToken: string; email: string };
  ChooseSecondStep: { challenge: ApiSchemas['SignInChallenge'] };
  ConfirmEnrollment: { challenge: ApiSchemas['SignInChallenge'] };
  EnterCode: { challenge: ApiSchemas['SignInChallenge'] };
  EnterRecoveryCode: { challengeToken: string };
  ForgotPassword: { email: string };
  ChooseNewPassword: { resetToken: string; email: string };
  ChooseCompany: undefined;
};

export const signedOutScreens = {
  SignIn,
  SignUp,
  ConfirmEmail,
  ChooseSecondStep,
  ConfirmEnrollment,
  EnterCode,
  EnterRecoveryCode,
  ForgotPassword,
  ChooseNewPassword,
};

export const needsCompanyScreens = { ChooseCompany, DeleteAccount };
