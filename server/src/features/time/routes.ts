import { z } from 'zod';
import type { Operation } from '../../http/operation';
import { idSchema, instantSchema } from '../../http/schemas';
import { defineMutation } from '../../records/mutationOperation';
import { pieceOperations } from './pieceRoutes';
import { shiftOperations } from './shiftRoutes';

export const timeOperations: Operation[] = [
  ...shiftOperations,
  ...pieceOperations,
  defineMutation({
    type: 'approveTime',
    summary: 'Approve shifts and piece entries, provided that they still have the given values',
    method: 'post',
    path: '/time/approvals',
    input: z.strictObject({
      shifts: z.array(
        z.strictObject({ id: idSchema, inAt: instantSchema, outAt: instantSchema.nullable() }),
      ),
      pieceEntries: z.array(z.strictObject({ id: idSchema, qty: z.number() })),
    }),
  }),
  defineMutation({
    type: 'setWeekStartDay',
    summary: 'Set the first day of the work week. Sunday is 0.',
    method: 'put',
    path: '/time/settings',
    input: z.strictObject({ weekStartDay: z.number() }),
    returns: 'timeSettings',
  }),
];
