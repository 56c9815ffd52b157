import { randomUUID } from 'node:crypto';
import type { RefundRequest } from '@domain/payments/refunds';
import type {
  AccountRequest,
  CheckoutRequest,
  GatewayAccount,
  GatewayEvent,
  GatewayPayment,
  GatewayPayout,
} from '../../src/gateways/paymentProtocol';

export interface Checkout extends CheckoutRequest {
  expiresAtMs: number;
}

/** All that the sandbox knows of one company. The functions of this file change it in place. */
export interface SandboxAccount extends AccountRequest {
  id: string;
  state: GatewayAccount;
  checkouts: Record<string, Checkout>;
  payments: GatewayPayment[];
  payouts: GatewayPayout[];
  events: GatewayEvent[];
}

/** A refusal, which the API answers with `status`. */
export class SandboxError extends Error {
  constructor(
    readonly status: 404 | 409,
    message: string,
  ) {
    super(message);
  }
}

const checkoutLifetimeMs = 30 * 60_000;

function appendEvent(account: SandboxAccount, event: Pick<GatewayEvent, 'type' | 'data'>): void {
  const envelope = { accountId: account.id, sequence: account.events.length + 1 };
  account.events.push({ ...envelope, ...structuredClone(event) } as GatewayEvent);
}

export function requireItem<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find(candidate => candidate.id === id);
  if (!item) {
    throw new SandboxError(404, `No item has the ID ${id}`);
  }
  return item;
}

export function setAccountState(account: SandboxAccount, state: Partial<GatewayAccount>): void {
  account.state = { ...account.state, ...state };
  appendEvent(account, { type: 'account', data: account.state });
}

export function buildAccount(id: string, request: AccountRequest): SandboxAccount {
  const account: SandboxAccount = {
    ...request,
    id,
    state: { status: 'pending', bankLabel: '', pendingReason: '' },
    checkouts: {},
    payments: [],
    payouts: [],
    events: [],
  };
  setAccountState(account, { pendingReason: 'Add a bank account for your payouts.' });
  return account;
}

export function openCheckout(account: SandboxAccount, id: string, request: CheckoutRequest): void {
  if (account.checkouts[id]) {
    return;
  }
  if (account.state.status !== 'ready') {
    throw new SandboxError(409, 'The account is not ready');
  }
  for (const checkout of Object.values(account.checkouts)) {
    if (checkout.reference.documentId === request.reference.documentId) {
      checkout.expiresAtMs = 0;
    }
  }
  account.checkouts[id] = { ...request, expiresAtMs: Date.now() + checkoutLifetimeMs };
}

export function addPayment(account: SandboxAccount, payment: GatewayPayment): void {
  account.payments.push(payment);
  appendEvent(account, { type: 'payment', data: payment });
}

export function settlePayment(account: SandboxAccount, paymentId: string): void {
  const payment = requireItem(account.payments, paymentId);
  if (payment.status === 'pending') {
    payment.status = 'succeeded';
    appendEvent(account, { type: 'payment', data: payment });
  }
}

/** A bank can return an ACH payment before or after it has settled. */
export function returnPayment(account: SandboxAccount, paymentId: string): void {
  const payment = requireItem(account.payments, paymentId);
  if (payment.method === 'ach' && payment.status !== 'failed') {
    payment.status = 'failed';
    payment.failure = {
      kind: 'returned',
      reason: 'Insufficient funds',
      occurredAt: new Date().toISOString(),
    };
    appendEvent(account, { type: 'payment', data: payment });
  }
}

function getHeldCents({ status, cents, refunds }: GatewayPayment): number {
  return status === 'succeeded' ? refunds.reduce((held, refund) => held - refund.cents, cents) : 0;
}

export function refundPayment(
  account: SandboxAccount,
  paymentId: string,
  request: RefundRequest,
): void {
  const payment = requireItem(account.payments, paymentId);
  const recorded = payment.refunds.find(({ id }) => id === request.id);
  if (recorded?.cents === request.cents) {
    return;
  }
  if (recorded || request.cents > getHeldCents(payment)) {
    throw new SandboxError(409, 'The refund ID is in use, or cents exceeds what is held');
  }
  payment.refunds.push({ ...request, occurredAt: new Date().toISOString() });
  appendEvent(account, { type: 'payment', data: payment });
}

/** 2.9% plus 30 cents for a card, and 0.8% up to $5 for ACH. */
function calculateFeeCents({ method, cents }: GatewayPayment): number {
  return Math.round(method === 'card' ? cents * 0.029 + 30 : Math.min(cents * 0.008, 500));
}

/** Pays out the succeeded payments that no payout holds yet, less their fees and refunds. */
export function createPayout(account: SandboxAccount, arrivalDate: string): GatewayPayout | null {
  const paidOutIds = account.payouts.flatMap(payout =>
    payout.status === 'failed' ? [] : payout.paymentIds,
  );
  const payments = account.payments.filter(
    payment => getHeldCents(payment) > 0 && !paidOutIds.includes(payment.id),
  );
  const feeCents = payments.reduce((sum, payment) => sum + calculateFeeCents(payment), 0);
  const cents = payments.reduce((sum, payment) => sum + getHeldCents(payment), -feeCents);
  if (cents <= 0) {
    return null;
  }
  const payout: GatewayPayout = {
    id: randomUUID(),
    status: 'in_transit',
    cents,
    feeCents,
    arrivalDate,
    bankLabel: account.state.bankLabel,
    failureReason: '',
    paymentIds: payments.map(({ id }) => id),
  };
  account.payouts.push(payout);
  appendEvent(account, { type: 'payout', data: payout });
  return payout;
}

export function finishPayout(
  account: SandboxAccount,
  payoutId: string,
  status: 'paid' | 'failed',
): void {
  const payout = requireItem(account.payouts, payoutId);
  if (payout.status === 'in_transit') {
    payout.status = status;
    payout.failureReason = status === 'failed' ? 'The bank account is closed.' : '';
    appendEvent(account, { type: 'payout', data: payout });
  }
}
