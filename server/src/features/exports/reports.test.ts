import { randomUUID } from 'node:crypto';
import { addDays } from '@domain/calendar';
import { beforeEach, expect, test } from 'vitest';
import { buildLines, createInvoice, recordCash } from '../../../test/billing';
import { parseCsv, readZip } from '../../../test/exports';
import { createOwner } from '../../../test/members';
import { createIssuedInvoice } from '../../../test/payments';
import { createCustomer } from '../../../test/records';
import { startTestServer } from '../../../test/testServer';
import { buildQuickBooksFiles } from './quickBooks';

const server = await startTestServer();
const today = new Date().toISOString().slice(0, 10);
const range = { from: addDays(today, -1), to: addDays(today, 1) };
let owner;
beforeEach(async () => {
  owner = await createOwner(server);
  await owner.api.patch('/company/quote-defaults').send({ taxRate: 8 }).expect(200);
});

function requestReport(report, dates = range) {
  return owner.api.get('/accounting/export').query({ report, ...dates });
}

async function loadRows(report, dates = range) {
  return parseCsv((await requestReport(report, dates).expect(200)).text);
}

test('two lines of 1.5 × $95.55 total 286.66', async () => {
  const line = { desc: 'Labor', qty: 1.5, unit: 'hr', unitCents: 9555, taxable: false };
  await createIssuedInvoice(owner, { lines: [line, line] });

  expect(await loadRows('invoices')).toMatchObject([{ Invoice: 'INV-0001', Total: '286.66' }]);
});

test('leaves out drafts and invoices of other days', async () => {
  await createInvoice(owner);
  await createIssuedInvoice(owner, { issueDate: addDays(today, -2) });

  expect(await loadRows('invoices')).toEqual([]);
});

test('a refund is a negative number, and its reason stays text', async () => {
  const paymentId = await recordCash(owner, await createIssuedInvoice(owner), 4000);
  const refund = { refundId: randomUUID(), cents: 500, reason: '=1+1' };
  await owner.api.post(`/payments/${paymentId}/refunds`).send(refund).expect(200);

  expect(await loadRows('payments')).toMatchObject([
    { Type: 'Payment', For: 'INV-0001', Amount: '40.00' },
    { Type: 'Refund', Amount: '-5.00', Reason: "'=1+1" },
  ]);
});

test('sales tax separates taxable sales, and counts no void invoice', async () => {
  const labor = { ...buildLines(5000)[0], taxable: false };
  await createIssuedInvoice(owner, { lines: [...buildLines(10_000), labor] });
  const voided = await createIssuedInvoice(owner);
  await owner.api.post(`/invoices/${voided.id}/void`).expect(200);

  expect((await loadRows('salesTax')).at(-1)).toMatchObject({
    Invoice: 'Total',
    'Non-taxable sales': '50.00',
    'Taxable sales': '100.00',
    'Sales tax': '8.00',
  });
});

test('the QuickBooks layout has a row per line and one for the tax', async () => {
  await createIssuedInvoice(owner, { issueDate: '2026-05-01', dueDate: '2026-05-31' });

  const response = await requestReport('quickBooks', { from: '2026-05-01', to: '2026-05-01' });

  expect(response.text.trim().split('\r\n')).toEqual([
    '*InvoiceNo,*Customer,*InvoiceDate,*DueDate,Terms,Memo,Item(Product/Service),ItemDescription,ItemQuantity,ItemRate,*ItemAmount',
    'INV-0001,Dana Whitfield,05/01/2026,05/31/2026,Net 30,,,Submersible pump,1,100.00,100.00',
    'INV-0001,Dana Whitfield,05/01/2026,05/31/2026,Net 30,,Sales tax,Sales tax,1,8.00,8.00',
  ]);
});

test('a QuickBooks customer name has no colon or double quote, and at most 100 characters', async () => {
  const customer = await createCustomer(owner, { name: `Ranch: "Bo" ${'x'.repeat(100)}` });
  await createIssuedInvoice(owner, { customerId: customer.id });

  const [row] = await loadRows('quickBooks');

  expect(row['*Customer']).toBe(`Ranch 'Bo' ${'x'.repeat(89)}`);
});

test('a QuickBooks file holds at most 100 invoices', async () => {
  const invoices = Array(101).fill(await createIssuedInvoice(owner));

  const files = buildQuickBooksFiles(invoices, () => 'Dana');

  expect(files.map(rows => rows.length)).toEqual([201, 3]);
});

test('more than 1,000 QuickBooks rows come as a ZIP, split between invoices', async () => {
  const lines = Array(200).fill(buildLines(100)[0]);
  await Promise.all(Array.from({ length: 5 }, () => createIssuedInvoice(owner, { lines })));

  const response = await requestReport('quickBooksZip').responseType('blob');

  const files = Object.values(await readZip(response.body));
  expect(files.map(file => parseCsv(file).length)).toEqual([804, 201]);
  await requestReport('quickBooks').expect(409);
});

test('refuses a range that ends before it starts', async () => {
  const response = await requestReport('invoices', { from: range.to, to: range.from });

  expect(response.body.fieldErrors).toMatchObject([{ field: 'to', code: 'before_export_start' }]);
});
