import type { Operation } from '../../http/operation';
import { dateSchema, idParamsSchema, idSchema } from '../../http/schemas';
import { defineMutation } from '../../records/mutationOperation';
import { defineReadOperations } from '../../records/readOperations';
import { readingFieldsSchema } from './schemas';

export const readingOperations: Operation[] = [
  ...defineReadOperations({
    type: 'wellReading',
    path: '/well-readings',
    getId: 'getWellReading',
    listId: 'listWellReadings',
    filters: ['wellId'],
  }),
  defineMutation({
    type: 'createWellReading',
    summary: "Add a reading. The newest reading with a level also sets the well's levels.",
    method: 'post',
    path: '/well-readings',
    input: readingFieldsSchema
      .partial()
      .extend({ id: idSchema, wellId: idSchema, date: dateSchema }),
    status: 201,
    returns: 'wellReading',
  }),
  defineMutation({
    type: 'updateWellReading',
    summary: 'Correct the given fields of a reading',
    method: 'patch',
    path: '/well-readings/{id}',
    input: readingFieldsSchema.partial().extend({ id: idSchema }),
    returns: 'wellReading',
  }),
  defineMutation({
    type: 'deleteWellReading',
    summary: 'Delete a reading',
    method: 'delete',
    path: '/well-readings/{id}',
    input: idParamsSchema,
  }),
];
