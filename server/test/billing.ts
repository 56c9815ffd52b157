import { randomUUID } from 'node:crypto';
import { findBillingSettings } from '@domain/billing/settingsRules';
import { putRecord } from '@domain/records';
import { runCompanyWrite, runRuleSteps } from '../src/records/companyWrite';
import { createCustomer, createSite, postRecord } from './records';

export function buildLines(unitCents) {
  return [{ desc: 'Submersible pump', qty: 1, unit: 'each', unitCents, taxable: true }];
}

export async function createQuote(member, fields = {}) {
  const { id: siteId, customerId } = await createSite(member);
  return postRecord(member, '/quotes', {
    customerId,
    siteId,
    lines: buildLines(10_000),
    ...fields,
  });
}

export async function createInvoice(
  member,
  fields: { customerId?: string; lines?: object[] } = {},
) {
  const customerId = fields.customerId ?? (await createCustomer(member)).id;
  return postRecord(member, '/invoices', { customerId, lines: buildLines(10_000), ...fields });
}

export function buildCashPayment(invoice, cents) {
  return { id: randomUUID(), type: 'invoice', documentId: invoice.id, method: 'cash', cents };
}

/** Returns the payment's ID. */
export async function recordCash(member, invoice, cents) {
  const payment = buildCashPayment(invoice, cents);
  await member.api.post('/payments').send(payment).expect(204);
  return payment.id;
}

export function markPaymentsReady(server, { companyId }) {
  return runCompanyWrite(server.database, companyId, async write => {
    const settings = await runRuleSteps(write, findBillingSettings(companyId));
    await write.saveChanges([
      putRecord('billingSettings', { ...settings, paymentStatus: 'ready' }),
    ]);
  });
}

export function buildDelivery(invoice) {
  return {
    id: randomUUID(),
    type: 'invoice',
    documentId: invoice.id,
    method: 'email',
    recipient: 'dana@example.com',
  };
}
