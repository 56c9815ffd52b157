import { maxLengths } from '@domain/validation';
import { z } from 'zod';
import { defineOperation, type Operation } from '../../http/operation';
import { rawTextSchema, textSchema } from '../../http/schemas';
import { accountOperations } from './accountRoutes';
import { consumeAttempt } from './attemptLimits';
import { chooseSecondStep, loadChallenge, resendSmsCode } from './challenges';
import { confirmPasswordReset, startPasswordReset } from './passwordReset';
import { createRecoveryCodes } from './recoveryCodes';
import {
  accountSchema,
  challengeSchema,
  challengeTokenSchema,
  codeSchema,
  emailSchema,
  secondStepChoiceSchema,
} from './schemas';
import { createSession, deleteSession, loadAccount } from './sessions';
import { startSignIn, verifySecondStep } from './signIn';
import { confirmSignUp, startSignUp } from './signUp';

export const authOperations: Operation[] = [
  defineOperation({
    id: 'signUp',
    summary: 'Start creating an account, and mail a confirmation code',
    method: 'post',
    path: '/auth/sign-up',
    access: 'public',
    body: z.strictObject({ name: textSchema, email: emailSchema, password: rawTextSchema }),
    status: 202,
    response: z.object({ signUpToken: z.string() }),
    async handle({ services, request, body }) {
      await consumeAttempt(services, 'ipAddress', request.ip ?? '');
      return { signUpToken: await startSignUp(services, body) };
    },
  }),
  defineOperation({
    id: 'confirmSignUp',
    summary: 'Create the account with the mailed code',
    method: 'post',
    path: '/auth/confirm-email',
    access: 'public',
    body: z.strictObject({ signUpToken: challengeTokenSchema, code: codeSchema }),
    response: challengeSchema,
    handle: ({ services, body }) => confirmSignUp(services, body.signUpToken, body.code),
  }),
  defineOperation({
    id: 'login',
    summary: 'Check the password, and start the second step',
    method: 'post',
    path: '/auth/login',
    access: 'public',
    body: z.strictObject({ email: emailSchema, password: rawTextSchema }),
    response: challengeSchema,
    async handle({ services, request, body }) {
      await consumeAttempt(services, 'ipAddress', request.ip ?? '');
      return startSignIn(services, body);
    },
  }),
  defineOperation({
    id: 'chooseSecondStep',
    summary: 'Choose SMS or an authenticator app, at the first sign-in',
    method: 'post',
    path: '/auth/second-step',
    access: 'public',
    body: secondStepChoiceSchema.extend({
      challengeToken: challengeTokenSchema,
      resetCode: codeSchema.optional(),
    }),
    response: challengeSchema,
    handle: ({ services, body }) => chooseSecondStep(services, body),
  }),
  defineOperation({
    id: 'resendCode',
    summary: 'Text a new code in place of the previous one',
    method: 'post',
    path: '/auth/resend',
    access: 'public',
    body: z.strictObject({ challengeToken: challengeTokenSchema }),
    handle: ({ services, body }) => resendSmsCode(services, body.challengeToken),
  }),
  defineOperation({
    id: 'verify',
    summary: 'Check the six-digit code or a recovery code, and return a session token',
    method: 'post',
    path: '/auth/verify',
    access: 'public',
    body: z.strictObject({
      challengeToken: challengeTokenSchema,
      code: codeSchema,
      deviceName: textSchema.max(maxLengths.name).optional(),
    }),
    response: z.object({
      token: z.string(),
      account: accountSchema,
      recoveryCodes: z.array(z.string()).optional().meta({
        description: 'Returned once, when this request completes the setup of the second step',
      }),
    }),
    async handle({ services, body }) {
      const { database, config } = services;
      const { isEnrollment } = await loadChallenge(database, body.challengeToken);
      const userId = await verifySecondStep(services, body.challengeToken, body.code);
      return {
        token: await createSession(database, userId, body.deviceName ?? ''),
        account: await loadAccount(database, userId),
        recoveryCodes: isEnrollment
          ? await createRecoveryCodes(database, userId, config.SECRET_KEY)
          : undefined,
      };
    },
  }),
  defineOperation({
    id: 'startPasswordReset',
    summary: 'Mail a code for choosing a new password',
    method: 'post',
    path: '/auth/password-reset',
    access: 'public',
    body: z.strictObject({ email: emailSchema }),
    status: 202,
    response: z.object({ resetToken: z.string() }),
    async handle({ services, request, body }) {
      await consumeAttempt(services, 'ipAddress', request.ip ?? '');
      return { resetToken: await startPasswordReset(services, body.email) };
    },
  }),
  defineOperation({
    id: 'confirmPasswordReset',
    summary: 'Check the mailed code, and start the second step that applies the new password',
    method: 'post',
    path: '/auth/password-reset/confirm',
    access: 'public',
    body: z.strictObject({
      resetToken: challengeTokenSchema,
      code: codeSchema,
      newPassword: rawTextSchema,
    }),
    response: challengeSchema,
    handle: ({ services, body }) => confirmPasswordReset(services, body),
  }),
  defineOperation({
    id: 'logout',
    summary: 'End this session',
    method: 'post',
    path: '/auth/logout',
    access: 'signedIn',
    handle: ({ services, session }) => deleteSession(services.database, session.id),
  }),
  defineOperation({
    id: 'getAccount',
    summary: "Get the caller's account and membership",
    method: 'get',
    path: '/account',
    access: 'signedIn',
    response: accountSchema,
    handle: ({ services, session }) => loadAccount(services.database, session.userId),
  }),
  ...accountOperations,
];
