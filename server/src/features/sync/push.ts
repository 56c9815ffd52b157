import type { Actor } from '@domain/permissions';
import { sql } from 'kysely';
import { runCompanyWrite } from '../../records/companyWrite';
import type { Services } from '../../services';
import { applyMutations, type MutationHandlers, type PushContext } from './applyMutations';
import { decodeCursor, isKnownCursor } from './cursor';
import type { MutationResult, PushRequest, PushResponse, QueuedMutation } from './schemas';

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
  await sql`
    insert into mutation_results (company_id, member_id, id, result)
    select ${actor.companyId}, ${actor.memberId}, (result ->> 'id')::uuid, result
    from jsonb_array_elements(${JSON.stringify(results)}) as result
  `.execute(write.database);
}

async function runMutations(
  context: PushContext,
  mutations: QueuedMutation[],
): Promise<MutationResult[]> {
  const resultsById = await loadStoredResults(context, mutations);
  const mutationsById = new Map(mutations.map(mutation => [mutation.id, mutation]));
  const newMutations = [...mutationsById.values()].filter(({ id }) => !resultsById.has(id));
  const newResults = await applyMutations(context, newMutations);
  await storeResults(context, newResults);
  newResults.forEach(result => resultsById.set(result.id, result));
  return mutations.flatMap(({ id }) => resultsById.get(id) ?? []);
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
