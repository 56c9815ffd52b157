import { z } from 'zod';
import type { Operation } from '../../http/operation';
import { dateSchema, idParamsSchema, idSchema, textSchema } from '../../http/schemas';
import { defineMutation } from '../../records/mutationOperation';
import { defineReadOperations } from '../../records/readOperations';

const kindFieldsSchema = z.strictObject({
  name: textSchema,
  unit: textSchema,
  rateCents: z.int(),
});

export const pieceOperations: Operation[] = [
  ...defineReadOperations({
    type: 'pieceKind',
    path: '/piece-kinds',
    getId: 'getPieceKind',
    listId: 'listPieceKinds',
  }),
  ...defineReadOperations({
    type: 'pieceEntry',
    path: '/piece-entries',
    getId: 'getPieceEntry',
    listId: 'listPieceEntries',
    filters: ['memberId', 'jobId'],
  }),
  defineMutation({
    type: 'createPieceKind',
    summary: 'Define a kind of piece work and its rate',
    method: 'post',
    path: '/piece-kinds',
    input: kindFieldsSchema.extend({ id: idSchema }),
    status: 201,
    returns: 'pieceKind',
  }),
  defineMutation({
    type: 'updatePieceKind',
    summary: 'Change the given fields of a kind of piece work. A new rate starts today.',
    method: 'patch',
    path: '/piece-kinds/{id}',
    input: kindFieldsSchema.extend({ archived: z.boolean() }).partial().extend({ id: idSchema }),
    returns: 'pieceKind',
  }),
  defineMutation({
    type: 'logPieceWork',
    summary: 'Log a quantity on a job at the rate of its date. memberId defaults to the caller.',
    method: 'post',
    path: '/piece-entries',
    input: z.strictObject({
      id: idSchema,
      memberId: idSchema.optional(),
      jobId: idSchema,
      kindId: idSchema,
      date: dateSchema,
      qty: z.number(),
    }),
    status: 201,
    returns: 'pieceEntry',
  }),
  defineMutation({
    type: 'editPieceEntry',
    summary: 'Correct the quantity of an entry, with a reason. Clears its approval.',
    method: 'patch',
    path: '/piece-entries/{id}',
    input: idParamsSchema.extend({ editId: idSchema, qty: z.number(), note: textSchema }),
    returns: 'pieceEntry',
  }),
];
