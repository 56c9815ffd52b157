import type { Payment } from '@domain/billing/records';
import { getNetCents, getRefundedCents } from '@domain/billing/status';
import { formatCents, formatFullDate, joinDetails } from '@domain/format';
import { formatPaymentMethod } from '../documents/documentText';

export interface PageNotice {
  tone: 'success' | 'warning' | 'error';
  title: string;
  text: string;
}

interface PaymentSummary {
  title: string;
  details: string;
  amount: string;
  badge: { tone: PageNotice['tone']; label: string } | null;
}

const badges: Record<Payment['status'], PaymentSummary['badge']> = {
  pending: { tone: 'warning', label: 'Processing' },
  succeeded: null,
  failed: { tone: 'error', label: 'Returned' },
};

/** Leaves out declined attempts, and what staff have reversed, whose reason is their own note. */
export function listPaymentSummaries(payments: Payment[]): PaymentSummary[] {
  return payments
    .filter(({ cents, failure }) => cents > 0 && (!failure || failure.kind === 'returned'))
    .map(payment => {
      const refundedCents = getRefundedCents(payment);
      const details = joinDetails(
        formatFullDate(payment.date),
        payment.quoteId && 'Deposit',
        refundedCents > 0 && `${formatCents(refundedCents)} refunded`,
      );
      return {
        title: formatPaymentMethod(payment),
        details,
        amount: formatCents(payment.cents),
        badge: badges[payment.status],
      };
    });
}

/** What to tell a customer who returns from the gateway. `payment` is missing until it reports. */
export function describeCheckout(payment: Payment | undefined): PageNotice | null {
  if (!payment) {
    return {
      tone: 'warning',
      title: 'Confirming your payment',
      text: 'Please don’t pay again. Reload this page in a minute.',
    };
  }
  const amount = formatCents(payment.cents);
  if (payment.failure) {
    const reason = payment.failure.reason.replace(/\.$/, '');
    return {
      tone: 'error',
      title: 'Payment failed',
      text: `${reason}. The ${amount} was not paid.`,
    };
  }
  // A pending transfer has the page's standing notice, and a refunded payment needs no thanks.
  return getNetCents(payment) > 0
    ? { tone: 'success', title: 'Thank you', text: `We received your payment of ${amount}.` }
    : null;
}
