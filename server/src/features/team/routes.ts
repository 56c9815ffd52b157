import { roles } from '@domain/permissions';
import { z } from 'zod';
import { defineOperation, type Operation } from '../../http/operation';
import { idParamsSchema, rawTextSchema } from '../../http/schemas';
import { accountSchema, codeSchema, emailSchema, invitationSchema } from '../auth/schemas';
import { loadAccount } from '../auth/sessions';
import { createInvite, resendInvite, revokeInvite } from './invites';
import { joinCompany, lookUpInvite } from './joining';
import { changeMemberRole, deactivateMember, reactivateMember } from './members';
import { teamTables } from './schemas';
import { resetSecondStep } from './secondStepReset';

// None of these is a mutation: an owner must know that a change of access has taken effect.
export const teamOperations: Operation[] = [
  defineOperation({
    id: 'createInvite',
    summary: 'Mail an invite, which holds a seat',
    method: 'post',
    path: '/invites',
    access: 'team.edit',
    body: z.strictObject({ email: emailSchema, role: z.enum(roles) }),
    status: 201,
    response: teamTables.invite.schema,
    handle: ({ services, actor, body }) => createInvite(services, actor, body),
  }),
  defineOperation({
    id: 'resendInvite',
    summary: 'Mail an invite again, with a new code in place of the previous one',
    method: 'post',
    path: '/invites/{id}/resend',
    access: 'team.edit',
    params: idParamsSchema,
    response: teamTables.invite.schema,
    handle: ({ services, actor, params }) => resendInvite(services, actor, params.id),
  }),
  defineOperation({
    id: 'revokeInvite',
    summary: 'Withdraw an invite, and free its seat',
    method: 'delete',
    path: '/invites/{id}',
    access: 'team.edit',
    params: idParamsSchema,
    handle: ({ services, actor, params }) => revokeInvite(services, actor, params.id),
  }),
  defineOperation({
    id: 'lookUpInvite',
    summary: 'Get the company and role that an invite code stands for',
    method: 'post',
    path: '/invites/lookup',
    access: 'signedIn',
    body: z.strictObject({ code: codeSchema }),
    response: invitationSchema,
    handle: ({ services, session, body }) => lookUpInvite(services, session.userId, body.code),
  }),
  defineOperation({
    id: 'joinCompany',
    summary: 'Join a company with an invite code',
    method: 'post',
    path: '/invites/accept',
    access: 'signedIn',
    body: z.strictObject({ code: codeSchema }),
    response: accountSchema,
    async handle({ services, session, body }) {
      await joinCompany(services, session.userId, body.code);
      return loadAccount(services.database, session.userId);
    },
  }),
  defineOperation({
    id: 'changeMemberRole',
    summary: "Change a member's role",
    method: 'put',
    path: '/members/{id}/role',
    access: 'team.edit',
    params: idParamsSchema,
    body: z.strictObject({ role: z.enum(roles) }),
    handle: ({ services, actor, params, body }) =>
      changeMemberRole(services.database, actor, params.id, body.role),
  }),
  defineOperation({
    id: 'deactivateMember',
    summary: "End a member's access, and free their seat",
    method: 'post',
    path: '/members/{id}/deactivate',
    access: 'team.edit',
    params: idParamsSchema,
    handle: ({ services, actor, params }) => deactivateMember(services.database, actor, params.id),
  }),
  defineOperation({
    id: 'reactivateMember',
    summary: "Restore a member's access, which takes a seat",
    method: 'post',
    path: '/members/{id}/reactivate',
    access: 'team.edit',
    params: idParamsSchema,
    handle: ({ services, actor, params }) => reactivateMember(services.database, actor, params.id),
  }),
  defineOperation({
    id: 'resetSecondStep',
    summary: "Remove a member's second step, and return the code with which they choose a new one",
    method: 'post',
    path: '/members/{id}/second-step-reset',
    access: 'team.edit',
    params: idParamsSchema,
    body: z.strictObject({ password: rawTextSchema }),
    response: z.object({ resetCode: z.string() }),
    async handle({ services, session, actor, params, body }) {
      const owner = { ...actor, userId: session.userId };
      return {
        resetCode: await resetSecondStep(services, owner, { memberId: params.id, ...body }),
      };
    },
  }),
];
