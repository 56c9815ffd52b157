import { randomUUID } from 'node:crypto';
import { deleteRecord } from '@domain/records';
import { beforeEach, expect, test } from 'vitest';
import { attachLedger } from '../../../test/accounting';
import { createInvoice, createQuote, recordCash } from '../../../test/billing';
import { createOwner } from '../../../test/members';
import { createIssuedInvoice, handOverDocument } from '../../../test/payments';
import { createCustomer } from '../../../test/records';
import { pullPage } from '../../../test/sync';
import { startTestServer } from '../../../test/testServer';
import { createAccountingGateway } from '../../gateways/accounting';
import { runDueJobs } from '../../jobs/runner';
import { runCompanyWrite } from '../../records/companyWrite';
import { syncLedgersJob } from './backgroundJobs';

const server = await startTestServer();
let ledger;
let owner;
beforeEach(async () => {
  ledger = await attachLedger(server);
  owner = await ledger.connect(await createOwner(server));
});

async function listExternalIds() {
  return (await ledger.listEntries(owner)).map(entry => entry.externalId);
}

async function findBody(id) {
  return (await ledger.listEntries(owner)).find(entry => entry.externalId === id).body;
}

async function runScheduledSync() {
  await syncLedgersJob.run({}, server.services);
  await runDueJobs(server.services);
}

test('sends a customer before its invoice, and the invoice before its payment', async () => {
  const invoice = await createIssuedInvoice(owner);
  const paymentId = await recordCash(owner, invoice, 4000);
  await owner.api.patch(`/customers/${invoice.customerId}`).send({ name: 'Dana W.' }).expect(200);

  await ledger.sync(owner);

  expect(await listExternalIds()).toEqual([invoice.customerId, invoice.id, paymentId]);
});

test('the scheduled sync sends a new record and stores its acctRef', async () => {
  const customer = await createCustomer(owner);

  await runScheduledSync();

  const [entry] = await ledger.listEntries(owner);
  expect(await ledger.loadLink(owner, customer.id)).toMatchObject({ acctRef: entry.ref });
});

test('a scheduled sync with nothing to send writes no change', async () => {
  const { cursor } = await pullPage(owner);

  await runScheduledSync();

  expect((await pullPage(owner, cursor)).changes).toEqual([]);
});

test('sends more records than one batch holds', async () => {
  await Promise.all(
    Array.from({ length: 101 }, (_, index) => createCustomer(owner, { name: `Customer ${index}` })),
  );

  await ledger.sync(owner);

  expect(await listExternalIds()).toHaveLength(101);
}, 60_000);

test('never sends a draft, even a void one', async () => {
  const draft = await createInvoice(owner);
  await owner.api.post(`/invoices/${draft.id}/void`).expect(200);

  await ledger.sync(owner);

  expect(await listExternalIds()).toEqual([draft.customerId]);
});

test('never sends an opening balance or its payment', async () => {
  const invoice = await createIssuedInvoice(owner);
  await server.database
    .updateTable('invoices')
    .set({ kind: 'openingBalance', number: null })
    .where('id', '=', invoice.id)
    .execute();
  await recordCash(owner, invoice, 4000);

  await ledger.sync(owner);

  expect(await listExternalIds()).toEqual([invoice.customerId]);
});

test('voids an invoice that is already in the ledger', async () => {
  const invoice = await createIssuedInvoice(owner);
  await ledger.sync(owner);
  await owner.api.post(`/invoices/${invoice.id}/void`).expect(200);

  await ledger.sync(owner);

  expect(await findBody(invoice.id)).toMatchObject({ number: 'INV-0001', isVoid: true });
});

test('voids a payment that was reversed', async () => {
  const paymentId = await recordCash(owner, await createIssuedInvoice(owner), 4000);
  await ledger.sync(owner);
  await owner.api.post(`/payments/${paymentId}/reverse`).send({ reason: 'Typo' }).expect(200);

  await ledger.sync(owner);

  expect(await findBody(paymentId)).toMatchObject({ cents: 4000, isVoid: true });
});

