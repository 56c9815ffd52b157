import { randomUUID } from 'node:crypto';
import { createCustomerWithWell } from './support/backend';
import { createInvoice, openDocument, pumpLine } from './support/billing';
import { markPaymentsReady, sharePdf } from './support/documents';
import { expect, test } from './support/fixtures';
import { openWell } from './support/phone';

let owner;
test.beforeEach(async ({ backend }) => {
  owner = await backend.createOwner();
});

async function openBestFitPump(phone) {
  await createCustomerWithWell(owner, { pumpingLevelFt: 120 });
  await owner.call('PUT', '/plan-brand', { brand: 'Grundfos' });
  await phone.launch(owner);
  await openWell(phone);
  await phone.tap('Size pump');
  await phone.fill({ Flow: '10', 'Rise to tank': '15', 'Pipe length': '300' });
  await phone.tap(/Best fit: Grundfos/);
}

test("a quote's PDF is shared with no payment account", async ({ phone }) => {
  const { customer, site } = await createCustomerWithWell(owner);
  await owner.create('/quotes', { customerId: customer.id, siteId: site.id, lines: [pumpLine] });
  await phone.launch(owner);
  await openDocument(phone, 'Q-0001');

  const { fileName, text } = await sharePdf(phone, 'Share PDF');

  expect(fileName).toBe('Quote Q-0001.pdf');
  expect(text).toContain('Total\n$108.00');
});

test('an opening balance is shared, although it has no number', async ({ phone, backend }) => {
  const { id: customerId } = await owner.create('/customers', { name: 'Dana Whitfield' });
  const { id } = await owner.create('/invoices', {
    customerId,
    lines: [{ ...pumpLine, taxable: false }],
  });
  await owner.call('POST', '/handovers', { type: 'invoice', documentId: id });
  await backend.queryDatabase(
    "update invoices set kind = 'openingBalance', number = null where id = $1",
    [id],
  );
  await phone.launch(owner);
  await phone.openTab('Money');
  await phone.tap(/Opening balance/);

  const { fileName } = await sharePdf(phone, 'Share PDF');

  expect(fileName).toBe('Invoice opening balance.pdf');
});

test('offline, the share button gives its reason', async ({ phone }) => {
  await createInvoice(owner);
  await phone.launch(owner);
  await openDocument(phone, 'INV-0001');
  await phone.setOffline(true);

  await phone.tap(/^Share PDF\. /);

  await expect(phone.getText('You need a signal to make the PDF.')).toBeVisible();
});

test('an invoice with a payment offers its receipt', async ({ phone }) => {
  const invoice = await createInvoice(owner);
  const payment = { type: 'invoice', documentId: invoice.id, method: 'cash', cents: 5_000 };
  await owner.create('/payments', payment);
  await phone.launch(owner);
  await openDocument(phone, 'INV-0001');

  await phone.tap('Share PDF');
  const { text } = await sharePdf(phone, /Receipt for \$50\.00/);

  expect(text).toContain('Amount paid\n$50.00');
});

test('an emailed invoice reaches the customer with its pay link', async ({ phone, backend }) => {
  const email = `${randomUUID()}@example.com`;
  await createInvoice(owner);
  await markPaymentsReady(backend, owner);
  await phone.launch(owner);
  await openDocument(phone, 'INV-0001');

  await phone.tap('Send');
  await phone.tapText('Email');
  await phone.page.getByRole('dialog').getByRole('textbox').fill(email);
  await phone.tap('Send email');

  expect((await backend.readLatestMessage(email)).text).toMatch(/\$108\.00 is due[^]*\/pay\//);
  await expect(phone.getText(`Sent to ${email}`)).toBeVisible();
});

test('a text that cannot be delivered shows its reason on the invoice', async ({
  phone,
  backend,
}) => {
  await createInvoice(owner);
  await markPaymentsReady(backend, owner);
  await phone.launch(owner);
  await openDocument(phone, 'INV-0001');

  await phone.tap('Send');
  await phone.page.getByRole('dialog').getByRole('textbox').fill('555-0142');
  await phone.tap('Send text');

  await expect(phone.getText(/That is not a full phone number/)).toBeVisible();
});

test('overdue reminders are turned on in the invoice settings', async ({ phone, backend }) => {
  await createInvoice(owner);
  await phone.launch(owner);
  await phone.openTab('Money');
  await phone.tap('Invoice settings');

  await phone.page.getByRole('switch', { name: 'Overdue reminders' }).click();
  await phone.tap('Save');

  const query = 'select 1 from billing_settings where company_id = $1 and has_overdue_reminders';
  await expect.poll(() => backend.queryDatabase(query, [owner.companyId])).toHaveLength(1);
});

test("a pump's report is shared before its sizing is saved", async ({ phone }) => {
  await openBestFitPump(phone);

  const { text } = await sharePdf(phone, 'Share sizing report');

  expect(text).toMatch(/Dana Whitfield[^]*Operating point[^]*14 AWG copper/);
});

test("a saved sizing's report is shared", async ({ phone }) => {
  await openBestFitPump(phone);
  await phone.tap('Save to well');
  await phone.tap(/Grundfos · 10SQE07-240/);

  const { fileName } = await sharePdf(phone, 'Share sizing report');

  expect(fileName).toBe('Pump sizing 10SQE07-240.pdf');
});
