import { contactMethods, type HomeownerRecords } from '@domain/homeowners/records';
import { z } from 'zod';
import { dateSchema, idSchema, instantSchema, textSchema } from '../../http/schemas';
import type { RecordTables } from '../../records/recordTable';

export const contactSchema = z.strictObject({
  method: z.enum(contactMethods),
  recipient: textSchema,
});

export const wellCareFieldsSchema = z.strictObject({
  intervalMonths: z.number(),
  dueDate: dateSchema,
});

export const homeownerTables: RecordTables<HomeownerRecords> = {
  homeownerLink: {
    tableName: 'homeownerLinks',
    schema: z
      .object({
        id: idSchema,
        customerId: idSchema,
        ...contactSchema.shape,
        invitedAt: instantSchema,
        linkedAt: instantSchema.nullable(),
      })
      .meta({ id: 'HomeownerLink' }),
  },
  requestPhoto: {
    tableName: 'requestPhotos',
    schema: z
      .object({ id: idSchema, requestId: idSchema, fileId: idSchema, order: z.number() })
      .meta({ id: 'RequestPhoto' }),
  },
  wellCare: {
    tableName: 'wellCare',
    schema: z
      .object({
        id: idSchema,
        customerId: idSchema,
        ...wellCareFieldsSchema.shape,
        jobId: idSchema.nullable(),
      })
      .meta({ id: 'WellCare' }),
  },
  wellCareSettings: {
    tableName: 'wellCareSettings',
    schema: z.object({ id: idSchema, hasReminders: z.boolean() }).meta({ id: 'WellCareSettings' }),
  },
};
