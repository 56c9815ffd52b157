import type { Operation } from '../../http/operation';
import { idParamsSchema, idSchema } from '../../http/schemas';
import { defineMutation } from '../../records/mutationOperation';
import { defineReadOperations } from '../../records/readOperations';
import { jobLineFieldsSchema } from './schemas';

export const jobLineOperations: Operation[] = [
  ...defineReadOperations({
    type: 'jobLine',
    path: '/job-lines',
    getId: 'getJobLine',
    listId: 'listJobLines',
    filters: ['jobId'],
  }),
  defineMutation({
    type: 'addJobLine',
    summary: 'Add a line to a job that is not invoiced',
    method: 'post',
    path: '/job-lines',
    input: jobLineFieldsSchema.extend({ id: idSchema, jobId: idSchema }),
    status: 201,
    returns: 'jobLine',
  }),
  defineMutation({
    type: 'updateJobLine',
    summary: 'Change the given fields of a job line',
    method: 'patch',
    path: '/job-lines/{id}',
    input: jobLineFieldsSchema.partial().extend({ id: idSchema }),
    returns: 'jobLine',
  }),
  defineMutation({
    type: 'deleteJobLine',
    summary: 'Remove a line from a job that is not invoiced',
    method: 'delete',
    path: '/job-lines/{id}',
    input: idParamsSchema,
  }),
];
