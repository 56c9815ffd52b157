import {
  applyMutation,
  getMutationPermission,
  type Mutation,
  type MutationInput,
  type MutationType,
} from '@domain/mutations';
import type { RecordChange, RecordType } from '@domain/records';
import type { RuleContext } from '@domain/rule';
import { redactRecord } from '@domain/visibility';
import { z } from 'zod';
import { defineOperation, type Operation } from '../http/operation';
import { idParamsSchema, parseInput } from '../http/schemas';
import { runCompanyWrite, type CompanyWrite } from './companyWrite';
import { RecordBatch, type PlannedMutation } from './recordBatch';
import { recordTables } from './recordTables';

/** Validates `input` and runs the domain rule. Serves both REST and sync. */
export type MutationHandler = (
  batch: RecordBatch,
  input: unknown,
  context: RuleContext,
) => Promise<PlannedMutation>;

interface MutationDefinition<T extends MutationType> {
  type: T;
  summary: string;
  method: 'post' | 'put' | 'patch' | 'delete';
  /** `{id}` in the path supplies `input.id`. The other fields of `input` are the body. */
  path: string;
  input: z.ZodObject & z.ZodType<MutationInput<T>>;
  status?: 201;
  /** REST responds with the first changed record of this type, or with 204 when omitted. */
  returns?: RecordType;
  /** Server-only effects, such as enqueuing a job. Runs in the same transaction. */
  afterSave?(
    write: CompanyWrite,
    mutation: { input: MutationInput<T>; changes: RecordChange[]; context: RuleContext },
  ): Promise<void>;
}

/** Declares the REST route and the `POST /sync` mutation type of one domain rule. */
export function defineMutation<T extends MutationType>(
  definition: MutationDefinition<T>,
): Operation {
  const { type, summary, method, path, status, returns, afterSave } = definition;
  const hasIdParam = path.includes('{id}');
  const bodyFields = Object.entries(definition.input.shape).filter(
    ([field]) => !(hasIdParam && field === 'id'),
  );

  const handleMutation: MutationHandler = async (batch, rawInput, context) => {
    const input = parseInput<MutationInput<T>>(definition.input, rawInput);
    const changes = await batch.runRuleSteps(applyMutation({ type, input } as Mutation, context));
    return {
      changes,
      afterSave: afterSave && (write => afterSave(write, { input, changes, context })),
    };
  };

  return defineOperation({
    id: type,
    summary,
    method,
    path,
    status,
    access: getMutationPermission(type),
    params: hasIdParam ? idParamsSchema : undefined,
    body: bodyFields.length > 0 ? z.strictObject(Object.fromEntries(bodyFields)) : undefined,
    response: returns && (recordTables[returns].schema as z.ZodType),
    mutation: handleMutation,
    async handle({ services, actor, params, body }): Promise<unknown> {
      const context = { ...actor, occurredAt: new Date().toISOString() };
      const changes = await runCompanyWrite(services.database, actor.companyId, async write => {
        const batch = new RecordBatch(write);
        const planned = await handleMutation(batch, { ...body, ...params }, context);
        await batch.add(planned);
        await batch.flush();
        return planned.changes;
      });
      const change = changes.find(candidate => candidate.type === returns);
      return change?.record && redactRecord(change.type, change.record, actor);
    },
  });
}
