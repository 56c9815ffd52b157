import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { buildCashPayment, createInvoice, createQuote, recordCash } from '../../../test/billing';
import { createMember, createOwner } from '../../../test/members';
import { createCustomer } from '../../../test/records';
import { pullRecords } from '../../../test/sync';
import { startTestServer } from '../../../test/testServer';

const server = await startTestServer();

test('twenty parallel creates give INV-0001 to INV-0020', async () => {
  const owner = await createOwner(server);
  const { id: customerId } = await createCustomer(owner);

  const invoices = await Promise.all(
    Array.from({ length: 20 }, () => createInvoice(owner, { customerId })),
  );

  expect(invoices.map(invoice => invoice.number).sort()).toEqual(
    Array.from({ length: 20 }, (_, index) => `INV-${String(index + 1).padStart(4, '0')}`),
  );
});

test('parallel conversions of one quote give one job and one invoice', async () => {
  const owner = await createOwner(server);
  const quote = await createQuote(owner);

  const responses = await Promise.all(
    [randomUUID(), randomUUID()].map(invoiceId =>
      owner.api.post(`/quotes/${quote.id}/convert`).send({ invoiceId }).expect(200),
    ),
  );

  expect(responses[0].body.id).toBe(responses[1].body.id);
  expect(await pullRecords(owner, 'job')).toHaveLength(1);
});

test('a repeated request records one payment', async () => {
  const owner = await createOwner(server);
  const payment = buildCashPayment(await createInvoice(owner), 4_000);

  await Promise.all([payment, payment].map(body => owner.api.post('/payments').send(body)));

  expect(await pullRecords(owner, 'invoice')).toMatchObject([{ paidCents: 4_000 }]);
});

test('a technician who takes cash receives the paid amount, but no payment or credit', async () => {
  const owner = await createOwner(server);
  const technician = await createMember(server, owner, 'tech');

  await recordCash(technician, await createInvoice(owner), 12_000);

  expect(await pullRecords(technician, 'invoice')).toMatchObject([{ paidCents: 10_000 }]);
  expect(await pullRecords(technician, 'payment')).toEqual([]);
  expect(await pullRecords(technician, 'customerAccount')).toMatchObject([{ creditCents: 0 }]);
});

test('a mechanic receives no invoice', async () => {
  const owner = await createOwner(server);
  const mechanic = await createMember(server, owner, 'mechanic');

  await createInvoice(owner);

  expect(await pullRecords(mechanic, 'invoice')).toEqual([]);
});
