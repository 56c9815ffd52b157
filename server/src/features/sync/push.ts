import { DomainError, errorCatalog, toErrorBody } from '@domain/errors';
import type { Actor } from '@domain/permissions';
import { sql } from 'kysely';
import type { Logger } from 'pino';
import { toRefusal } from '../../http/errorHandler';
import { runCompanyWrite, type CompanyWrite } from '../../records/companyWrite';
import type { MutationHandler } from '../../records/mutationOperation';
import type { Services } from '../../services';
import { decodeCursor, isKnownCursor } from './cursor';
import type { MutationResult, PushRequest, PushResponse, QueuedMutation } from './schemas';

export type MutationHandlers = ReadonlyMap<string, MutationHandler>;

interface PushContext {
  write: CompanyWrite;
  actor: Actor;
  handlers: MutationHandlers;
  logger: Logger;
}

async function loadStoredResults(
  { write, actor }: PushContext,
  mutations: QueuedMutation[],
): Promise<Map<string, MutationResult>> {
  const rows = await write.database
    .selectFrom('mutationResults')
    .select(['id', 'result'])
    .where('companyId', '=', actor.companyId)
    .where('memberId', '=', actor.memberId)
    .where(sql<boolean>`id = any(${mutations.map(mutation => mutation.id)}::uuid[])`)
    .execute();
  return new Map(rows.map(row => [row.id, row.result as MutationResult]));
}

async function storeResults(
  { write, actor }: PushContext,
  results: MutationResult[],
): Promise<void> {
  if (results.length === 0) {
    return;
  }
  const { companyId, memberId } = actor;
  await write.database
    .insertInto('mutationResults')
    .values(
      results.map(result => ({
        companyId,
        memberId,
        id: result.id,
        result: JSON.stringify(result),
      })),
    )
    .execute();
}

/** A refusal undoes only this mutation. Any other error fails the push, which is then resent. */
async function runMutation(
  context: PushContext,
  mutation: QueuedMutation,
): Promise<MutationResult> {
  const { write, actor, handlers, logger } = context;
  const { id, type, input, occurredAt } = mutation;
  await sql`savepoint mutation`.execute(write.database);
  try {
    const handleMutation = handlers.get(type);
    if (!handleMutation) {
      throw new DomainError('malformed_request');
    }
    await handleMutation(write, input, { ...actor, occurredAt });
    return { id, outcome: 'applied' };
  } catch (error) {
    const refusal = toRefusal(error);
    if (!refusal) {
      throw error;
    }
    if (refusal !== error) {
      logger.error({ type, stack: (error as Error).stack }, 'PostgreSQL refused a mutation');
    }
    await sql`rollback to savepoint mutation`.execute(write.database);
    const { status } = errorCatalog[refusal.code];
    return { id, outcome: 'rejected', status, error: toErrorBody(refusal) };
  }
}

async function runMutations(
  context: PushContext,
  mutations: QueuedMutation[],
): Promise<MutationResult[]> {
  const resultsById = await loadStoredResults(context, mutations);
  const newResults: MutationResult[] = [];
  const results: MutationResult[] = [];
  for (const mutation of mutations) {
    let result = resultsById.get(mutation.id);
    if (!result) {
      result = await runMutation(context, mutation);
      resultsById.set(mutation.id, result);
      newResults.push(result);
    }
    results.push(result);
  }
  await storeResults(context, newResults);
  return results;
}

export function pushMutations(
  { database, logger }: Services,
  actor: Actor,
  handlers: MutationHandlers,
  { cursor, mutations }: PushRequest,
): Promise<PushResponse> {
  return runCompanyWrite(database, actor.companyId, async write => {
    // After a restore the phone must resend its older mutations before these, which may need them.
    if (cursor && !(await isKnownCursor(write, decodeCursor(cursor, actor)))) {
      return { results: [], reset: true };
    }
    const results = await runMutations({ write, actor, handlers, logger }, mutations);
    return { results, reset: false };
  });
}
