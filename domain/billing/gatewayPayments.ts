import type { RecordChange } from '../records';
import { findRecords, requireRecord, requireUnusedId, type RuleSteps } from '../rule';
import { settleAccount } from './account';
import type { StepContext } from './documents';
import { buildPayment } from './paymentRules';
import { paymentStatuses, type DocumentReference, type Payment } from './records';

/** What the gateway reports about one attempt to pay, in a webhook or during reconciliation. */
export interface GatewayPaymentState
  extends DocumentReference, Pick<Payment, 'cents' | 'status' | 'label' | 'failure' | 'refunds'> {
  /** Used only when no payment has `externalId` yet. */
  id: string;
  externalId: string;
  method: 'card' | 'ach';
}

function* findOrBuildPayment(state: GatewayPaymentState, context: StepContext): RuleSteps<Payment> {
  const { id, externalId, method, cents } = state;
  const [stored] = yield* findRecords('payment', 'externalId', externalId);
  if (stored) {
    return stored;
  }
  yield* requireUnusedId('payment', id);
  const document = yield* requireRecord(state.type, state.documentId);
  const payment = yield* buildPayment(document, { id, method, cents, memberId: null }, context);
  return { ...payment, externalId, status: 'pending' };
}

/**
 * Creates or updates the one payment with `state.externalId`. A status only moves forward and
 * refunds only accumulate, so repeated and reordered reports end in the same state.
 * The money has already moved, so it is never refused: on a void or paid invoice it becomes credit.
 */
export function* upsertGatewayPayment(
  state: GatewayPaymentState,
  context: StepContext,
): RuleSteps<RecordChange[]> {
  const current = yield* findOrBuildPayment(state, context);
  const isNewer = paymentStatuses.indexOf(state.status) > paymentStatuses.indexOf(current.status);
  const { status, failure } = isNewer ? state : current;
  const newRefunds = state.refunds.filter(({ id }) => !current.refunds.some(old => old.id === id));
  const payment: Payment = {
    ...current,
    status,
    failure,
    label: current.label || state.label,
    refunds: [...current.refunds, ...newRefunds],
  };
  return yield* settleAccount(payment.customerId, { payments: [payment] });
}
