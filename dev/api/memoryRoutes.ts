import { DomainError } from '../../domain/errors';
import type { Mutation } from '../../domain/mutations';
import type { Actor } from '../../domain/permissions';
import type { RecordType } from '../../domain/records';
import { redactRecord } from '../../domain/visibility';
import openApiDocument from '../../server/openapi.json';
import type { operations } from '../../services/apiTypes';
import { listRecords } from '../../store/records/queries';
import type { MemoryCompany } from './memoryCompany';

export type OperationId = keyof operations;

export interface Route {
  operationId: OperationId;
  isPublic: boolean;
  isMutation: boolean;
  params: Record<string, string>;
}

type PathItems = Record<
  string,
  Record<string, { operationId: string; description: string; security: unknown[] }>
>;

/** Finds the operation of a request in the real server's OpenAPI document. */
export function matchRoute(method: string, pathname: string): Route {
  for (const [template, pathItem] of Object.entries(openApiDocument.paths as PathItems)) {
    const match = new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(pathname);
    const operation = pathItem[method.toLowerCase()];
    if (match && operation) {
      return {
        operationId: operation.operationId as OperationId,
        isPublic: operation.security.length === 0,
        isMutation: operation.description.includes('mutation type'),
        params: { ...match.groups },
      };
    }
  }
  throw new DomainError('not_found');
}

/** Serves the REST routes of records: `listWells`, `getWell`, and every mutation type. */
export function handleRecordRoute(
  company: MemoryCompany,
  route: Route,
  actor: Actor,
  body: object,
): unknown {
  if (route.isMutation) {
    const mutation = { type: route.operationId, input: { ...body, ...route.params } } as Mutation;
    return company.applyMutation(mutation, actor)[0]?.record;
  }
  const typeName = route.operationId.replace(/^list(\w+)s$|^get(\w+)$/, '$1$2');
  const type = (typeName.charAt(0).toLowerCase() + typeName.slice(1)) as RecordType;
  const items = listRecords(company.tables, type).flatMap(
    record => redactRecord(type, record, actor) ?? [],
  );
  const result = route.operationId.startsWith('list')
    ? { items, nextAfter: null }
    : items.find(item => item.id === route.params.id);
  if (!result) {
    throw new DomainError('not_found');
  }
  return result;
}
