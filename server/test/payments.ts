import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import express from 'express';
import { addPayment, setAccountState } from '../dev/paymentSandbox/account';
import { createAccountStore } from '../dev/paymentSandbox/accountStore';
import {
  createSandboxRouter,
  sandboxApiKey,
  sandboxWebhookSecret,
} from '../dev/paymentSandbox/paymentSandbox';
import { buildTestPayment, testNumbers } from '../dev/paymentSandbox/testNumbers';
import { getDocumentUrl } from '../src/features/payments/documentLinks';
import { signatureHeader, signWebhook } from '../src/gateways/paymentProtocol';
import { createPaymentClient } from '../src/gateways/payments';
import { createInvoice } from './billing';

/**
 * Serves a sandbox on a loopback port, and points the production client of `server` at it.
 * The sandbox loses every webhook, so that a test decides which arrive, and in what order.
 */
export async function attachSandbox(server) {
  const app = express();
  const httpServer = app.listen(0, '127.0.0.1').unref();
  await once(httpServer, 'listening');
  const baseUrl = `http://127.0.0.1:${httpServer.address().port}`;
  const store = createAccountStore(server.services.pool, async () => {});
  app.use(createSandboxRouter(store, baseUrl));
  server.services.gateways.payments = createPaymentClient(
    baseUrl,
    sandboxApiKey,
    sandboxWebhookSecret,
  );

  const changeAccount = ({ companyId }, change) => store.updateAccount(companyId, change);
  const reconcile = owner => owner.api.post('/payment-account/refresh').expect(200);

  return {
    baseUrl,
    changeAccount,
    reconcile,
    loadAccount: ({ companyId }) => store.loadAccount(companyId),
    async connect(owner) {
      await owner.api.post('/payment-account/onboarding').expect(200);
      await changeAccount(owner, account =>
        setAccountState(account, { status: 'ready', bankLabel: 'Checking ending 6789' }),
      );
      await reconcile(owner);
      return owner;
    },
    /** Takes a payment at the gateway, and returns its external ID. */
    async charge(owner, invoice, { method = 'card', cents = invoice.total, ...fields } = {}) {
      const reference = { type: 'invoice', documentId: invoice.id };
      const checkout = { reference, method, cents, receiptEmail: '', ...fields };
      const payment = buildTestPayment(randomUUID(), checkout, testNumbers[method][0]);
      await changeAccount(owner, account => addPayment(account, payment));
      return payment.id;
    },
  };
}

export function postWebhook(server, event, { secret = sandboxWebhookSecret, ageSeconds = 0 } = {}) {
  const body = JSON.stringify(event);
  const signature = signWebhook(secret, body, Math.floor(Date.now() / 1000) - ageSeconds);
  return server
    .createClient()
    .post('/webhooks/payments')
    .type('json')
    .set(signatureHeader, signature)
    .send(body);
}

export function handOverDocument(owner, type, document) {
  return owner.api.post('/handovers').send({ type, documentId: document.id }).expect(204);
}

export async function createIssuedInvoice(owner, fields = {}) {
  const invoice = await createInvoice(owner, fields);
  await handOverDocument(owner, 'invoice', invoice);
  return invoice;
}

export async function getPagePath(server, { companyId }, type, document) {
  const url = await getDocumentUrl(server.services, {
    companyId,
    type,
    documentId: document.id,
    deliveryId: null,
    hasPaymentDetails: true,
  });
  return new URL(url).pathname;
}

export async function loadRecord(owner, path) {
  return (await owner.api.get(path).expect(200)).body;
}

export async function listPayments(owner) {
  return (await loadRecord(owner, '/payments')).items;
}
