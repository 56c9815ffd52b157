import type { CalendarDate } from '../calendar';
import { findToday } from '../company/today';
import { DomainError } from '../errors';
import { putRecord, type RecordChange } from '../records';
import { findRecords, requireRecord, requireUnusedId, type Rule, type RuleSteps } from '../rule';
import { assertValid, checkText, maxLengths } from '../validation';
import { canReadPayments, findCustomerAccount, settleAccount } from './account';
import { issueInvoice } from './deliveryRules';
import { checkAmountCents, findJobInvoice, type StepContext } from './documents';
import type {
  BillingDocument,
  DocumentReference,
  Invoice,
  ManualPaymentMethod,
  Payment,
} from './records';
import {
  alignInvoiceStatus,
  getNetCents,
  getPayableCents,
  isManuallyRefundable,
  isQuote,
  isReversible,
} from './status';

/** A succeeded payment on `document`. A deposit goes straight to the quote's invoice if it has one. */
export function* buildPayment(
  document: BillingDocument,
  fields: Pick<Payment, 'id' | 'method' | 'cents' | 'memberId'>,
  context: StepContext,
): RuleSteps<Payment> {
  const invoice = isQuote(document)
    ? document.jobId && (yield* findJobInvoice(document.jobId))
    : document;
  return {
    ...fields,
    customerId: document.customerId,
    quoteId: isQuote(document) ? document.id : null,
    invoiceId: invoice ? invoice.id : null,
    status: 'succeeded',
    date: yield* findToday(context),
    checkNumber: '',
    externalId: null,
    label: '',
    createdAt: context.occurredAt,
    failure: null,
    refunds: [],
  };
}

function normalizeCheckNumber(checkNumber: string): string {
  return checkNumber.replace(/^[#\s0]+/, '').toUpperCase();
}

function* requireUnusedCheckNumber({ customerId, checkNumber }: Payment): RuleSteps<void> {
  const isRepeated = (yield* findRecords('payment', 'customerId', customerId)).some(
    payment =>
      payment.checkNumber !== '' &&
      normalizeCheckNumber(payment.checkNumber) === normalizeCheckNumber(checkNumber),
  );
  if (checkNumber !== '' && isRepeated) {
    throw new DomainError('duplicate_check_number');
  }
}

/** Adds `payment` to the stored amounts of `document`, on a phone that has no payment records. */
function estimatePayment(document: BillingDocument, payment: Payment): RecordChange {
  const paymentIds = [...document.paymentIds, payment.id];
  const paidCents = document.paidCents + payment.cents;
  if (isQuote(document)) {
    return putRecord('quote', { ...document, paymentIds, paidCents });
  }
  const invoice: Invoice = {
    ...document,
    paymentIds,
    paidCents: Math.min(paidCents, document.total),
    lastPaymentDate: payment.date,
  };
  return putRecord('invoice', alignInvoiceStatus(invoice));
}

export interface ManualPaymentInput extends DocumentReference {
  id: string;
  method: ManualPaymentMethod;
  cents: number;
  date?: CalendarDate;
  checkNumber?: string;
  /** The member has been told that the check number repeats, and records it anyway. */
  allowsRepeatedCheck?: boolean;
}

/** Paying a draft invoice issues it. */
const recordPayment: Rule<ManualPaymentInput> = {
  permission: 'payments.collect',
  *apply({ id, type, documentId, method, cents, ...input }, context) {
    const stored = yield* requireRecord(type, documentId);
    if (stored.paymentIds.includes(id)) {
      throw new DomainError('already_exists');
    }
    yield* requireUnusedId('payment', id);
    if (isQuote(stored) && stored.status !== 'accepted') {
      throw new DomainError('quote_not_accepted');
    }
    const document = isQuote(stored) ? stored : issueInvoice(stored, context.occurredAt);
    const today = yield* findToday(context);
    const payment = {
      ...(yield* buildPayment(
        document,
        { id, method, cents, memberId: context.memberId },
        context,
      )),
      date: input.date ?? today,
      checkNumber: method === 'check' ? (input.checkNumber ?? '') : '',
    };
    assertValid({
      cents: checkAmountCents(cents),
      date: payment.date > today ? { code: 'payment_date_in_future' } : null,
      checkNumber: checkText(payment.checkNumber, { maxLength: 20 }),
    });
    if (!canReadPayments(context)) {
      return [estimatePayment(document, payment)];
    }
    if (!input.allowsRepeatedCheck) {
      yield* requireUnusedCheckNumber(payment);
    }
    const invoice = isQuote(document) ? undefined : document;
    return yield* settleAccount(payment.customerId, { invoice, payments: [payment] });
  },
};

const applyCredit: Rule<{ id: string; invoiceId: string; cents: number }> = {
  permission: 'payments.manage',
  *apply({ id, invoiceId, cents }, context) {
    const invoice = issueInvoice(yield* requireRecord('invoice', invoiceId), context.occurredAt);
    yield* requireUnusedId('payment', id);
    const { creditCents } = yield* findCustomerAccount(invoice.customerId);
    assertValid({
      cents: checkAmountCents(cents, Math.min(creditCents, getPayableCents(invoice))),
    });
    const fields = { id, method: 'credit' as const, cents, memberId: context.memberId };
    const payment = yield* buildPayment(invoice, fields, context);
    return yield* settleAccount(invoice.customerId, { invoice, payments: [payment] });
  },
};

const reversePayment: Rule<{ id: string; reason: string }> = {
  permission: 'payments.manage',
  *apply({ id, reason }, { occurredAt }) {
    const payment = yield* requireRecord('payment', id);
    if (!isReversible(payment)) {
      throw new DomainError('payment_not_reversible');
    }
    assertValid({ reason: checkText(reason, { required: true, maxLength: maxLengths.name }) });
    return yield* settleAccount(payment.customerId, {
      payments: [
        { ...payment, status: 'failed', failure: { kind: 'reversed', reason, occurredAt } },
      ],
    });
  },
};

const refundPayment: Rule<{ id: string; refundId: string; cents: number; reason: string }> = {
  permission: 'payments.manage',
  *apply({ id, refundId, cents, reason }, { occurredAt }) {
    const payment = yield* requireRecord('payment', id);
    if (payment.refunds.some(refund => refund.id === refundId)) {
      throw new DomainError('already_exists');
    }
    if (!isManuallyRefundable(payment)) {
      throw new DomainError('payment_not_refundable');
    }
    assertValid({
      cents: checkAmountCents(cents, getNetCents(payment)),
      reason: checkText(reason, { required: true, maxLength: maxLengths.name }),
    });
    const refunds = [...payment.refunds, { id: refundId, cents, reason, occurredAt }];
    return yield* settleAccount(payment.customerId, { payments: [{ ...payment, refunds }] });
  },
};

export const paymentRules = { recordPayment, applyCredit, reversePayment, refundPayment };
