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
import { runCompanyWrite, runRuleSteps, type CompanyWrite } from './companyWrite';
import { recordTables } from './recordTables';

/** Validates `input`, runs the domain rule and saves its changes. Serves both REST and sync. */
export type MutationHandler = (
  write: CompanyWrite,
  input: unknown,
  context: RuleContext,
) => Promise<RecordChange[]>;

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

  const handleMutation: MutationHandler = async (write, rawInput, context) => {
    const input = parseInput<MutationInput<T>>(definition.input, rawInput);
    const changes = await runRuleSteps(write, applyMutation({ type, input } as Mutation, context));
    await write.saveChanges(changes);
    await afterSave?.(write, { input, changes, context });
    return changes;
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
      const changes = await runCompanyWrite(services.database, actor.companyId, write =>
        handleMutation(write, { ...body, ...params }, context),
      );
      const change = changes.find(candidate => candidate.type === returns);
      return change?.record && redactRecord(change.type, change.record, actor);
    },
  });
}
