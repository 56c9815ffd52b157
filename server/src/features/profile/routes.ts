import { z } from 'zod';
import type { Operation } from '../../http/operation';
import { textSchema } from '../../http/schemas';
import { defineMutation } from '../../records/mutationOperation';

export const profileOperations: Operation[] = [
  defineMutation({
    type: 'updateProfile',
    summary: "Change the caller's own name or contact phone",
    method: 'patch',
    path: '/profile',
    input: z.strictObject({ name: textSchema, phone: textSchema }).partial(),
    returns: 'member',
    // The account's `smsPhone` receives sign-in codes, so a contact phone never replaces it.
    async afterSave({ database, companyId }, { input, context }) {
      if (input.name !== undefined) {
        await database
          .updateTable('users')
          .set({ name: input.name })
          .where('companyId', '=', companyId)
          .where('memberId', '=', context.memberId)
          .execute();
      }
    },
  }),
];
