import { secondStepMethods, type SecondStepMethod } from '@domain/auth/credentials';
import { z } from 'zod';
import { defineOperation, type Operation } from '../../http/operation';
import { idParamsSchema, instantSchema, rawTextSchema, textSchema } from '../../http/schemas';
import { deleteAccount } from './accountDeletion';
import { listAvailableMethods } from './challenges';
import { listDevices, revokeDevice } from './devices';
import { changePassword } from './passwords';
import { countRecoveryCodes, replaceRecoveryCodes } from './recoveryCodes';
import {
  challengeSchema,
  challengeTokenSchema,
  codeSchema,
  secondStepChoiceSchema,
} from './schemas';
import { confirmSecondStepChange, startSecondStepChange } from './secondStepChange';
import { loadUser } from './users';

const securitySchema = z
  .object({
    method: z.enum(secondStepMethods).nullable(),
    availableMethods: z.array(z.enum(secondStepMethods)),
    phoneLastDigits: z.string().nullable(),
    recoveryCodeCount: z.int(),
    devices: z.array(
      z.object({
        id: z.string(),
        deviceName: z.string(),
        lastUsedAt: instantSchema,
        isCurrent: z.boolean(),
      }),
    ),
  })
  .meta({ id: 'AccountSecurity' });

export const accountOperations: Operation[] = [
  defineOperation({
    id: 'getAccountSecurity',
    summary: "Get the caller's second step, recovery code count and signed-in devices",
    method: 'get',
    path: '/account/security',
    access: 'signedIn',
    response: securitySchema,
    async handle({ services, session }) {
      const { database } = services;
      const user = await loadUser(database, session.userId);
      return {
        method: user.secondStepMethod as SecondStepMethod | null,
        availableMethods: listAvailableMethods(services),
        phoneLastDigits: user.smsPhone?.slice(-4) ?? null,
        recoveryCodeCount: await countRecoveryCodes(database, user.id),
        devices: await listDevices(database, session),
      };
    },
  }),
  defineOperation({
    id: 'changePassword',
    summary: 'Change the password, and end the other sessions',
    method: 'post',
    path: '/account/password',
    access: 'signedIn',
    body: z.strictObject({ password: rawTextSchema, newPassword: rawTextSchema }),
    handle: ({ services, session, body }) => changePassword(services, session, body),
  }),
  defineOperation({
    id: 'startSecondStepChange',
    summary: 'Start changing the second step',
    method: 'post',
    path: '/account/second-step',
    access: 'signedIn',
    body: secondStepChoiceSchema.extend({ password: rawTextSchema }),
    response: challengeSchema,
    handle: ({ services, session, body }) => startSecondStepChange(services, session, body),
  }),
  defineOperation({
    id: 'confirmSecondStepChange',
    summary: 'Switch to the new second step with a code from it, and end the other sessions',
    method: 'post',
    path: '/account/second-step/confirm',
    access: 'signedIn',
    body: z.strictObject({ challengeToken: challengeTokenSchema, code: codeSchema }),
    handle: ({ services, session, body }) => confirmSecondStepChange(services, session, body),
  }),
  defineOperation({
    id: 'replaceRecoveryCodes',
    summary: 'Create recovery codes in place of the previous ones, and end the other sessions',
    method: 'post',
    path: '/account/recovery-codes',
    access: 'signedIn',
    body: z.strictObject({ password: rawTextSchema }),
    response: z.object({ codes: z.array(z.string()) }),
    handle: async ({ services, session, body }) => ({
      codes: await replaceRecoveryCodes(services, session, body.password),
    }),
  }),
  defineOperation({
    id: 'revokeDevice',
    summary: "End one of the caller's sessions",
    method: 'delete',
    path: '/account/devices/{id}',
    access: 'signedIn',
    params: idParamsSchema,
    handle: ({ services, session, params }) =>
      revokeDevice(services.database, session.userId, params.id),
  }),
  defineOperation({
    id: 'deleteAccount',
    summary: "Delete the caller's account, and the company when nobody else is active in it",
    method: 'post',
    path: '/account/delete',
    access: 'signedIn',
    body: z.strictObject({ password: rawTextSchema, companyName: textSchema.optional() }),
    handle: ({ services, session, body }) => deleteAccount(services, session.userId, body),
  }),
];
