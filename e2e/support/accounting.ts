import { pumpLine } from './billing';

export async function openSetting(phone, title) {
  await phone.openTab('More');
  await phone.tap('Settings');
  await phone.tapText(title);
}

export async function setLedgerFault(request, { companyId }, fault) {
  await request.post(`/dev/ledger/faults/${companyId}`, { data: fault, failOnStatusCode: true });
}

/** Creates a customer with an invoice of $108.00 and a payment of $50.00. */
export async function createPaidCustomer(owner, name) {
  const customer = await owner.create('/customers', { name });
  const invoice = await owner.create('/invoices', { customerId: customer.id, lines: [pumpLine] });
  await owner.call('POST', '/handovers', { type: 'invoice', documentId: invoice.id });
  await owner.create('/payments', {
    type: 'invoice',
    documentId: invoice.id,
    method: 'cash',
    cents: 5000,
  });
}
