import { assertValid, checkEmail, checkText, maxLengths, type Violation } from '../validation';

export const secondStepMethods = ['sms', 'authenticator'] as const;
export type SecondStepMethod = (typeof secondStepMethods)[number];

export const codeLength = 6;
export const passwordLength = { min: 10, max: 200 };

export function checkNewPassword(password: string): Violation | null {
  if (password.length < passwordLength.min) {
    return { code: 'too_short', limit: passwordLength.min };
  }
  return checkText(password, { maxLength: passwordLength.max });
}

export interface SignUpInput {
  name: string;
  email: string;
  password: string;
}

export function validateSignUp(input: SignUpInput): void {
  assertValid({
    name: checkText(input.name, { required: true, maxLength: maxLengths.name }),
    email: checkEmail(input.email, { required: true }),
    password: checkNewPassword(input.password),
  });
}
