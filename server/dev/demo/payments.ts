import { randomUUID } from 'node:crypto';
import type { Payment } from '@domain/billing/records';
import { addDays } from '@domain/calendar';
import { insertAccountRow } from '../../src/features/payments/accountRow';
import { applyGatewayEvent } from '../../src/features/payments/events';
import type { GatewayPayment } from '../../src/gateways/paymentProtocol';
import { loadRecords, selectRecords } from '../../src/records/recordQueries';
import {
  addPayment,
  buildAccount,
  createPayout,
  finishPayout,
  setAccountState,
} from '../paymentSandbox/account';
import { createAccountStore } from '../paymentSandbox/accountStore';
import { buildTestPayment, testNumbers } from '../paymentSandbox/testNumbers';
import { getDemoWell, type DemoWell } from './customers';
import type { SeedContext } from './seedContext';

function toGatewayPayments(payment: Payment): GatewayPayment[] {
  const { externalId, method, invoiceId, cents, status, label, createdAt } = payment;
  if (externalId === null || invoiceId === null || (method !== 'card' && method !== 'ach')) {
    return [];
  }
  const reference = { type: 'invoice', documentId: invoiceId } as const;
  const unset = { receiptEmail: '', failure: null, refunds: [] };
  return [{ id: externalId, reference, method, cents, status, label, createdAt, ...unset }];
}

/**
 * Gives the sandbox the card and ACH payments of the demo invoices, pays each one out, and adds
 * a declined card. The server is not listening yet, so the events are applied directly.
 */
export async function seedPayments(
  { services, actors }: SeedContext,
  wells: DemoWell[],
): Promise<void> {
  const { config, database, pool } = services;
  const { companyId } = actors.owner;
  const scope = { database, companyId };
  const { name } = await selectRecords(scope, 'company').executeTakeFirstOrThrow();
  const payments = await selectRecords(scope, 'payment').orderBy('createdAt').execute();
  const { customerId } = getDemoWell(wells, 'Abbott Dairy');
  const [overdueInvoice] = await loadRecords(scope, 'invoice', 'customerId', customerId);
  const declinedCard = testNumbers.card.find(({ status }) => status === 'failed');
  const today = new Date().toISOString().slice(0, 10);

  const store = createAccountStore(pool, event => applyGatewayEvent(database, event));
  const returnUrl = `${config.PUBLIC_URL}/pay/setup-done`;
  await insertAccountRow(database, companyId);
  await store.insertAccount(buildAccount(companyId, { name, returnUrl }));
  await store.updateAccount(companyId, account => {
    setAccountState(account, {
      status: 'ready',
      bankLabel: 'Checking ending 4417',
      pendingReason: '',
    });
    for (const payment of payments.flatMap(toGatewayPayments)) {
      addPayment(account, payment);
      const payout = createPayout(account, addDays(payment.createdAt.slice(0, 10), 3));
      if (payout && payout.arrivalDate < today) {
        finishPayout(account, payout.id, 'paid');
      }
    }
    if (overdueInvoice && declinedCard) {
      const reference = { type: 'invoice', documentId: overdueInvoice.id } as const;
      const checkout = { reference, cents: overdueInvoice.total, receiptEmail: '' };
      addPayment(
        account,
        buildTestPayment(randomUUID(), { ...checkout, method: 'card' }, declinedCard),
      );
    }
  });
}
