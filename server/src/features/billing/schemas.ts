import {
  deliveryMethods,
  deliveryStatuses,
  documentTypes,
  invoiceKinds,
  invoiceStatuses,
  paymentAccountStatuses,
  paymentFailureKinds,
  paymentMethods,
  paymentStatuses,
  quoteStatuses,
  type BillingRecords,
} from '@domain/billing/records';
import { z } from 'zod';
import { dateSchema, idSchema, instantSchema, numberSchema, textSchema } from '../../http/schemas';
import type { RecordTables } from '../../records/recordTable';

export const preferencesSchema = z.strictObject({
  defaultDueDays: z.number(),
  hasOverdueReminders: z.boolean(),
});

export const nextNumbersSchema = z.strictObject({
  nextQuoteNumber: z.number(),
  nextInvoiceNumber: z.number(),
});

export const documentReferenceSchema = z.strictObject({
  type: z.enum(documentTypes),
  documentId: idSchema,
});

const lineSchema = z
  .strictObject({
    desc: textSchema,
    qty: z.number(),
    unit: textSchema,
    unitCents: z.int(),
    taxable: z.boolean(),
  })
  .meta({ id: 'DocumentLine' });

const contentSchema = z.strictObject({
  lines: z.array(lineSchema),
  notes: textSchema,
  terms: textSchema,
});

export const quoteFieldsSchema = contentSchema.extend({
  title: textSchema,
  siteId: idSchema,
  wellId: idSchema.nullable(),
  depositCents: z.int(),
});

export const invoiceFieldsSchema = contentSchema.extend({
  siteId: idSchema.nullable(),
  issueDate: dateSchema,
  dueDate: dateSchema,
});

export const shownTaxRateSchema = numberSchema.optional().meta({
  description: 'The rate that the user saw. A draft keeps it if the company has ever had it.',
});

const documentShape = {
  id: idSchema,
  number: z.string().nullable(),
  customerId: idSchema,
  jobId: idSchema.nullable(),
  taxRate: z.number(),
  subtotal: z.int(),
  tax: z.int(),
  total: z.int(),
  paidCents: z.int(),
  pendingCents: z.int(),
  paymentIds: z.array(idSchema),
  createdAt: instantSchema,
  sentAt: instantSchema.nullable(),
  handedOverAt: instantSchema.nullable(),
};

export const billingTables: RecordTables<BillingRecords> = {
  billingSettings: {
    tableName: 'billingSettings',
    schema: z
      .object({
        id: idSchema,
        paymentStatus: z.enum(paymentAccountStatuses),
        formerTaxRates: z.array(z.number()),
        ...preferencesSchema.shape,
        ...nextNumbersSchema.shape,
      })
      .meta({ id: 'BillingSettings' }),
  },
  customerAccount: {
    tableName: 'customerAccounts',
    schema: z
      .object({ id: idSchema, isTaxExempt: z.boolean(), creditCents: z.int() })
      .meta({ id: 'CustomerAccount' }),
  },
  quote: {
    tableName: 'quotes',
    schema: z
      .object({
        ...documentShape,
        ...quoteFieldsSchema.shape,
        status: z.enum(quoteStatuses),
        validUntil: dateSchema
          .nullable()
          .meta({ description: 'A sent quote expires after this day' }),
        answeredAt: instantSchema.nullable(),
        acceptedByName: z.string().nullable(),
      })
      .meta({ id: 'Quote' }),
  },
  invoice: {
    tableName: 'invoices',
    schema: z
      .object({
        ...documentShape,
        ...invoiceFieldsSchema.shape,
        kind: z.enum(invoiceKinds),
        status: z.enum(invoiceStatuses),
        quoteId: idSchema.nullable(),
        lastPaymentDate: dateSchema.nullable(),
        voidedAt: instantSchema.nullable(),
      })
      .meta({ id: 'Invoice' }),
  },
  payment: {
    tableName: 'payments',
    schema: z
      .object({
        id: idSchema,
        customerId: idSchema,
        quoteId: idSchema.nullable(),
        invoiceId: idSchema.nullable(),
        method: z.enum(paymentMethods),
        cents: z.int(),
        status: z.enum(paymentStatuses),
        date: dateSchema,
        checkNumber: z.string(),
        externalId: z.string().nullable(),
        label: z.string(),
        memberId: idSchema.nullable(),
        createdAt: instantSchema,
        failure: z
          .object({
            kind: z.enum(paymentFailureKinds),
            reason: z.string(),
            occurredAt: instantSchema,
          })
          .nullable(),
        refunds: z.array(
          z.object({
            id: z.string(),
            cents: z.int(),
            reason: z.string(),
            occurredAt: instantSchema,
          }),
        ),
      })
      .meta({ id: 'Payment' }),
  },
  delivery: {
    tableName: 'deliveries',
    schema: z
      .object({
        id: idSchema,
        quoteId: idSchema.nullable(),
        invoiceId: idSchema.nullable(),
        method: z.enum(deliveryMethods),
        recipient: z.string(),
        status: z.enum(deliveryStatuses),
        failureReason: z.string(),
        createdAt: instantSchema,
      })
      .meta({ id: 'Delivery' }),
  },
};
