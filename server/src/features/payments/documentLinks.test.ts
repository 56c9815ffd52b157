import { randomInt, randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createInvoice, createQuote, markPaymentsReady, recordCash } from '../../../test/billing';
import { downloadText } from '../../../test/documents';
import { createMember, createOwner } from '../../../test/members';
import { handOverDocument, loadRecord } from '../../../test/payments';
import { postRecord } from '../../../test/records';
import { startTestServer } from '../../../test/testServer';
import { runDueJobs } from '../../jobs/runner';

const server = await startTestServer();
const owner = await createOwner(server);
const technician = await createMember(server, owner, 'tech');
await markPaymentsReady(server, owner);

const visitor = { api: server.createClient() };
const generatePhoneNumber = () => `+1512${randomInt(6_000_000, 6_999_999)}`;

function queueText(member, type, document, recipient = generatePhoneNumber()) {
  const delivery = { type, documentId: document.id, method: 'text', recipient };
  return postRecord(member, '/deliveries', delivery);
}

/** Sends `document` by text, and returns the path of the link that arrives. */
async function sendLink(member, type, document, recipient = generatePhoneNumber()) {
  await queueText(member, type, document, recipient);
  const { text } = (await server.readMessages(recipient)).at(-1);
  return new URL(/http\S+/.exec(text)[0]).pathname;
}

function revokeLinks(type, document, recipient) {
  const body = { type, documentId: document.id, recipient };
  return owner.api.post('/link-revocations').send(body).expect(204);
}

/** Converts `quote`, and returns the path of the invoice's link on the quote page at `quotePath`. */
async function findInvoicePath(quote, quotePath, paidCents) {
  const invoice = { id: randomUUID() };
  await owner.api.post(`/quotes/${quote.id}/convert`).send({ invoiceId: invoice.id }).expect(200);
  await handOverDocument(owner, 'invoice', invoice);
  await recordCash(owner, invoice, paidCents);
  return /\/pay\/[\w-]+/.exec((await visitor.api.get(quotePath)).text)[0];
}

describe('payment details', () => {
  async function sendPartlyPaidInvoice(member) {
    const invoice = await createInvoice(owner);
    await recordCash(owner, invoice, 1_000);
    return sendLink(member, 'invoice', invoice);
  }

  test("the page of an owner's link lists the payments", async () => {
    const path = await sendPartlyPaidInvoice(owner);

    expect((await visitor.api.get(path)).text).toContain('Cash');
  });

  test("the page of a technician's link has the paid amount, and lists no payments", async () => {
    const path = await sendPartlyPaidInvoice(technician);

    const { text } = await visitor.api.get(path);

    expect(text).toContain('$10.00 of $100.00 paid');
    expect(text).not.toContain('Cash');
  });

  test("the PDF of a technician's link lists no payments", async () => {
    const path = await sendPartlyPaidInvoice(technician);

    expect(await downloadText(visitor, `${path}/pdf`)).not.toContain('Payments received');
  });

  test("a technician's quote link leads to an invoice page that lists no payments", async () => {
    const quote = await createQuote(owner);
    const path = await findInvoicePath(quote, await sendLink(technician, 'quote', quote), 1_000);

    expect((await visitor.api.get(path).expect(200)).text).not.toContain('Cash');
  });
});

describe('revocation', () => {
  test('every link that went to the recipient is not found', async () => {
    const invoice = await createInvoice(owner);
    const recipient = generatePhoneNumber();
    const firstPath = await sendLink(owner, 'invoice', invoice, recipient);
    const secondPath = await sendLink(technician, 'invoice', invoice, recipient);

    await revokeLinks('invoice', invoice, recipient);

    for (const path of [firstPath, `${firstPath}/pdf`, secondPath]) {
      await visitor.api.get(path).expect(404);
    }
  });

  test("another recipient's link still opens", async () => {
    const invoice = await createInvoice(owner);
    const recipient = generatePhoneNumber();
    await sendLink(owner, 'invoice', invoice, recipient);
    const otherPath = await sendLink(owner, 'invoice', invoice);

    await revokeLinks('invoice', invoice, recipient);

    await visitor.api.get(otherPath).expect(200);
  });

  test('the invoice link that a revoked quote page showed is not found', async () => {
    const quote = await createQuote(owner);
    const recipient = generatePhoneNumber();
    const quotePath = await sendLink(owner, 'quote', quote, recipient);
    const invoicePath = await findInvoicePath(quote, quotePath, 1_000);

    await revokeLinks('quote', quote, recipient);

    await visitor.api.get(invoicePath).expect(404);
  });

  test('a delivery that is revoked while it is being sent stays revoked', async () => {
    const invoice = await createInvoice(owner);
    const { id, recipient } = await queueText(owner, 'invoice', invoice);
    const { services } = server;
    const sms = { sendSms: () => revokeLinks('invoice', invoice, recipient) };

    await runDueJobs({ ...services, gateways: { ...services.gateways, sms } });

    expect(await loadRecord(owner, `/deliveries/${id}`)).toMatchObject({ status: 'revoked' });
  });
});
