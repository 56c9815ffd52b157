import type { CustomerRecords } from '@domain/customers/records';
import { z } from 'zod';
import { idSchema, instantSchema, textSchema } from '../../http/schemas';
import type { RecordTables } from '../../records/recordTable';

export const customerFieldsSchema = z.strictObject({
  name: textSchema,
  phone: textSchema,
  email: textSchema,
  notes: textSchema,
});

export const siteFieldsSchema = z.strictObject({
  address: textSchema,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accessNotes: textSchema,
});

export const wellFieldsSchema = z.strictObject({
  name: textSchema,
  depthFt: z.number().nullable(),
  staticLevelFt: z.number().nullable(),
  pumpingLevelFt: z.number().nullable(),
  casingIn: z.number().nullable(),
  yieldGpm: z.number().nullable(),
  drilledYear: z.number().nullable(),
  notes: textSchema,
});

export const customerTables: RecordTables<CustomerRecords> = {
  customer: {
    tableName: 'customers',
    schema: z
      .object({
        id: idSchema,
        ...customerFieldsSchema.shape,
        archived: z.boolean(),
        createdAt: instantSchema,
      })
      .meta({ id: 'Customer' }),
  },
  site: {
    tableName: 'sites',
    schema: z
      .object({
        id: idSchema,
        customerId: idSchema,
        ...siteFieldsSchema.shape,
        archived: z.boolean(),
      })
      .meta({ id: 'Site' }),
  },
  well: {
    tableName: 'wells',
    schema: z
      .object({ id: idSchema, siteId: idSchema, ...wellFieldsSchema.shape, archived: z.boolean() })
      .meta({ id: 'Well' }),
  },
};
