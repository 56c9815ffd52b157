import type { CalendarDate } from '../calendar';
import type { VisibilityTable } from '../visibility';

/** In the order in which a payout can pass through them. A bank can return a paid one. */
export const payoutStatuses = ['in_transit', 'paid', 'failed'] as const;

/** One transfer from the gateway to the company's bank. It has the gateway's ID. */
export interface Payout {
  id: string;
  status: (typeof payoutStatuses)[number];
  /** What reaches the bank, after fees and refunds. */
  cents: number;
  feeCents: number;
  arrivalDate: CalendarDate;
  /** Such as "Checking ending 6789". */
  bankLabel: string;
  /** Shown to staff when `status` is `failed`. */
  failureReason: string;
  /** The `externalId` of each payment in the transfer. */
  paymentExternalIds: string[];
}

export interface PaymentRecords {
  payout: Payout;
}

export const paymentVisibility: VisibilityTable<PaymentRecords> = {
  payout: { permission: 'payments.manage' },
};
