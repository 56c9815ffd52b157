import { deliveryMethods } from '@domain/billing/records';
import { maxLengths } from '@domain/validation';
import { z } from 'zod';
import type { Operation } from '../../http/operation';
import { idParamsSchema, idSchema, textSchema } from '../../http/schemas';
import { defineMutation } from '../../records/mutationOperation';
import { defineReadOperations } from '../../records/readOperations';
import { enqueueDelivery } from '../documents/deliveries';
import {
  documentReferenceSchema,
  invoiceFieldsSchema,
  quoteFieldsSchema,
  shownTaxRateSchema,
} from './schemas';

export const documentOperations: Operation[] = [
  ...defineReadOperations({
    type: 'quote',
    path: '/quotes',
    getId: 'getQuote',
    listId: 'listQuotes',
    filters: ['customerId', 'jobId'],
  }),
  defineMutation({
    type: 'createQuote',
    summary: 'Add a draft quote, and assign its number',
    method: 'post',
    path: '/quotes',
    input: quoteFieldsSchema.partial().extend({
      id: idSchema,
      customerId: idSchema,
      siteId: idSchema,
      shownTaxRate: shownTaxRateSchema,
    }),
    status: 201,
    returns: 'quote',
  }),
  defineMutation({
    type: 'updateQuote',
    summary: 'Change the given fields of an open quote',
    method: 'patch',
    path: '/quotes/{id}',
    input: quoteFieldsSchema.partial().extend({ id: idSchema, shownTaxRate: shownTaxRateSchema }),
    returns: 'quote',
  }),
  defineMutation({
    type: 'acceptQuote',
    summary: 'Mark a quote as accepted, and create its job once',
    method: 'post',
    path: '/quotes/{id}/accept',
    input: idParamsSchema,
    returns: 'quote',
  }),
  defineMutation({
    type: 'declineQuote',
    summary: 'Mark a quote as declined',
    method: 'post',
    path: '/quotes/{id}/decline',
    input: idParamsSchema,
    returns: 'quote',
  }),
  defineMutation({
    type: 'convertQuote',
    summary: 'Accept a quote and create its invoice, or return the invoice that it has',
    method: 'post',
    path: '/quotes/{id}/convert',
    input: idParamsSchema.extend({ invoiceId: idSchema }),
    returns: 'invoice',
  }),

  ...defineReadOperations({
    type: 'invoice',
    path: '/invoices',
    getId: 'getInvoice',
    listId: 'listInvoices',
    filters: ['customerId', 'jobId'],
  }),
  defineMutation({
    type: 'createInvoice',
    summary: 'Add a draft invoice, and assign its number. With jobId, lines default to the job’s.',
    method: 'post',
    path: '/invoices',
    input: invoiceFieldsSchema
      .extend({ jobId: idSchema.nullable() })
      .partial()
      .extend({ id: idSchema, customerId: idSchema, shownTaxRate: shownTaxRateSchema }),
    status: 201,
    returns: 'invoice',
  }),
  defineMutation({
    type: 'updateInvoice',
    summary: 'Change the given fields of a draft invoice, or of a sent one with no payment',
    method: 'patch',
    path: '/invoices/{id}',
    input: invoiceFieldsSchema.partial().extend({ id: idSchema, shownTaxRate: shownTaxRateSchema }),
    returns: 'invoice',
  }),
  defineMutation({
    type: 'voidInvoice',
    summary: 'Void an invoice that has no payment. It keeps its number.',
    method: 'post',
    path: '/invoices/{id}/void',
    input: idParamsSchema,
    returns: 'invoice',
  }),

  ...defineReadOperations({
    type: 'delivery',
    path: '/deliveries',
    getId: 'getDelivery',
    listId: 'listDeliveries',
    filters: ['quoteId', 'invoiceId'],
  }),
  defineMutation({
    type: 'sendDocument',
    summary: 'Queue a quote or an invoice for sending by email or text',
    method: 'post',
    path: '/deliveries',
    input: documentReferenceSchema.extend({
      id: idSchema,
      method: z.enum(deliveryMethods),
      recipient: textSchema,
    }),
    status: 201,
    returns: 'delivery',
    afterSave: enqueueDelivery,
  }),
  defineMutation({
    type: 'handOverDocument',
    summary: 'Mark a quote or an invoice as given to the customer in person',
    method: 'post',
    path: '/handovers',
    input: documentReferenceSchema,
  }),
  defineMutation({
    type: 'revokeDocumentLinks',
    summary: 'Revoke the links to a quote or an invoice that were sent to one recipient',
    method: 'post',
    path: '/link-revocations',
    input: documentReferenceSchema.extend({ recipient: textSchema.max(maxLengths.email) }),
  }),
];
