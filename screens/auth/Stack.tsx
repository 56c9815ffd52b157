import type { ApiSchemas } from '../../services/apiClient';
import { ChooseSecondStep } from './ChooseSecondStep';
import { ConfirmEmail } from './ConfirmEmail';
import { CreateCompany } from './CreateCompany';
import { EnterCode } from './EnterCode';
import { SignIn } from './SignIn';
import { SignUp } from './SignUp';

export type AuthRoutes = {
  SignIn: undefined;
  SignUp: undefined;
  ConfirmEmail: { signUpToken: string; email: string };
  ChooseSecondStep: { challenge: ApiSchemas['SignInChallenge'] };
  EnterCode: { challenge: ApiSchemas['SignInChallenge'] };
  CreateCompany: undefined;
};

export const signedOutScreens = { SignIn, SignUp, ConfirmEmail, ChooseSecondStep, EnterCode };

export const needsCompanyScreens = { CreateCompany };
