import { randomUUID } from 'node:crypto';
import { errorCatalog } from '@domain/errors';
import { describe, expect, test } from 'vitest';
import { ledgerApiKey } from '../../dev/ledgerSandbox/ledgerSandbox';
import { sandboxApiKey, sandboxWebhookSecret } from '../../dev/paymentSandbox/paymentSandbox';
import { syncLedgersJob } from '../../src/features/accounting/backgroundJobs';
import { reconcilePaymentsJob } from '../../src/features/payments/backgroundJobs';
import { createAccountingClient } from '../../src/gateways/accounting';
import { createSmtpGateway } from '../../src/gateways/mail';
import { createPaymentClient } from '../../src/gateways/payments';
import { createKannelGateway } from '../../src/gateways/sms';
import { runDueJobs } from '../../src/jobs/runner';
import { attachLedger } from '../accounting';
import { generateEmail } from '../accounts';
import { buildDelivery, createInvoice } from '../billing';
import { createOwner } from '../members';
import { attachSandbox, createIssuedInvoice, getPagePath, loadRecord } from '../payments';
import { createCustomer, postRecord } from '../records';
import { postInvite } from '../team';
import { startTestServer } from '../testServer';
import { startMessageServers } from './messageServers';
import { startTcpProxy } from './tcpProxy';

const messageServers = await startMessageServers();
const server = await startTestServer({
  mail: createSmtpGateway(messageServers.smtpUrl, 'no-reply@wellhead.example'),
  sms: createKannelGateway(messageServers.kannelUrl),
});
const { services } = server;
const sandbox = await attachSandbox(server);
const ledger = await attachLedger(server);
const owner = await ledger.connect(await sandbox.connect(await createOwner(server)));

const startProxy = ({ baseUrl }) =>
  startTcpProxy({ host: '127.0.0.1', port: Number(new URL(baseUrl).port) });
const paymentProxy = await startProxy(sandbox);
const ledgerProxy = await startProxy(ledger);
services.gateways.payments = createPaymentClient(
  `http://127.0.0.1:${paymentProxy.port}`,
  sandboxApiKey,
  sandboxWebhookSecret,
);
services.gateways.accounting = createAccountingClient(
  `http://127.0.0.1:${ledgerProxy.port}`,
  ledgerApiKey,
);

async function runRetries() {
  await services.pool.query('update graphile_worker._private_jobs set run_at = now()');
  await runDueJobs(services);
}

async function runScheduledJob(job) {
  await job.run({}, services);
  await runDueJobs(services);
}

test('an invite is accepted while SMTP is down, and is mailed once when it is back', async () => {
  const email = generateEmail();
  messageServers.smtpProxy.takeDown();
  await postInvite(owner, email).expect(201);
  await runDueJobs(services);

  messageServers.smtpProxy.bringUp();
  await runRetries();

  expect(messageServers.listMessages(email)).toHaveLength(1);
});

test.each([
  { method: 'email', recipient: 'dana@example.com', proxy: messageServers.smtpProxy },
  { method: 'text', recipient: '+15125550144', proxy: messageServers.smsProxy },
])(
  'an invoice sent by $method stays queued during an outage, and is then sent once',
  async ({ method, recipient, proxy }) => {
    proxy.takeDown();
    const fields = { ...buildDelivery(await createInvoice(owner)), method, recipient };
    const delivery = await postRecord(owner, '/deliveries', fields);
    const loadStatus = async () => (await loadRecord(owner, `/deliveries/${delivery.id}`)).status;
    await runDueJobs(services);
    const statusDuringOutage = await loadStatus();

    proxy.bringUp();
    await runRetries();

    expect([statusDuringOutage, await loadStatus()]).toEqual(['queued', 'sent']);
    expect(messageServers.listMessages(recipient)).toHaveLength(1);
  },
);

describe('the payment gateway', () => {
  test('is reported as down on the pay page, which keeps the amount', async () => {
    const pagePath = await getPagePath(server, owner, 'invoice', await createIssuedInvoice(owner));
    paymentProxy.takeDown();

    const response = await server
      .createClient()
      .post(pagePath)
      .type('form')
      .send({ formId: randomUUID(), method: 'card', amount: '12.34' });
    paymentProxy.bringUp();

    expect(response.text).toContain(errorCatalog.payment_gateway_failed.message);
    expect(response.text).toContain('value="12.34"');
  });

  test('delivers the payments of an outage at the next reconciliation', async () => {
    const invoice = await createIssuedInvoice(owner);
    await sandbox.charge(owner, invoice);
    const loadStatus = async () => (await loadRecord(owner, `/invoices/${invoice.id}`)).status;
    paymentProxy.takeDown();
    await runScheduledJob(reconcilePaymentsJob);
    const statusDuringOutage = await loadStatus();

    paymentProxy.bringUp();
    await runScheduledJob(reconcilePaymentsJob);

    expect([statusDuringOutage, await loadStatus()]).toEqual(['sent', 'paid']);
  });
});

test('a record is marked as failed while the ledger is down, and the next scheduled sync sends it', async () => {
  await runScheduledJob(syncLedgersJob);
  const customer = await createCustomer(owner, { name: 'Tom Baker' });
  ledgerProxy.takeDown();
  await runScheduledJob(syncLedgersJob);
  const linkDuringOutage = await ledger.loadLink(owner, customer.id);

  ledgerProxy.bringUp();
  await runScheduledJob(syncLedgersJob);

  expect(linkDuringOutage).toMatchObject({ status: 'failed', errorCode: 'unreachable' });
  expect(await ledger.loadLink(owner, customer.id)).toMatchObject({ status: 'synced' });
});
