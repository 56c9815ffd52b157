import { z } from 'zod';
import type { Operation } from '../../http/operation';
import { idParamsSchema } from '../../http/schemas';
import { defineMutation } from '../../records/mutationOperation';
import { documentOperations } from './documentRoutes';
import { paymentOperations } from './paymentRoutes';
import { nextNumbersSchema, preferencesSchema } from './schemas';

export const billingOperations: Operation[] = [
  ...documentOperations,
  ...paymentOperations,
  defineMutation({
    type: 'updateBillingPreferences',
    summary: 'Change the default due days, or turn overdue reminders on or off',
    method: 'patch',
    path: '/billing-settings',
    input: preferencesSchema.partial(),
    returns: 'billingSettings',
  }),
  defineMutation({
    type: 'raiseNextNumbers',
    summary: 'Raise the next quote or invoice number',
    method: 'patch',
    path: '/billing-settings/next-numbers',
    input: nextNumbersSchema.partial(),
    returns: 'billingSettings',
  }),
  defineMutation({
    type: 'setTaxExemption',
    summary: 'Set whether a customer’s new documents are taxed',
    method: 'put',
    path: '/customers/{id}/tax-exemption',
    input: idParamsSchema.extend({ isTaxExempt: z.boolean() }),
    returns: 'customerAccount',
  }),
];
