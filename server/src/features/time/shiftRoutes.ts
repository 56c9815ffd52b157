import { clockDirections } from '@domain/time/clockRules';
import { z } from 'zod';
import type { Operation } from '../../http/operation';
import { idParamsSchema, idSchema, instantSchema, textSchema } from '../../http/schemas';
import { defineMutation } from '../../records/mutationOperation';
import { defineReadOperations } from '../../records/readOperations';
import { clockInputSchema } from './schemas';

export const shiftOperations: Operation[] = [
  ...defineReadOperations({
    type: 'shift',
    path: '/shifts',
    getId: 'getShift',
    listId: 'listShifts',
    filters: ['memberId'],
  }),
  defineMutation({
    type: 'clockIn',
    summary: "Start the caller's shift at the device time at. One shift stays open.",
    method: 'post',
    path: '/shifts/{id}/clock-in',
    input: clockInputSchema,
  }),
  defineMutation({
    type: 'clockOut',
    summary: "End the caller's shift at the device time at",
    method: 'post',
    path: '/shifts/{id}/clock-out',
    input: clockInputSchema,
  }),
  defineMutation({
    type: 'attachClockLocation',
    summary: "Attach the location of a clock event to the caller's shift, unless it has one",
    method: 'post',
    path: '/shifts/{id}/location',
    input: idParamsSchema.extend({
      direction: z.enum(clockDirections),
      lat: z.number(),
      lng: z.number(),
    }),
  }),
  defineMutation({
    type: 'addShift',
    summary: 'Add a missing shift, with a reason',
    method: 'post',
    path: '/shifts',
    input: z.strictObject({
      id: idSchema,
      memberId: idSchema,
      inAt: instantSchema,
      outAt: instantSchema,
      note: textSchema,
    }),
    status: 201,
    returns: 'shift',
  }),
  defineMutation({
    type: 'editShift',
    summary: 'Change the given times of a shift, with a reason. Clears its approval.',
    method: 'patch',
    path: '/shifts/{id}',
    input: idParamsSchema.extend({
      editId: idSchema,
      inAt: instantSchema.optional(),
      outAt: instantSchema.optional(),
      note: textSchema,
    }),
    returns: 'shift',
  }),
];
