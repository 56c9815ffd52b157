import type { Payment } from '../billing/records';
import { putRecord, type RecordChange } from '../records';
import { findRecords, type RuleSteps } from '../rule';
import { payoutStatuses, type Payout } from './records';

/** A status only moves forward, so repeated and reordered reports end in the same state. */
export function* upsertPayout(payout: Payout): RuleSteps<RecordChange[]> {
  const [stored] = yield* findRecords('payout', 'id', payout.id);
  const isNewer =
    !stored || payoutStatuses.indexOf(payout.status) > payoutStatuses.indexOf(stored.status);
  return isNewer ? [putRecord('payout', payout)] : [];
}

export function* findPayoutPayments({ paymentExternalIds }: Payout): RuleSteps<Payment[]> {
  const payments: Payment[] = [];
  for (const externalId of paymentExternalIds) {
    payments.push(...(yield* findRecords('payment', 'externalId', externalId)));
  }
  return payments;
}
