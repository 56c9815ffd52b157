import { DomainError, errorCatalog, toErrorBody } from '@domain/errors';
import type { Actor } from '@domain/permissions';
import { sql } from 'kysely';
import type { Logger } from 'pino';
import { z } from 'zod';
import { toRefusal } from '../../http/errorHandler';
import { idSchema } from '../../http/schemas';
import type { CompanyWrite } from '../../records/companyWrite';
import type { MutationHandler } from '../../records/mutationOperation';
import { RecordBatch, type PlannedMutation } from '../../records/recordBatch';
import type { MutationResult, QueuedMutation } from './schemas';

export type MutationHandlers = ReadonlyMap<string, MutationHandler>;

export interface PushContext {
  write: CompanyWrite;
  actor: Actor;
  handlers: MutationHandlers;
  logger: Logger;
}

const targetSchema = z.object({ id: idSchema });

function buildRejection(id: string, refusal: DomainError): MutationResult {
  const { status } = errorCatalog[refusal.code];
  return { id, outcome: 'rejected', status, error: toErrorBody(refusal) };
}

/** A rule refuses before anything is written, so its refusal needs no rollback. */
async function addToBatch(
  batch: RecordBatch,
  { actor, handlers }: PushContext,
  { id, type, input, occurredAt }: QueuedMutation,
): Promise<MutationResult> {
  const handleMutation = handlers.get(type);
  if (!handleMutation) {
    return buildRejection(id, new DomainError('malformed_request'));
  }
  let planned: PlannedMutation;
  try {
    planned = await handleMutation(batch, input, { ...actor, occurredAt });
  } catch (error) {
    if (error instanceof DomainError) {
      return buildRejection(id, error);
    }
    throw error;
  }
  await batch.add(planned);
  return { id, outcome: 'applied' };
}

async function applyAsBatch(
  context: PushContext,
  mutations: QueuedMutation[],
): Promise<MutationResult[]> {
  const targetIds = mutations.flatMap(({ input }) => targetSchema.safeParse(input).data?.id ?? []);
  const batch = new RecordBatch(context.write, targetIds);
  const results: MutationResult[] = [];
  for (const mutation of mutations) {
    results.push(await addToBatch(batch, context, mutation));
  }
  await batch.flush();
  return results;
}

/**
 * Applies `mutations` in order. When a write is refused, the batch is undone and its mutations run
 * one by one, so that only the refused one is rejected. Any other error fails the push, which is resent.
 */
export async function applyMutations(
  context: PushContext,
  mutations: QueuedMutation[],
): Promise<MutationResult[]> {
  const { database } = context.write;
  await sql`savepoint mutations`.execute(database);
  try {
    return await applyAsBatch(context, mutations);
  } catch (error) {
    // A rule that fails on its input would fail again at each resend, and block the outbox.
    const isDefect = error instanceof TypeError || error instanceof RangeError;
    const refusal = isDefect ? new DomainError('internal_error') : toRefusal(error);
    if (!refusal) {
      throw error;
    }
    await sql`rollback to savepoint mutations`.execute(database);
    if (mutations.length === 1) {
      if (!(error instanceof DomainError)) {
        context.logger.error({ stack: (error as Error).stack }, 'A mutation failed');
      }
      return mutations.map(({ id }) => buildRejection(id, refusal));
    }
    const results: MutationResult[] = [];
    for (const mutation of mutations) {
      results.push(...(await applyMutations(context, [mutation])));
    }
    return results;
  }
}
