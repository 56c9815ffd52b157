import { z } from 'zod';
import { defineOperation, type Operation } from '../../http/operation';
import { idParamsSchema, idSchema } from '../../http/schemas';
import { defineMutation } from '../../records/mutationOperation';
import { defineReadOperations } from '../../records/readOperations';
import { listBrands, listUnlockedModels, matchLockedModels } from './catalog';
import {
  catalogBrandSchema,
  catalogModelSchema,
  companyCurveFieldsSchema,
  labelSchema,
  lockedMatchSchema,
  pumpTables,
  sizingRunInputSchema,
} from './schemas';
import { choosePlanBrand } from './unlocks';

export const pumpOperations: Operation[] = [
  defineOperation({
    id: 'listBrands',
    summary: 'List the brands of the pump catalog',
    method: 'get',
    path: '/catalog/brands',
    access: 'sizing.read',
    response: z.array(catalogBrandSchema),
    handle: ({ services }) => listBrands(services.database),
  }),
  defineOperation({
    id: 'listBrandModels',
    summary: 'List the models and curves of a brand that the caller has unlocked',
    method: 'get',
    path: '/catalog/brands/{brand}/models',
    access: 'sizing.read',
    params: z.strictObject({ brand: labelSchema }),
    response: z.array(catalogModelSchema),
    handle: ({ services, actor, params }) =>
      listUnlockedModels(services.database, actor, params.brand),
  }),
  defineOperation({
    id: 'matchLockedModels',
    summary: "Name the models of the caller's locked brands that match a duty point",
    method: 'get',
    path: '/catalog/locked-matches',
    access: 'sizing.read',
    query: z.strictObject({
      flowGpm: z.coerce.number().positive().max(Number.MAX_SAFE_INTEGER),
      tdhFt: z.coerce.number().positive().max(Number.MAX_SAFE_INTEGER),
    }),
    response: z.array(lockedMatchSchema),
    handle: ({ services, actor, query }) => matchLockedModels(services.database, actor, query),
  }),
  defineOperation({
    id: 'choosePlanBrand',
    summary: 'Choose the one brand that the plan includes for the caller',
    method: 'put',
    path: '/plan-brand',
    access: 'sizing.edit',
    body: z.strictObject({ brand: labelSchema }),
    response: pumpTables.brandUnlock.schema,
    handle: ({ services, actor, body }) => choosePlanBrand(services.database, actor, body.brand),
  }),

  ...defineReadOperations({
    type: 'sizingRun',
    path: '/sizing-runs',
    getId: 'getSizingRun',
    listId: 'listSizingRuns',
    filters: ['wellId'],
  }),
  defineMutation({
    type: 'saveSizingRun',
    summary: 'Save a sizing. The server calculates its total dynamic head from the inputs.',
    method: 'post',
    path: '/sizing-runs',
    input: sizingRunInputSchema,
    status: 201,
    returns: 'sizingRun',
  }),
  defineMutation({
    type: 'deleteSizingRun',
    summary: 'Delete a saved sizing',
    method: 'delete',
    path: '/sizing-runs/{id}',
    input: idParamsSchema,
  }),

  ...defineReadOperations({
    type: 'companyCurve',
    path: '/company-curves',
    getId: 'getCompanyCurve',
    listId: 'listCompanyCurves',
  }),
  defineMutation({
    type: 'createCompanyCurve',
    summary: 'Add a pump curve for the whole company',
    method: 'post',
    path: '/company-curves',
    input: companyCurveFieldsSchema.extend({ id: idSchema }),
    status: 201,
    returns: 'companyCurve',
  }),
  defineMutation({
    type: 'updateCompanyCurve',
    summary: 'Change the given fields of a company curve',
    method: 'patch',
    path: '/company-curves/{id}',
    input: companyCurveFieldsSchema.partial().extend({ id: idSchema }),
    returns: 'companyCurve',
  }),
  defineMutation({
    type: 'deleteCompanyCurve',
    summary: 'Delete a company curve. Saved sizings keep its figures.',
    method: 'delete',
    path: '/company-curves/{id}',
    input: idParamsSchema,
  }),
];
