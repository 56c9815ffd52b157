import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { buildCashPayment, createInvoice, createQuote, recordCash } from '../../../test/billing';
import { downloadPages, downloadText, recordPendingTransfer } from '../../../test/documents';
import { createMember, createOwner } from '../../../test/members';
import { createCustomer, uploadImage } from '../../../test/records';
import { startTestServer } from '../../../test/testServer';

const server = await startTestServer();

function buildLine(desc, fields = {}) {
  return { desc, qty: 1, unit: 'each', unitCents: 1_000, taxable: false, ...fields };
}

async function createInvoiceWithCheck(owner) {
  const invoice = await createInvoice(owner);
  const check = { ...buildCashPayment(invoice, 4_000), method: 'check', checkNumber: '7731' };
  await owner.api.post('/payments').send(check).expect(204);
  return invoice;
}

test('a quote has the license number and terms, and needs no payment account', async () => {
  const owner = await createOwner(server);
  await owner.api.patch('/company').send({ licenseNo: '54821' }).expect(200);
  const quote = await createQuote(owner, { terms: 'Half is due on acceptance.' });

  const text = await downloadText(owner, `/quotes/${quote.id}/pdf`);

  expect(text).toContain('License 54821');
  expect(text).toContain('Half is due on acceptance.');
});

test('the logo is embedded', async () => {
  const owner = await createOwner(server);
  const logoFileId = await uploadImage(owner);
  await owner.api.patch('/company').send({ logoFileId }).expect(200);

  const response = await owner.api.get(`/quotes/${(await createQuote(owner)).id}/pdf`);

  expect(response.body.includes('/Subtype /Image')).toBe(true);
});

test('a logo that is not uploaded yet is left out', async () => {
  const owner = await createOwner(server);
  await owner.api.patch('/company').send({ logoFileId: randomUUID() }).expect(200);

  const text = await downloadText(owner, `/quotes/${(await createQuote(owner)).id}/pdf`);

  expect(text).toContain('Test Wells');
});

test('accented names keep their letters', async () => {
  const owner = await createOwner(server);
  await owner.api.patch('/company').send({ name: 'Trần & Muñoz Wells' }).expect(200);
  const customer = await createCustomer(owner, { name: 'Nguyễn Łukasz Zoë' });
  const invoice = await createInvoice(owner, { customerId: customer.id });

  const lines = (await downloadText(owner, `/invoices/${invoice.id}/pdf`)).split('\n');

  expect(lines).toEqual(expect.arrayContaining(['Trần & Muñoz Wells', 'Nguyễn Łukasz Zoë']));
});

test('characters that the fonts lack do not stop a PDF', async () => {
  const owner = await createOwner(server);
  const customer = await createCustomer(owner, { name: 'Wang 王 💧 مياه' });
  const invoice = await createInvoice(owner, { customerId: customer.id });

  const text = await downloadText(owner, `/invoices/${invoice.id}/pdf`);

  expect(text).toContain('Wang');
});

test('a pasted tab prints as a space', async () => {
  const owner = await createOwner(server);
  const quote = await createQuote(owner, { terms: '1.\tNet 30' });

  const text = await downloadText(owner, `/quotes/${quote.id}/pdf`);

  expect(text).toContain('1. Net 30');
});

test('two lines of 1.5 × $95.55 total $286.66', async () => {
  const owner = await createOwner(server);
  const line = buildLine('Labor', { qty: 1.5, unitCents: 9_555 });
  const invoice = await createInvoice(owner, { lines: [line, line] });

  const text = await downloadText(owner, `/invoices/${invoice.id}/pdf`);

  expect(text).toContain('Balance due\n$286.66');
});

test('a long invoice keeps every line, under column titles on each numbered page', async () => {
  const owner = await createOwner(server);
  const names = Array.from({ length: 60 }, (_line, index) => `Part ${index}`);
  const invoice = await createInvoice(owner, { lines: names.map(name => buildLine(name)) });

  const pages = await downloadPages(owner, `/invoices/${invoice.id}/pdf`);

  expect(pages.join('\n').match(/^Part \d+$/gm)).toEqual(names);
  expect(pages).toEqual(
    [1, 2, 3].map(number => expect.stringMatching(`Description[^]*Page ${number} of 3`)),
  );
});

