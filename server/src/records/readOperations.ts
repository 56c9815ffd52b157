import { DomainError } from '@domain/errors';
import type { Actor } from '@domain/permissions';
import type { LookupField, RecordMap, RecordType } from '@domain/records';
import { getReadPermission, redactRecord } from '@domain/visibility';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../db/database';
import { defineOperation, type Operation } from '../http/operation';
import { idParamsSchema, idSchema } from '../http/schemas';
import { loadRecords, selectRecords } from './recordQueries';
import { recordTables } from './recordTables';

const defaultPageSize = 100;

export async function loadVisibleRecord<T extends RecordType>(
  database: Database,
  actor: Actor,
  type: T,
  id: string,
): Promise<RecordMap[T]> {
  const [record] = await loadRecords({ database, companyId: actor.companyId }, type, 'id', id);
  const visibleRecord = record && redactRecord(type, record, actor);
  if (!visibleRecord) {
    throw new DomainError('not_found');
  }
  return visibleRecord;
}

interface ReadDefinition<T extends RecordType> {
  type: T;
  path: string;
  getId: string;
  listId: string;
  /** ID fields by which the list can be filtered. Each needs an index. */
  filters?: LookupField<T>[];
}

function defineListOperation<T extends RecordType>(definition: ReadDefinition<T>): Operation {
  const { type, path, listId, filters = [] } = definition;
  return defineOperation({
    id: listId,
    summary: `List ${type} records in ID order. Pass nextAfter as after to get the next page.`,
    method: 'get',
    path,
    access: getReadPermission(type),
    query: z.strictObject({
      after: idSchema.optional(),
      limit: z.coerce.number().int().min(1).max(1000).optional(),
      ...Object.fromEntries(filters.map(field => [field, idSchema.optional()])),
    }),
    response: z.object({
      items: z.array(recordTables[type].schema as z.ZodType),
      nextAfter: z.uuid().nullable(),
    }),
    async handle({ services, actor, query }) {
      const { after, limit = defaultPageSize, ...filterValues } = query;
      const scope = { database: services.database, companyId: actor.companyId };
      let selection = selectRecords(scope, type).orderBy(sql.ref('id')).limit(limit);
      if (after) {
        selection = selection.where(sql.ref('id'), '>', after);
      }
      for (const [field, value] of Object.entries(filterValues)) {
        selection = selection.where(sql.ref(field), '=', value);
      }
      const records = (await selection.execute()) as RecordMap[T][];
      return {
        items: records.flatMap(record => redactRecord(type, record, actor) ?? []),
        nextAfter: records[limit - 1]?.id ?? null,
      };
    },
  });
}

/** Declares `GET path` and `GET path/{id}` for a record type, under its sync visibility. */
export function defineReadOperations<T extends RecordType>(
  definition: ReadDefinition<T>,
): Operation[] {
  const { type, path, getId } = definition;
  const getOperation = defineOperation({
    id: getId,
    summary: `Get one ${type} record`,
    method: 'get',
    path: `${path}/{id}`,
    access: getReadPermission(type),
    params: idParamsSchema,
    response: recordTables[type].schema as z.ZodType,
    handle: ({ services, actor, params }): Promise<unknown> =>
      loadVisibleRecord(services.database, actor, type, params.id),
  });
  return [defineListOperation(definition), getOperation];
}
