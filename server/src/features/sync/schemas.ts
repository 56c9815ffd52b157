import { maxMutationsPerPush } from '@domain/mutations';
import type { RecordChange } from '@domain/records';
import { z } from 'zod';
import { errorBodySchema, idSchema, rawTextSchema } from '../../http/schemas';
import { recordTables } from '../../records/recordTables';

export const cursorTextSchema = rawTextSchema.max(200);

const changeSchemas = Object.entries(recordTables).map(([type, { schema }]) =>
  z.object({ type: z.literal(type), id: z.string(), record: z.union([schema, z.null()]) }),
);

const recordChangeSchema = z
  .discriminatedUnion('type', changeSchemas as [(typeof changeSchemas)[number]])
  .meta({ id: 'RecordChange' }) as z.ZodType as z.ZodType<RecordChange>;

export const pullPageSchema = z.object({
  changes: z.array(recordChangeSchema),
  cursor: z.string(),
  laterCursors: z.array(z.string()).meta({
    description:
      'The cursors that the next pages will return if nothing changes, for reading ahead',
  }),
  hasMore: z.boolean(),
  reset: z.boolean(),
});

// `type` and `input` are checked for each mutation, so that a bad one does not fail the others.
const queuedMutationSchema = z.strictObject({
  id: idSchema,
  type: z.string().meta({ description: 'The operationId of a REST operation' }),
  input: z.unknown().meta({ description: "That operation's path parameters and body, merged" }),
  occurredAt: z.iso.datetime(),
});

export const pushRequestSchema = z.strictObject({
  cursor: cursorTextSchema.optional(),
  mutations: z.array(queuedMutationSchema).max(maxMutationsPerPush),
});

const mutationResultSchema = z
  .discriminatedUnion('outcome', [
    z.object({ id: z.string(), outcome: z.literal('applied') }),
    z.object({
      id: z.string(),
      outcome: z.literal('rejected'),
      status: z.number(),
      error: errorBodySchema,
    }),
  ])
  .meta({ id: 'MutationResult' });

export const pushResponseSchema = z.object({
  results: z.array(mutationResultSchema),
  reset: z.boolean().meta({ description: 'The cursor is unknown, and nothing was applied' }),
});

export type QueuedMutation = z.infer<typeof queuedMutationSchema>;
export type MutationResult = z.infer<typeof mutationResultSchema>;
export type PushRequest = z.infer<typeof pushRequestSchema>;
export type PushResponse = z.infer<typeof pushResponseSchema>;
