import { DomainError } from '@domain/errors';
import { importKinds, rowFilters } from '@domain/imports/fields';
import { importLimits } from '@domain/imports/limits';
import { z } from 'zod';
import { defineOperation, type Operation } from '../../http/operation';
import { idParamsSchema, textSchema } from '../../http/schemas';
import { enqueueJob } from '../../jobs/job';
import { runCompanyWrite } from '../../records/companyWrite';
import { runImportJob } from './backgroundJobs';
import { createImport, mapImportColumns } from './draftImports';
import { listRowResults, listStartedImports, loadImport } from './importQueries';
import { claimImport } from './runImport';
import { columnFieldSchema, importSchema, rowResultSchema } from './schemas';
import { undoImport } from './undoImport';

export const importOperations: Operation[] = [
  defineOperation({
    id: 'createImport',
    summary: 'Upload a CSV, tab-separated or XLSX file of at most 20 MB, and preview its import',
    method: 'post',
    path: '/imports',
    access: 'imports.run',
    query: z.strictObject({ kind: z.enum(importKinds), fileName: textSchema.max(255) }),
    acceptsFile: true,
    maxBodyBytes: importLimits.fileBytes,
    status: 201,
    response: importSchema,
    handle({ services, actor, query, request }) {
      if (!request.file) {
        throw new DomainError('invalid_input', [{ field: 'file', code: 'required' }]);
      }
      return createImport(services.database, actor, { ...query, content: request.file.buffer });
    },
  }),
  defineOperation({
    id: 'listImports',
    summary: 'List the latest imports that were started',
    method: 'get',
    path: '/imports',
    access: 'imports.run',
    response: z.array(importSchema),
    handle: ({ services: { database }, actor: { companyId } }) =>
      listStartedImports({ database, companyId }),
  }),
  defineOperation({
    id: 'getImport',
    summary: "Get an import's status, progress and report",
    method: 'get',
    path: '/imports/{id}',
    access: 'imports.run',
    params: idParamsSchema,
    response: importSchema,
    handle: ({ services: { database }, actor: { companyId }, params }) =>
      loadImport({ database, companyId }, params.id),
  }),
  defineOperation({
    id: 'listImportRows',
    summary: "List 50 of an import's rows with their outcomes and reasons",
    method: 'get',
    path: '/imports/{id}/rows',
    access: 'imports.run',
    params: idParamsSchema,
    query: z.strictObject({
      filter: z.enum(rowFilters),
      offset: z.coerce.number().int().min(0).max(importLimits.rowCount),
    }),
    response: z.array(rowResultSchema),
    handle: ({ services: { database }, actor: { companyId }, params, query }) =>
      listRowResults({ database, companyId }, params.id, query),
  }),
  defineOperation({
    id: 'mapImportColumns',
    summary: 'Set the meaning of each column of a draft import, and preview it again',
    method: 'put',
    path: '/imports/{id}/columns',
    access: 'imports.run',
    params: idParamsSchema,
    body: z.strictObject({ fields: z.array(columnFieldSchema) }),
    response: importSchema,
    handle: ({ services, actor, params, body }) =>
      mapImportColumns(services.database, actor, { ...params, ...body }),
  }),
  defineOperation({
    id: 'startImport',
    summary: 'Run a draft import in the background',
    method: 'post',
    path: '/imports/{id}/start',
    access: 'imports.run',
    params: idParamsSchema,
    status: 202,
    response: importSchema,
    handle: ({ services, actor, params }) =>
      runCompanyWrite(services.database, actor.companyId, async write => {
        if (await claimImport(write, params.id)) {
          await enqueueJob(write.database, runImportJob, { actor, importId: params.id });
        }
        return loadImport(write, params.id);
      }),
  }),
  defineOperation({
    id: 'undoImport',
    summary: 'Delete the records that an import added, if none was changed or used since',
    method: 'post',
    path: '/imports/{id}/undo',
    access: 'imports.run',
    params: idParamsSchema,
    response: importSchema,
    handle: ({ services, actor, params }) =>
      runCompanyWrite(services.database, actor.companyId, async write => {
        await undoImport(write, params.id);
        return loadImport(write, params.id);
      }),
  }),
];
