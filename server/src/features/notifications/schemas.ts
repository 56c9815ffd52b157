import type { PushMessage } from '@domain/crews/pushMessage';
import { z } from 'zod';
import { dateSchema, idSchema } from '../../http/schemas';

export const pushMessageSchema: z.ZodType<PushMessage> = z
  .object({
    jobId: idSchema,
    jobTitle: z.string(),
    date: dateSchema.nullable(),
    isEmergency: z.boolean(),
  })
  .meta({ id: 'PushMessage' });
