import { jobStatuses, type JobRecords } from '@domain/jobs/records';
import { z } from 'zod';
import { dateSchema, idSchema, instantSchema, textSchema } from '../../http/schemas';
import type { RecordTables } from '../../records/recordTable';

const timeOfDaySchema = z.iso.time({ precision: -1 });

export const jobFieldsSchema = z.strictObject({
  title: textSchema,
  description: textSchema,
  isEmergency: z.boolean(),
  wellId: idSchema.nullable(),
  arrivalStart: timeOfDaySchema.nullable(),
  arrivalEnd: timeOfDaySchema.nullable(),
});

export const jobScheduleSchema = z.strictObject({
  crewId: idSchema.nullable(),
  date: dateSchema.nullable(),
  order: z.number(),
});

export const jobTables: RecordTables<JobRecords> = {
  job: {
    tableName: 'jobs',
    schema: z
      .object({
        id: idSchema,
        customerId: idSchema,
        siteId: idSchema,
        ...jobFieldsSchema.shape,
        ...jobScheduleSchema.shape,
        status: z.enum(jobStatuses),
        createdAt: instantSchema,
        startedAt: instantSchema.nullable(),
        completedAt: instantSchema.nullable(),
      })
      .meta({ id: 'Job' }),
  },
  jobLine: {
    tableName: 'jobLines',
    schema: z
      .object({
        id: idSchema,
        jobId: idSchema,
        desc: textSchema,
        qty: z.number(),
        unit: textSchema,
        unitCents: z.int(),
        taxable: z.boolean(),
        order: z.number(),
      })
      .meta({ id: 'JobLine' }),
  },
};
