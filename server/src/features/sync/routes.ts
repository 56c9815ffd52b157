import type { Response } from 'express';
import { z } from 'zod';
import { defineOperation, type Operation } from '../../http/operation';
import type { MutationHandlers } from './applyMutations';
import { pullChanges } from './pull';
import { pushMutations } from './push';
import { cursorTextSchema, pullPageSchema, pushRequestSchema, pushResponseSchema } from './schemas';
import { waitForChanges } from './waitForChanges';

export function createSyncOperations(featureOperations: Operation[]): Operation[] {
  const handlers: MutationHandlers = new Map(
    featureOperations.flatMap(({ id, mutation }) => (mutation ? [[id, mutation]] : [])),
  );
  return [
    defineOperation({
      id: 'pullChanges',
      summary: 'Get the records that changed after a cursor, in version order',
      method: 'get',
      path: '/sync',
      access: 'company.read',
      query: z.strictObject({ since: cursorTextSchema.optional() }),
      response: pullPageSchema,
      isResponseUnchecked: true,
      handle: async ({ services, session, actor, query: { since } }) =>
        since === session.latestCursor
          ? { changes: [], cursor: since, laterCursors: [], hasMore: false, reset: false }
          : pullChanges(services.database, actor, since),
    }),
    defineOperation({
      id: 'waitForChanges',
      summary: 'Wait up to 25 s for a change after a cursor',
      method: 'get',
      path: '/sync/wait',
      access: 'company.read',
      query: z.strictObject({ since: cursorTextSchema }),
      response: z.object({ hasChanges: z.boolean() }),
      handle: async ({ services, actor, query, request }) => ({
        hasChanges: await waitForChanges(services, actor, query.since, request.res as Response),
      }),
    }),
    defineOperation({
      id: 'pushMutations',
      summary: 'Apply queued mutations in order. A repeated mutation ID returns its stored result.',
      method: 'post',
      path: '/sync',
      access: 'company.read',
      body: pushRequestSchema,
      maxBodyBytes: 5_000_000,
      response: pushResponseSchema,
      handle: ({ services, actor, body }) => pushMutations(services, actor, handlers, body),
    }),
  ];
}
