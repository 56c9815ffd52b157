import { z } from 'zod';
import { defineOperation, type Operation } from '../../http/operation';
import { idParamsSchema, idSchema, textSchema } from '../../http/schemas';
import { defineMutation } from '../../records/mutationOperation';
import { inviteHomeowner, unlinkHomeowner } from './links';
import { contactSchema, homeownerTables, wellCareFieldsSchema } from './schemas';

export const homeownerOperations: Operation[] = [
  defineOperation({
    id: 'inviteHomeowner',
    summary: 'Invite a customer to the homeowner app. Another recipient ends the earlier sessions.',
    method: 'put',
    path: '/customers/{id}/homeowner-link',
    access: 'homeowners.edit',
    params: idParamsSchema,
    body: contactSchema,
    response: homeownerTables.homeownerLink.schema,
    handle: ({ services, actor, params, body }) =>
      inviteHomeowner(services, actor.companyId, params.id, body),
  }),
  defineOperation({
    id: 'unlinkHomeowner',
    summary: "Remove a customer's access to the homeowner app, and end their sessions",
    method: 'delete',
    path: '/customers/{id}/homeowner-link',
    access: 'homeowners.edit',
    params: idParamsSchema,
    handle: ({ services, actor, params }) => unlinkHomeowner(services, actor.companyId, params.id),
  }),
  defineMutation({
    type: 'setWellCare',
    summary: "Set a well's checkup interval or next checkup",
    method: 'patch',
    path: '/wells/{id}/care',
    input: wellCareFieldsSchema.partial().extend({ id: idSchema }),
    returns: 'wellCare',
  }),
  defineMutation({
    type: 'stopWellCare',
    summary: "Stop a well's checkups",
    method: 'delete',
    path: '/wells/{id}/care',
    input: idParamsSchema,
  }),
  defineMutation({
    type: 'createCheckupJob',
    summary: "Create the job for a well's next checkup",
    method: 'post',
    path: '/checkup-jobs',
    input: z.strictObject({ id: idSchema, wellId: idSchema, title: textSchema }),
    status: 201,
    returns: 'job',
  }),
  defineMutation({
    type: 'setCheckupReminders',
    summary: 'Turn checkup reminders on or off',
    method: 'put',
    path: '/company/checkup-reminders',
    input: z.strictObject({ hasReminders: z.boolean() }),
    returns: 'wellCareSettings',
  }),
];
