import { flowTestPhases, type WellTestRecords } from '@domain/wellTests/records';
import { z } from 'zod';
import { dateSchema, idSchema, instantSchema, textSchema } from '../../http/schemas';
import type { RecordTables } from '../../records/recordTable';

export const readingFieldsSchema = z.strictObject({
  date: dateSchema,
  staticLevelFt: z.number().nullable(),
  pumpingLevelFt: z.number().nullable(),
  flowGpm: z.number().nullable(),
  amps: z.number().nullable(),
  volts: z.number().nullable(),
  insulationMegohms: z.number().nullable(),
  notes: textSchema,
});

export const flowTestFieldsSchema = z.strictObject({
  staticLevelFt: z.number(),
  notes: textSchema,
});

export const measurementFieldsSchema = z.strictObject({
  elapsedMinutes: z.number(),
  levelFt: z.number(),
  flowGpm: z.number().nullable(),
});

export const wellTestTables: RecordTables<WellTestRecords> = {
  wellReading: {
    tableName: 'wellReadings',
    schema: z
      .object({
        id: idSchema,
        wellId: idSchema,
        ...readingFieldsSchema.shape,
        createdAt: instantSchema,
      })
      .meta({ id: 'WellReading' }),
  },
  flowTest: {
    tableName: 'flowTests',
    schema: z
      .object({
        id: idSchema,
        wellId: idSchema,
        testedById: idSchema,
        ...flowTestFieldsSchema.shape,
        startedAt: instantSchema,
        pumpStoppedAt: instantSchema.nullable(),
        finishedAt: instantSchema.nullable(),
      })
      .meta({ id: 'FlowTest' }),
  },
  flowMeasurement: {
    tableName: 'flowMeasurements',
    schema: z
      .object({
        id: idSchema,
        flowTestId: idSchema,
        phase: z.enum(flowTestPhases),
        ...measurementFieldsSchema.shape,
        createdAt: instantSchema,
      })
      .meta({ id: 'FlowMeasurement' }),
  },
};
