import { z } from 'zod';
import type { Operation } from '../../http/operation';
import { idSchema, textSchema } from '../../http/schemas';
import { defineMutation } from '../../records/mutationOperation';
import { saveFeedback } from './service';

export const feedbackOperations: Operation[] = [
  defineMutation({
    type: 'sendFeedback',
    summary: 'Store feedback, and mail it to the operator once its photos are uploaded',
    method: 'post',
    path: '/feedback',
    input: z.strictObject({
      id: idSchema,
      message: textSchema,
      photoFileIds: z.array(idSchema),
      appVersion: textSchema,
      deviceName: textSchema,
    }),
    afterSave: (write, { input, context }) => saveFeedback(write, context.memberId, input),
  }),
];
