import { paymentAccountStatuses } from '@domain/billing/records';
import { payoutStatuses, type PaymentRecords } from '@domain/payments/records';
import { z } from 'zod';
import { dateSchema } from '../../http/schemas';
import type { RecordTables } from '../../records/recordTable';

const payoutSchema = z
  .object({
    id: z.uuid(),
    status: z.enum(payoutStatuses),
    cents: z.int(),
    feeCents: z.int(),
    arrivalDate: dateSchema,
    bankLabel: z.string(),
    failureReason: z.string(),
    paymentExternalIds: z.array(z.string()),
  })
  .meta({ id: 'Payout' });

export const paymentAccountSchema = z
  .object({
    status: z.enum(['not_available', ...paymentAccountStatuses]),
    bankLabel: z.string(),
    pendingReason: z.string(),
  })
  .meta({ id: 'PaymentAccount' });

export type PaymentAccount = z.infer<typeof paymentAccountSchema>;

export const paymentTables: RecordTables<PaymentRecords> = {
  payout: { tableName: 'payouts', schema: payoutSchema },
};