test('applies a deposit to its invoice when that is issued', async () => {
  const quote = await createQuote(owner, { depositCents: 2000 });
  const deposit = {
    id: randomUUID(),
    type: 'quote',
    documentId: quote.id,
    method: 'cash',
    cents: 2000,
  };
  await owner.api.post(`/quotes/${quote.id}/accept`).expect(200);
  await owner.api.post('/payments').send(deposit).expect(204);
  const invoice = { id: randomUUID() };
  await owner.api.post(`/quotes/${quote.id}/convert`).send({ invoiceId: invoice.id }).expect(200);
  await ledger.sync(owner);
  await handOverDocument(owner, 'invoice', invoice);

  await ledger.sync(owner);

  const { acctRef } = await ledger.loadLink(owner, invoice.id);
  expect(await findBody(deposit.id)).toMatchObject({ invoiceRef: acctRef });
});

test('a timeout after the remote write creates no duplicate', async () => {
  const invoice = await createIssuedInvoice(owner);
  const paymentId = await recordCash(owner, invoice, 4000);
  await ledger.setFault(owner, { mode: 'timeout', successCount: 2 });
  await ledger.sync(owner);
  expect(await listExternalIds()).toContain(paymentId);
  expect(await ledger.loadLink(owner, paymentId)).toMatchObject({ errorCode: 'unreachable' });
  await ledger.setFault(owner, { mode: 'none' });

  await ledger.sync(owner);

  expect(await listExternalIds()).toEqual([invoice.customerId, invoice.id, paymentId]);
  expect(await ledger.loadLink(owner, paymentId)).toMatchObject({ status: 'synced' });
});

test('links a customer whom the ledger already has by name', async () => {
  const ref = await ledger.addManualEntry(owner, 'customers', { name: 'DANA WHITFIELD' });
  const customer = await createCustomer(owner);

  await ledger.sync(owner);

  expect(await ledger.listEntries(owner)).toMatchObject([{ ref, externalId: customer.id }]);
});

test('holds back a second customer of the same name, and its invoice, until it is renamed', async () => {
  const first = await createCustomer(owner);
  const invoice = await createIssuedInvoice(owner);
  await ledger.sync(owner);
  expect(await ledger.loadLink(owner, invoice.customerId)).toMatchObject({
    errorCode: 'duplicate_name',
  });
  expect(await ledger.loadLink(owner, invoice.id)).toMatchObject({
    errorCode: 'dependency_failed',
  });
  await owner.api.patch(`/customers/${invoice.customerId}`).send({ name: 'Dana W.' }).expect(200);

  await ledger.sync(owner);

  expect(await listExternalIds()).toEqual([first.id, invoice.customerId, invoice.id]);
});

test('a customer who is deleted and imported again keeps one ledger entry', async () => {
  const { id } = await createCustomer(owner);
  await ledger.sync(owner);
  await runCompanyWrite(server.database, owner.companyId, write =>
    write.saveChanges([deleteRecord('customer', id)]),
  );
  const replacement = await createCustomer(owner);

  await ledger.sync(owner);

  expect(await listExternalIds()).toEqual([replacement.id]);
});

test('leaves another invoice of the same number untouched, and reports it', async () => {
  await ledger.addManualEntry(owner, 'invoices', { number: 'INV-0001' });
  const invoice = await createIssuedInvoice(owner);

  await ledger.sync(owner);

  expect(await listExternalIds()).toEqual([null, invoice.customerId]);
  expect(await ledger.loadLink(owner, invoice.id)).toMatchObject({ errorCode: 'duplicate_number' });
});

test('sends nothing while disconnected, and catches up after reconnecting', async () => {
  await owner.api.delete('/accounting/connection').expect(204);
  const customer = await createCustomer(owner);
  await runScheduledSync();
  expect(await listExternalIds()).toEqual([]);

  await ledger.connect(owner);

  expect(await listExternalIds()).toEqual([customer.id]);
});

test('refuses to connect when no service is configured', async () => {
  server.services.gateways.accounting = createAccountingGateway(server.services.config);

  const response = await owner.api.put('/accounting/connection');

  expect(response.body.code).toBe('accounting_not_available');
});
