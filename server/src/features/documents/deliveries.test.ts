import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { sql } from 'kysely';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test } from 'vitest';
import {
  buildDelivery,
  createInvoice,
  createQuote,
  markPaymentsReady,
  recordCash,
} from '../../../test/billing';
import { createEmailAddress } from '../../../test/documents';
import { createMember, createOwner } from '../../../test/members';
import { handOverDocument } from '../../../test/payments';
import { readPdfPages } from '../../../test/pdfText';
import { postRecord, uploadImage } from '../../../test/records';
import { startTestServer } from '../../../test/testServer';
import { createSmtpGateway } from '../../gateways/mail';
import { runDueJobs } from '../../jobs/runner';

const replyCodesByAddress = new Map();
const receivedMails = [];
const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onRcptTo({ address }, _session, callback) {
    const responseCode = replyCodesByAddress.get(address);
    callback(responseCode && Object.assign(new Error('Rejected'), { responseCode }));
  },
  async onData(stream, _session, callback) {
    receivedMails.push(await simpleParser(stream));
    callback();
  },
});
await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
afterAll(() => smtpServer.close());

const smtpUrl = `smtp://127.0.0.1:${smtpServer.server.address().port}`;
const server = await startTestServer({
  mail: createSmtpGateway(smtpUrl, 'Wellhead <no-reply@wellhead.example>'),
});
const owner = await createOwner(server);
await markPaymentsReady(server, owner);

function sendInvoice(member, invoice, fields = {}) {
  const delivery = { ...buildDelivery(invoice), recipient: createEmailAddress(), ...fields };
  return postRecord(member, '/deliveries', delivery);
}

/** Runs the next attempt without its delay, and returns the delivery as it then stands. */
async function runAttempt(delivery, gateways = {}) {
  const { services } = server;
  await sql`update graphile_worker._private_jobs set run_at = now()`.execute(server.database);
  await runDueJobs({ ...services, gateways: { ...services.gateways, ...gateways } });
  return (await owner.api.get(`/deliveries/${delivery.id}`)).body;
}

function listMails({ recipient }) {
  return receivedMails.filter(mail => mail.to.text === recipient);
}

test('an emailed invoice arrives with its pay link and PDF, and is marked as sent', async () => {
  const invoice = await createInvoice(owner);
  const delivery = await sendInvoice(owner, invoice);

  const { status } = await runAttempt(delivery);

  const [mail] = listMails(delivery);
  expect(status).toBe('sent');
  expect(mail.text).toMatch(/View and pay: https:\/\/wellhead\.example\/pay\/\S+/);
  expect(mail.attachments).toMatchObject([{ filename: `${invoice.number}.pdf` }]);
});

test("mail embeds the contractor's logo", async () => {
  const logoOwner = await createOwner(server);
  await markPaymentsReady(server, logoOwner);
  await logoOwner.api
    .patch('/company')
    .send({ logoFileId: await uploadImage(logoOwner) })
    .expect(200);
  const delivery = await sendInvoice(logoOwner, await createInvoice(logoOwner));

  await runDueJobs(server.services);

  // The parser replaces each `cid:` address with the image that it refers to.
  expect(listMails(delivery)[0].html).toContain('<img src="data:image/');
});

test('a quote whose invoice is issued is sent without a request for its deposit', async () => {
  const quote = await createQuote(owner, { depositCents: 4_000 });
  const invoice = { id: randomUUID() };
  await owner.api.post(`/quotes/${quote.id}/convert`).send({ invoiceId: invoice.id }).expect(200);
  await handOverDocument(owner, 'invoice', invoice);
  const delivery = await sendInvoice(owner, quote, { type: 'quote' });

  await runAttempt(delivery);

  expect(listMails(delivery)[0].text).not.toContain('deposit');
});

test("mail carries the contractor's name, and a reply goes to the owner", async () => {
  const delivery = await sendInvoice(owner, await createInvoice(owner));

  await runAttempt(delivery);

  const [{ from, replyTo }] = listMails(delivery);
  expect(from.value).toEqual([{ name: 'Test Wells', address: 'no-reply@wellhead.example' }]);
  expect(replyTo.text).toBe(owner.email);
});

test('the PDF that a technician mails lists no payments', async () => {
  const invoice = await createInvoice(owner);
  await recordCash(owner, invoice, 1_000);
  const delivery = await sendInvoice(await createMember(server, owner, 'tech'), invoice);

  await runAttempt(delivery);

  const [page] = readPdfPages(listMails(delivery)[0].attachments[0].content);
  expect(page).toContain('Balance due\n$90.00');
  expect(page).not.toContain('Payments received');
});

test('a text names the contractor and the amount, and ends with the link', async () => {
  const invoice = await createInvoice(owner);

  await sendInvoice(owner, invoice, { method: 'text', recipient: '(512) 555-0142' });

  const [{ text }] = await server.readMessages('+15125550142');
  expect(text).toMatch(/^Test Wells sent you .* \$100\.00 is due .*\/pay\/\S+$/);
});

test('a text fails when there is no SMS gateway', async () => {
  const fields = { method: 'text', recipient: '(512) 555-0143' };
  const delivery = await sendInvoice(owner, await createInvoice(owner), fields);

  const result = await runAttempt(delivery, { sms: null });

  expect(result).toMatchObject({
    status: 'failed',
    failureReason: 'sms_unavailable',
  });
});

test('a text to a number without its area code fails', async () => {
  const fields = { method: 'text', recipient: '555-0143' };
  const delivery = await sendInvoice(owner, await createInvoice(owner), fields);

  const result = await runAttempt(delivery);

  expect(result).toMatchObject({
    status: 'failed',
    failureReason: 'incomplete_phone',
  });
});

test('a refused address fails without a retry', async () => {
  const delivery = await sendInvoice(owner, await createInvoice(owner));
  replyCodesByAddress.set(delivery.recipient, 550);

  const result = await runAttempt(delivery);

  expect(result).toMatchObject({
    status: 'failed',
    failureReason: 'address_refused',
  });
});

test('a temporary refusal is retried, and the mail arrives once', async () => {
  const delivery = await sendInvoice(owner, await createInvoice(owner));
  replyCodesByAddress.set(delivery.recipient, 451);
  const firstResult = await runAttempt(delivery);
  replyCodesByAddress.delete(delivery.recipient);

  const secondResult = await runAttempt(delivery);

  expect([firstResult.status, secondResult.status]).toEqual(['queued', 'sent']);
  expect(listMails(delivery)).toHaveLength(1);
});

test('a delivery fails after its sixth attempt', async () => {
  const fields = { method: 'text', recipient: '(512) 555-0144' };
  const delivery = await sendInvoice(owner, await createInvoice(owner), fields);
  const sms = { sendSms: () => Promise.reject(new Error('Kannel answered status 503')) };

  const results = [];
  for (let attempt = 0; attempt < 6; attempt++) {
    results.push(await runAttempt(delivery, { sms }));
  }

  expect(results.slice(-2)).toMatchObject([
    { status: 'queued' },
    { status: 'failed', failureReason: 'retries_exhausted' },
  ]);
});

test('an invoice that is voided while it waits is not sent', async () => {
  const invoice = await createInvoice(owner);
  const delivery = await sendInvoice(owner, invoice);
  await owner.api.post(`/invoices/${invoice.id}/void`).expect(200);

  const { status } = await runAttempt(delivery);

  expect([status, listMails(delivery)]).toEqual(['failed', []]);
});
