import { manualPaymentMethods } from '@domain/billing/records';
import { maxLengths } from '@domain/validation';
import { z } from 'zod';
import type { Operation } from '../../http/operation';
import { dateSchema, idParamsSchema, idSchema, textSchema } from '../../http/schemas';
import { defineMutation } from '../../records/mutationOperation';
import { defineReadOperations } from '../../records/readOperations';
import { documentReferenceSchema } from './schemas';

export const paymentOperations: Operation[] = [
  ...defineReadOperations({
    type: 'payment',
    path: '/payments',
    getId: 'getPayment',
    listId: 'listPayments',
    filters: ['customerId', 'quoteId', 'invoiceId'],
  }),
  // It responds with no record, because a technician may record a payment but not read one.
  defineMutation({
    type: 'recordPayment',
    summary: 'Record cash or a check on an invoice, or as the deposit of an accepted quote',
    method: 'post',
    path: '/payments',
    input: documentReferenceSchema.extend({
      id: idSchema,
      method: z.enum(manualPaymentMethods),
      cents: z.int(),
      date: dateSchema.optional(),
      checkNumber: textSchema.max(maxLengths.notes).optional(),
      allowsRepeatedCheck: z.boolean().optional(),
    }),
  }),
  defineMutation({
    type: 'applyCredit',
    summary: 'Pay part of an invoice from the customer’s credit',
    method: 'post',
    path: '/credit-payments',
    input: z.strictObject({ id: idSchema, invoiceId: idSchema, cents: z.int() }),
    status: 201,
    returns: 'payment',
  }),
  defineMutation({
    type: 'reversePayment',
    summary: 'Undo cash, a check or applied credit',
    method: 'post',
    path: '/payments/{id}/reverse',
    input: idParamsSchema.extend({ reason: textSchema }),
    returns: 'payment',
  }),
  defineMutation({
    type: 'refundPayment',
    summary: 'Record that some or all of a cash or check payment was paid back',
    method: 'post',
    path: '/payments/{id}/refunds',
    input: idParamsSchema.extend({ refundId: idSchema, cents: z.int(), reason: textSchema }),
    returns: 'payment',
  }),
];
