import { toolStatuses } from '@domain/mechanics/records';
import { z } from 'zod';
import type { Operation } from '../../http/operation';
import { idParamsSchema, idSchema, textSchema } from '../../http/schemas';
import { defineMutation } from '../../records/mutationOperation';
import { defineReadOperations } from '../../records/readOperations';
import { toolFieldsSchema, truckChildShape, truckFieldsSchema } from './schemas';

export const truckOperations: Operation[] = [
  ...defineReadOperations({
    type: 'truck',
    path: '/trucks',
    getId: 'getTruck',
    listId: 'listTrucks',
  }),
  defineMutation({
    type: 'createTruck',
    summary: 'Add a truck',
    method: 'post',
    path: '/trucks',
    input: truckFieldsSchema.extend({ id: idSchema }),
    status: 201,
    returns: 'truck',
  }),
  defineMutation({
    type: 'updateTruck',
    summary: 'Change the given fields of a truck',
    method: 'patch',
    path: '/trucks/{id}',
    input: truckFieldsSchema.partial().extend({ id: idSchema }),
    returns: 'truck',
  }),
  defineMutation({
    type: 'setTruckArchived',
    summary: 'Retire a truck, or return it to service',
    method: 'put',
    path: '/trucks/{id}/archived',
    input: idParamsSchema.extend({ archived: z.boolean() }),
    returns: 'truck',
  }),
  defineMutation({
    type: 'reportTruckProblem',
    summary: 'Report a problem with a truck',
    method: 'post',
    path: '/truck-problems',
    input: z.strictObject({ ...truckChildShape, description: textSchema }),
    status: 201,
    returns: 'truckProblem',
  }),
  defineMutation({
    type: 'resolveTruckProblem',
    summary: 'Mark a truck problem as fixed',
    method: 'post',
    path: '/truck-problems/{id}/resolve',
    input: idParamsSchema,
  }),
  defineMutation({
    type: 'addTruckTool',
    summary: 'Add a tool to the list of a truck',
    method: 'post',
    path: '/truck-tools',
    input: toolFieldsSchema.extend(truckChildShape),
    status: 201,
    returns: 'truckTool',
  }),
  defineMutation({
    type: 'updateTruckTool',
    summary: 'Change the given fields of a tool',
    method: 'patch',
    path: '/truck-tools/{id}',
    input: toolFieldsSchema.partial().extend({ id: idSchema }),
    returns: 'truckTool',
  }),
  defineMutation({
    type: 'deleteTruckTool',
    summary: 'Remove a tool from its list',
    method: 'delete',
    path: '/truck-tools/{id}',
    input: idParamsSchema,
  }),
  defineMutation({
    type: 'recordToolCheck',
    summary: 'Record which tools of a truck are present and which are missing',
    method: 'post',
    path: '/trucks/{id}/tool-checks',
    input: idParamsSchema.extend({
      results: z.array(idParamsSchema.extend({ status: z.enum(toolStatuses) })),
    }),
  }),
];
