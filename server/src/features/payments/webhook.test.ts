import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { returnPayment, settlePayment } from '../../../dev/paymentSandbox/account';
import { createOwner } from '../../../test/members';
import {
  attachSandbox,
  createIssuedInvoice,
  listPayments,
  loadRecord,
  postWebhook,
} from '../../../test/payments';
import { startTestServer } from '../../../test/testServer';
import { enqueueJob } from '../../jobs/job';
import { runDueJobs } from '../../jobs/runner';
import { reconcilePaymentsJob } from './backgroundJobs';

const server = await startTestServer();
const sandbox = await attachSandbox(server);

/** A $100 invoice that is paid at the gateway, whose webhook has not arrived. */
async function prepareCharge(fields = {}) {
  const owner = await sandbox.connect(await createOwner(server));
  const invoice = await createIssuedInvoice(owner);
  const externalId = await sandbox.charge(owner, invoice, fields);
  const loadLatestEvent = async () => (await sandbox.loadAccount(owner)).events.at(-1);
  return {
    owner,
    invoice,
    event: await loadLatestEvent(),
    loadInvoice: () => loadRecord(owner, `/invoices/${invoice.id}`),
    async changePayment(change) {
      await sandbox.changeAccount(owner, account => change(account, externalId));
      return loadLatestEvent();
    },
  };
}

describe('webhooks', () => {
  test('a webhook that repeats records one payment', async () => {
    const { owner, event, loadInvoice } = await prepareCharge();

    await Promise.all([1, 2, 3].map(() => postWebhook(server, event).expect(204)));

    expect(await listPayments(owner)).toHaveLength(1);
    expect(await loadInvoice()).toMatchObject({ status: 'paid', paidCents: 10_000 });
  });

  test.each([
    ['signed with another secret', { secret: 'another-webhook-secret' }],
    ['signed more than five minutes ago', { ageSeconds: 360 }],
  ])('a webhook %s is refused', async (_title, options) => {
    const { owner, event } = await prepareCharge();

    await postWebhook(server, event, options).expect(401);

    expect(await listPayments(owner)).toEqual([]);
  });

  test('a webhook with no signature is refused', async () => {
    await server.createClient().post('/webhooks/payments').send({}).expect(401);
  });

  test('a webhook for an unknown account is acknowledged and records nothing', async () => {
    const { owner, event } = await prepareCharge();

    await postWebhook(server, { ...event, accountId: randomUUID() }).expect(204);

    expect(await listPayments(owner)).toEqual([]);
  });
});

describe('ACH', () => {
  test('a pending transfer is not paid, and blocks a void', async () => {
    const { owner, invoice, event, loadInvoice } = await prepareCharge({ method: 'ach' });

    await postWebhook(server, event);
    const response = await owner.api.post(`/invoices/${invoice.id}/void`).send({});

    expect(await loadInvoice()).toMatchObject({ status: 'sent', pendingCents: 10_000 });
    expect(response.body.code).toBe('payment_processing');
  });

  test('a settlement that arrives before the pending event stays settled', async () => {
    const { event, changePayment, loadInvoice } = await prepareCharge({ method: 'ach' });

    await postWebhook(server, await changePayment(settlePayment));
    await postWebhook(server, event);

    expect(await loadInvoice()).toMatchObject({ status: 'paid', pendingCents: 0 });
  });

  test('one receipt is mailed, and only after the transfer settles', async () => {
    const receiptEmail = 'payer@example.com';
    const { owner, event, changePayment } = await prepareCharge({ method: 'ach', receiptEmail });
    await postWebhook(server, event);
    const countWhilePending = (await server.readMessages(receiptEmail)).length;

    await postWebhook(server, await changePayment(settlePayment));
    await sandbox.reconcile(owner);

    expect([countWhilePending, (await server.readMessages(receiptEmail)).length]).toEqual([0, 1]);
  });

  test('a return reopens the balance', async () => {
    const { changePayment, loadInvoice } = await prepareCharge({ method: 'ach' });
    await postWebhook(server, await changePayment(settlePayment));

    await postWebhook(server, await changePayment(returnPayment));

    expect(await loadInvoice()).toMatchObject({ status: 'sent', paidCents: 0 });
  });
});

describe('reconciliation', () => {
  test('the scheduled job records a payment whose webhook was lost', async () => {
    const { loadInvoice } = await prepareCharge();

    await enqueueJob(server.database, reconcilePaymentsJob, {});
    await runDueJobs(server.services);

    expect(await loadInvoice()).toMatchObject({ status: 'paid' });
  });

  test('a payment for a missing invoice blocks no later one, and is recorded once it exists', async () => {
    const owner = await sandbox.connect(await createOwner(server));
    const missingInvoice = { id: randomUUID(), total: 10_000 };
    await sandbox.charge(owner, missingInvoice);
    await sandbox.charge(owner, await createIssuedInvoice(owner));
    await sandbox.reconcile(owner);
    const countWhileMissing = (await listPayments(owner)).length;

    await createIssuedInvoice(owner, { id: missingInvoice.id });
    await sandbox.reconcile(owner);

    expect([countWhileMissing, (await listPayments(owner)).length]).toEqual([1, 2]);
  });
});

describe('refunds', () => {
  async function prepareRefund(fields = {}) {
    const charge = await prepareCharge(fields);
    await sandbox.reconcile(charge.owner);
    const [payment] = await listPayments(charge.owner);
    const sendRefund = (cents, refundId = randomUUID()) =>
      charge.owner.api
        .post(`/payments/${payment.id}/gateway-refunds`)
        .send({ refundId, cents, reason: 'Part returned' });
    return { ...charge, sendRefund };
  }

  test('a repeated request refunds once, and reopens that much of the balance', async () => {
    const { sendRefund, loadInvoice } = await prepareRefund();
    const refundId = randomUUID();

    await sendRefund(6_000, refundId).expect(204);
    await sendRefund(6_000, refundId).expect(204);

    expect(await loadInvoice()).toMatchObject({ status: 'partial', paidCents: 4_000 });
  });

  test('two refunds at once cannot exceed the payment', async () => {
    const { sendRefund, loadInvoice } = await prepareRefund();

    await Promise.all([sendRefund(6_000), sendRefund(6_000)]);

    expect(await loadInvoice()).toMatchObject({ paidCents: 4_000 });
  });

  test('a pending transfer cannot be refunded', async () => {
    const { sendRefund } = await prepareRefund({ method: 'ach' });

    expect((await sendRefund(100)).body.code).toBe('payment_not_refundable');
  });
});
