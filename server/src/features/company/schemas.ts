import type { CompanyRecords } from '@domain/company/records';
import { roles } from '@domain/permissions';
import { z } from 'zod';
import { idSchema, textSchema } from '../../http/schemas';
import type { RecordTables } from '../../records/recordTable';

export const companyDetailsSchema = z.strictObject({
  name: textSchema,
  phone: textSchema,
  address: textSchema,
  taxId: textSchema,
  licenseNo: textSchema,
  insurance: textSchema,
  logoFileId: idSchema.nullable(),
  timeZone: textSchema.max(100),
});

export const quoteDefaultsSchema = z.strictObject({
  taxRate: z.number(),
  quoteTerms: textSchema,
  quoteValidDays: z.number(),
  warrantyMonths: z.number(),
});

export const priceItemFieldsSchema = z.strictObject({
  name: textSchema,
  unit: textSchema,
  priceCents: z.int(),
  taxable: z.boolean(),
});

export const companyTables: RecordTables<CompanyRecords> = {
  company: {
    tableName: 'companies',
    schema: z
      .object({
        id: idSchema,
        ...companyDetailsSchema.shape,
        ...quoteDefaultsSchema.shape,
        hasQuoteDefaults: z.boolean(),
        plan: z.object({ seats: z.int(), mechanics: z.boolean(), connect: z.boolean() }),
      })
      .meta({ id: 'Company' }),
  },
  member: {
    tableName: 'members',
    schema: z
      .object({
        id: idSchema,
        name: textSchema,
        email: textSchema,
        phone: textSchema,
        role: z.enum(roles),
        active: z.boolean(),
        crewId: idSchema.nullable(),
      })
      .meta({ id: 'Member' }),
  },
  priceItem: {
    tableName: 'priceItems',
    schema: z.object({ id: idSchema, ...priceItemFieldsSchema.shape }).meta({ id: 'PriceItem' }),
  },
};
