import { randomUUID } from 'node:crypto';
import { upsertGatewayPayment } from '@domain/billing/gatewayPayments';
import { findBillingSettings } from '@domain/billing/settingsRules';
import { upsertPayout } from '@domain/payments/payouts';
import { putRecord } from '@domain/records';
import type { Database } from '../../db/database';
import type { GatewayAccount, GatewayEvent, GatewayPayment } from '../../gateways/paymentProtocol';
import { runCompanyWrite, runRuleSteps, type CompanyWrite } from '../../records/companyWrite';
import { loadRecords } from '../../records/recordQueries';
import { enqueueReceiptMail } from '../documents/receipts';

/** An account can go back from ready to pending, so only the sequence tells which report is newer. */
async function saveAccount(
  write: CompanyWrite,
  sequence: number,
  { status, bankLabel, pendingReason }: GatewayAccount,
): Promise<void> {
  const { database, companyId } = write;
  const laterEvent = await database
    .selectFrom('paymentEvents')
    .select('sequence')
    .where('companyId', '=', companyId)
    .where('type', '=', 'account')
    .where('sequence', '>', sequence)
    .executeTakeFirst();
  if (laterEvent) {
    return;
  }
  await database
    .updateTable('paymentAccounts')
    .set({ bankLabel, pendingReason })
    .where('companyId', '=', companyId)
    .execute();
  const settings = await runRuleSteps(write, findBillingSettings(companyId));
  await write.saveChanges([putRecord('billingSettings', { ...settings, paymentStatus: status })]);
}

async function savePayment(write: CompanyWrite, payment: GatewayPayment): Promise<void> {
  const { database, companyId } = write;
  const [stored] = await loadRecords(write, 'payment', 'externalId', payment.id);
  const id = stored?.id ?? randomUUID();
  const state = { ...payment, ...payment.reference, id, externalId: payment.id };
  const steps = upsertGatewayPayment(state, { companyId, occurredAt: payment.createdAt });
  await write.saveChanges(await runRuleSteps(write, steps));
  if (payment.status === 'succeeded' && (!stored || stored.status === 'pending')) {
    await enqueueReceiptMail(database, {
      companyId,
      paymentId: id,
      recipient: payment.receiptEmail,
    });
  }
}

async function saveEventData(write: CompanyWrite, event: GatewayEvent): Promise<void> {
  switch (event.type) {
    case 'account':
      return saveAccount(write, event.sequence, event.data);
    case 'payment':
      return savePayment(write, event.data);
    case 'payout': {
      const { paymentIds, ...payout } = event.data;
      const steps = upsertPayout({ ...payout, paymentExternalIds: paymentIds });
      return write.saveChanges(await runRuleSteps(write, steps));
    }
  }
}

/** Applies `event` once, however often and in whatever order it arrives. */
export function applyGatewayEvent(database: Database, event: GatewayEvent): Promise<void> {
  const { accountId: companyId, sequence, type } = event;
  return runCompanyWrite(database, companyId, async write => {
    const insertedRow = await write.database
      .insertInto('paymentEvents')
      .values({ companyId, sequence, type })
      .onConflict(conflict => conflict.doNothing())
      .returning('sequence')
      .executeTakeFirst();
    if (insertedRow) {
      await saveEventData(write, event);
    }
  });
}