test('a line that is taller than a page continues on the next', async () => {
  const owner = await createOwner(server);
  const steps = Array.from({ length: 70 }, (_step, index) => `Step ${index}`);
  const invoice = await createInvoice(owner, { lines: [buildLine(steps.join('\n'))] });

  const pages = await downloadPages(owner, `/invoices/${invoice.id}/pdf`);

  expect(pages).toHaveLength(2);
  expect(pages.join('\n').match(/^Step \d+/gm)).toEqual(steps);
});

test('an invoice shows the deposit that was paid on its quote', async () => {
  const owner = await createOwner(server);
  const quote = await createQuote(owner, { depositCents: 4_000 });
  await owner.api.post(`/quotes/${quote.id}/accept`).expect(200);
  const deposit = { ...buildCashPayment(quote, 4_000), type: 'quote' };
  await owner.api.post('/payments').send(deposit).expect(204);
  const { body: invoice } = await owner.api
    .post(`/quotes/${quote.id}/convert`)
    .send({ invoiceId: randomUUID() });

  const text = await downloadText(owner, `/invoices/${invoice.id}/pdf`);

  expect(text).toContain('Deposit paid\n-$40.00\nBalance due\n$60.00');
});

test('the first page of a long invoice has its balance', async () => {
  const owner = await createOwner(server);
  const invoice = await createInvoice(owner, { lines: Array(60).fill(buildLine('Part')) });

  const [firstPage] = await downloadPages(owner, `/invoices/${invoice.id}/pdf`);

  expect(firstPage).toContain('Balance $600.00');
});

test('an open quote has a line to sign on', async () => {
  const owner = await createOwner(server);
  const quote = await createQuote(owner);

  const text = await downloadText(owner, `/quotes/${quote.id}/pdf`);

  expect(text).toContain('Accepted by\nDate');
});

test('a declined quote asks for no deposit', async () => {
  const owner = await createOwner(server);
  const quote = await createQuote(owner, { depositCents: 4_000 });
  await owner.api.post(`/quotes/${quote.id}/decline`).expect(200);

  const text = await downloadText(owner, `/quotes/${quote.id}/pdf`);

  expect(text).not.toContain('Deposit due');
});

test('an accepted quote asks for the rest of its deposit', async () => {
  const owner = await createOwner(server);
  const quote = await createQuote(owner, { depositCents: 4_000 });
  await owner.api.post(`/quotes/${quote.id}/accept`).expect(200);
  const deposit = { ...buildCashPayment(quote, 1_000), type: 'quote' };
  await owner.api.post('/payments').send(deposit).expect(204);

  const text = await downloadText(owner, `/quotes/${quote.id}/pdf`);

  expect(text).toContain('Deposit paid: $10.00. Deposit due: $30.00.');
});

test('a void invoice says so', async () => {
  const owner = await createOwner(server);
  const invoice = await createInvoice(owner);
  await owner.api.post(`/invoices/${invoice.id}/void`).expect(200);

  const text = await downloadText(owner, `/invoices/${invoice.id}/pdf`);

  expect(text).toContain('This invoice is void');
});

test("the owner's invoice lists its payments", async () => {
  const owner = await createOwner(server);
  const invoice = await createInvoiceWithCheck(owner);

  const text = await downloadText(owner, `/invoices/${invoice.id}/pdf`);

  expect(text).toContain('Check #7731');
});

test("a technician's invoice has the balance and no payment details", async () => {
  const owner = await createOwner(server);
  const invoice = await createInvoiceWithCheck(owner);
  const technician = await createMember(server, owner, 'tech');

  const text = await downloadText(technician, `/invoices/${invoice.id}/pdf`);

  expect(text).toContain('Balance due\n$60.00');
  expect(text).not.toContain('7731');
});

test('a receipt subtracts its refunds', async () => {
  const owner = await createOwner(server);
  const paymentId = await recordCash(owner, await createInvoice(owner), 5_000);
  const refund = { refundId: randomUUID(), cents: 1_500, reason: 'Part returned' };
  await owner.api.post(`/payments/${paymentId}/refunds`).send(refund);

  const text = await downloadText(owner, `/payments/${paymentId}/receipt`);

  expect(text).toContain('Amount paid\n$35.00');
});

test('a pending bank transfer has no receipt', async () => {
  const owner = await createOwner(server);
  const paymentId = await recordPendingTransfer(server, owner, await createInvoice(owner), 5_000);

  const response = await owner.api.get(`/payments/${paymentId}/receipt`);

  expect(response.status).toBe(404);
});
