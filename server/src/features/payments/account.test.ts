import { expect, test } from 'vitest';
import { createPayout, finishPayout, setAccountState } from '../../../dev/paymentSandbox/account';
import { buildDelivery, createInvoice } from '../../../test/billing';
import { createOwner } from '../../../test/members';
import {
  attachSandbox,
  createIssuedInvoice,
  loadRecord,
  postWebhook,
} from '../../../test/payments';
import { startTestServer } from '../../../test/testServer';
import { createPaymentGateway } from '../../gateways/payments';

const server = await startTestServer();
const sandbox = await attachSandbox(server);
const serverWithoutGateway = await startTestServer();

test('without gateway settings, payments are not available', async () => {
  const owner = await createOwner(serverWithoutGateway);

  const refresh = await owner.api.post('/payment-account/refresh');
  const onboarding = await owner.api.post('/payment-account/onboarding');

  expect(refresh.body.status).toBe('not_available');
  expect(onboarding.body.code).toBe('payments_not_available');
});

test('incomplete gateway settings stop the server from starting', () => {
  const config = { ...server.services.config, PAYMENT_GATEWAY_URL: sandbox.baseUrl };

  expect(() => createPaymentGateway(config)).toThrow(/PAYMENT_WEBHOOK_SECRET/);
});

test('an account is pending from the start of onboarding', async () => {
  const owner = await createOwner(server);

  await owner.api.post('/payment-account/onboarding').expect(200);

  expect((await sandbox.reconcile(owner)).body.status).toBe('pending');
});

test('a ready account can send an invoice', async () => {
  const owner = await sandbox.connect(await createOwner(server));

  const response = await owner.api
    .post('/deliveries')
    .send(buildDelivery(await createInvoice(owner)));

  expect(response.status).toBe(201);
});

test('an older account event does not replace a newer one', async () => {
  const owner = await sandbox.connect(await createOwner(server));
  await sandbox.changeAccount(owner, account => {
    setAccountState(account, { status: 'ready' });
    setAccountState(account, { status: 'pending' });
  });
  const [olderEvent, newerEvent] = (await sandbox.loadAccount(owner)).events.slice(-2);

  await postWebhook(server, newerEvent).expect(204);
  await postWebhook(server, olderEvent).expect(204);

  expect((await sandbox.reconcile(owner)).body.status).toBe('pending');
});

test('a payout stays paid when its earlier event arrives late', async () => {
  const owner = await sandbox.connect(await createOwner(server));
  await sandbox.charge(owner, await createIssuedInvoice(owner), { cents: 10_000 });
  await sandbox.changeAccount(owner, account =>
    finishPayout(account, createPayout(account, '2026-05-12').id, 'paid'),
  );

  for (const event of (await sandbox.loadAccount(owner)).events.reverse()) {
    await postWebhook(server, event).expect(204);
  }

  expect((await loadRecord(owner, '/payouts')).items).toMatchObject([
    { status: 'paid', cents: 9_680, feeCents: 320 },
  ]);
});
