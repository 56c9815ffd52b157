import { jobStatuses, serviceRequestStatuses, type JobRecords } from '@domain/jobs/records';
import { z } from 'zod';
import { dateSchema, idSchema, instantSchema, numberSchema, textSchema } from '../../http/schemas';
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
  order: numberSchema,
});

export const newJobSchema = jobFieldsSchema
  .extend(jobScheduleSchema.shape)
  .partial()
  .extend({ id: idSchema, siteId: idSchema, title: textSchema });

export const jobLineFieldsSchema = z.strictObject({
  desc: textSchema,
  qty: z.number(),
  unit: textSchema,
  unitCents: z.int(),
  taxable: z.boolean(),
});

const attachmentSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  memberId: idSchema,
  createdAt: instantSchema,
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
      .object({ id: idSchema, jobId: idSchema, ...jobLineFieldsSchema.shape, order: z.number() })
      .meta({ id: 'JobLine' }),
  },
  jobNote: {
    tableName: 'jobNotes',
    schema: attachmentSchema.extend({ text: textSchema }).meta({ id: 'JobNote' }),
  },
  jobPhoto: {
    tableName: 'jobPhotos',
    schema: attachmentSchema.extend({ fileId: idSchema }).meta({ id: 'JobPhoto' }),
  },
  jobSignature: {
    tableName: 'jobSignatures',
    schema: attachmentSchema
      .extend({ signerName: textSchema, svgPath: textSchema })
      .meta({ id: 'JobSignature' }),
  },
  serviceRequest: {
    tableName: 'serviceRequests',
    schema: z
      .object({
        id: idSchema,
        customerId: idSchema,
        wellId: idSchema.nullable(),
        message: textSchema,
        isNoWater: z.boolean(),
        status: z.enum(serviceRequestStatuses),
        jobId: idSchema.nullable(),
        createdAt: instantSchema,
      })
      .meta({ id: 'ServiceRequest' }),
  },
};
