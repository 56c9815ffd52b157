import { z } from 'zod';
import type { Operation } from '../../http/operation';
import { idParamsSchema, idSchema } from '../../http/schemas';
import { defineMutation } from '../../records/mutationOperation';
import { defineReadOperations } from '../../records/readOperations';
import { loadItemFieldsSchema } from './schemas';

export const loadListOperations: Operation[] = [
  ...defineReadOperations({
    type: 'loadItem',
    path: '/load-items',
    getId: 'getLoadItem',
    listId: 'listLoadItems',
    filters: ['jobId'],
  }),
  defineMutation({
    type: 'saveLoadList',
    summary: 'Create or update the load list of a job, and copy the given job lines to it',
    method: 'put',
    path: '/jobs/{id}/load-list',
    input: idParamsSchema.extend({ truckId: idSchema.nullable(), jobLineIds: z.array(idSchema) }),
    returns: 'loadList',
  }),
  defineMutation({
    type: 'deleteLoadList',
    summary: 'Delete the load list of a job with its items',
    method: 'delete',
    path: '/jobs/{id}/load-list',
    input: idParamsSchema,
  }),
  defineMutation({
    type: 'addLoadItem',
    summary: 'Add an item to the load list of a job',
    method: 'post',
    path: '/load-items',
    input: loadItemFieldsSchema.extend({ id: idSchema, jobId: idSchema }),
    status: 201,
    returns: 'loadItem',
  }),
  defineMutation({
    type: 'updateLoadItem',
    summary: 'Change the given fields of a load item',
    method: 'patch',
    path: '/load-items/{id}',
    input: loadItemFieldsSchema.partial().extend({ id: idSchema }),
    returns: 'loadItem',
  }),
  defineMutation({
    type: 'deleteLoadItem',
    summary: 'Remove an item from its load list',
    method: 'delete',
    path: '/load-items/{id}',
    input: idParamsSchema,
  }),
  defineMutation({
    type: 'setItemLoaded',
    summary: 'Mark a load item as loaded or not loaded',
    method: 'put',
    path: '/load-items/{id}/loaded',
    input: idParamsSchema.extend({ isLoaded: z.boolean() }),
    returns: 'loadItem',
  }),
];
