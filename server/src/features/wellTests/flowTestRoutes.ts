import { flowTestPhases } from '@domain/wellTests/records';
import { z } from 'zod';
import type { Operation } from '../../http/operation';
import { idParamsSchema, idSchema } from '../../http/schemas';
import { defineMutation } from '../../records/mutationOperation';
import { defineReadOperations } from '../../records/readOperations';
import { flowTestFieldsSchema, measurementFieldsSchema } from './schemas';

export const flowTestOperations: Operation[] = [
  ...defineReadOperations({
    type: 'flowTest',
    path: '/flow-tests',
    getId: 'getFlowTest',
    listId: 'listFlowTests',
    filters: ['wellId'],
  }),
  defineMutation({
    type: 'startFlowTest',
    summary: 'Start a flow test from the static level. Its timer starts with the pump.',
    method: 'post',
    path: '/flow-tests',
    input: flowTestFieldsSchema.partial({ notes: true }).extend({ id: idSchema, wellId: idSchema }),
    status: 201,
    returns: 'flowTest',
  }),
  defineMutation({
    type: 'updateFlowTest',
    summary: 'Correct the given fields of a flow test. pumpingMinutes moves pumpStoppedAt.',
    method: 'patch',
    path: '/flow-tests/{id}',
    input: flowTestFieldsSchema
      .extend({ pumpingMinutes: z.number() })
      .partial()
      .extend({ id: idSchema }),
    returns: 'flowTest',
  }),
  defineMutation({
    type: 'stopFlowTestPump',
    summary: 'End the pumping phase and start the recovery phase',
    method: 'post',
    path: '/flow-tests/{id}/stop-pump',
    input: idParamsSchema,
    returns: 'flowTest',
  }),
  defineMutation({
    type: 'finishFlowTest',
    summary: 'End the recovery phase',
    method: 'post',
    path: '/flow-tests/{id}/finish',
    input: idParamsSchema,
    returns: 'flowTest',
  }),
  defineMutation({
    type: 'deleteFlowTest',
    summary: 'Delete a flow test and its measurements',
    method: 'delete',
    path: '/flow-tests/{id}',
    input: idParamsSchema,
  }),
  ...defineReadOperations({
    type: 'flowMeasurement',
    path: '/flow-measurements',
    getId: 'getFlowMeasurement',
    listId: 'listFlowMeasurements',
    filters: ['flowTestId'],
  }),
  defineMutation({
    type: 'createFlowMeasurement',
    summary: 'Log a level at elapsedMinutes from the start of its phase',
    method: 'post',
    path: '/flow-measurements',
    input: measurementFieldsSchema
      .partial({ flowGpm: true })
      .extend({ id: idSchema, flowTestId: idSchema, phase: z.enum(flowTestPhases) }),
    status: 201,
    returns: 'flowMeasurement',
  }),
  defineMutation({
    type: 'updateFlowMeasurement',
    summary: 'Correct the given fields of a measurement',
    method: 'patch',
    path: '/flow-measurements/{id}',
    input: measurementFieldsSchema.partial().extend({ id: idSchema }),
    returns: 'flowMeasurement',
  }),
  defineMutation({
    type: 'deleteFlowMeasurement',
    summary: 'Delete a measurement',
    method: 'delete',
    path: '/flow-measurements/{id}',
    input: idParamsSchema,
  }),
];
