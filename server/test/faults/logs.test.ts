import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import express from 'express';
import { pino } from 'pino';
import { beforeAll, expect, test } from 'vitest';
import { sandboxApiKey, sandboxWebhookSecret } from '../../dev/paymentSandbox/paymentSandbox';
import { createAccountingClient } from '../../src/gateways/accounting';
import { createSmtpGateway } from '../../src/gateways/mail';
import { createPaymentClient } from '../../src/gateways/payments';
import { createKannelGateway } from '../../src/gateways/sms';
import { runDueJobs } from '../../src/jobs/runner';
import {
  createAuthenticatorAccount,
  createSmsAccount,
  password,
  postAuth,
  readLatestCode,
} from '../accounts';
import { buildDelivery, createQuote } from '../billing';
import { createSignedInHomeowner } from '../homeowners';
import { createOwner, createUser } from '../members';
import {
  attachSandbox,
  createIssuedInvoice,
  getPagePath,
  handOverDocument,
  postWebhook,
} from '../payments';
import { postRecord } from '../records';
import { acceptInvite, sendInvite } from '../team';
import { startTestServer } from '../testServer';
import { createWebBrowser } from '../webBrowser';
import { startMessageServers } from './messageServers';

const logLines = [];
// Without the time and the process ID, which can contain a six-digit code by chance.
const logger = pino(
  { level: 'debug', base: null, timestamp: false },
  { write: line => logLines.push(line) },
);
const server = await startTestServer({}, logger);
const { services } = server;
const sandbox = await attachSandbox(server);
const owner = await sandbox.connect(await createOwner(server));
const invoice = await createIssuedInvoice(owner);
const payPath = await getPagePath(server, owner, 'invoice', invoice);

const secrets = [
  password,
  owner.token,
  services.config.SECRET_KEY,
  sandboxApiKey,
  sandboxWebhookSecret,
];

/** Adds the codes and link tokens of every message that `gateway[method]` is given to `secrets`. */
function recordMessageSecrets(gateway, method) {
  return {
    [method](message) {
      secrets.push(...(message.text.match(/\b\d{6}\b|(?<=(join|pay|quote)\/)\S+/g) ?? []));
      return gateway[method](message);
    },
  };
}

function useMessageGateways(mail, sms) {
  services.gateways.mail = recordMessageSecrets(mail, 'sendMail');
  services.gateways.sms = recordMessageSecrets(sms, 'sendSms');
}

function postCheckout() {
  const form = { formId: randomUUID(), method: 'card', amount: '1' };
  return server.createClient().post(payPath).type('form').send(form);
}

async function exerciseAccounts() {
  const account = await createSmsAccount(server);
  const { secret, usedCode, token } = await createAuthenticatorAccount(server);
  const { email } = account;
  const newPassword = 'a brand new password';
  await postAuth(server, 'login', { email, password: newPassword }).expect(401);
  await postAuth(server, 'login').type('json').send(`{"password":"${password}"`).expect(400);
  const { resetToken } = (await postAuth(server, 'password-reset', { email })).body;
  const code = await readLatestCode(server, email);
  const reset = await postAuth(server, 'password-reset/confirm', {
    resetToken,
    code,
    newPassword,
  }).expect(200);
  await createWebBrowser(server).submitPassword(email);
  await acceptInvite(await createUser(server), (await sendInvite(server, owner)).code).expect(200);
  const { sessionToken } = await createSignedInHomeowner(server, owner);
  secrets.push(
    account.token,
    secret,
    usedCode,
    token,
    newPassword,
    resetToken,
    reset.body.challengeToken,
    sessionToken,
  );
  return account;
}

async function exerciseLinks() {
  const quote = await createQuote(owner);
  await handOverDocument(owner, 'quote', quote);
  for (const pagePath of [payPath, await getPagePath(server, owner, 'quote', quote)]) {
    secrets.push(pagePath.split('/').at(-1));
    await server.createClient().get(pagePath).expect(200);
    await server.createClient().get(`${pagePath}%`).expect(400);
    await server.createClient().get(`${pagePath}/missing`).expect(404);
  }
  await postCheckout().expect(303);
  const event = {
    accountId: owner.companyId,
    sequence: 99,
    type: 'account',
    data: { status: 'ready', bankLabel: '', pendingReason: '' },
  };
  await postWebhook(server, event).expect(204);
  await postWebhook(server, event, { secret: 'another secret' });
}

async function exerciseFailingGateways({ email }) {
  // Like a proxy's error page, it quotes the request.
  const echoServer = express()
    .use((request, response) =>
      response.status(502).send(`${request.url} ${request.get('Authorization')}`),
    )
    .listen(0, '127.0.0.1')
    .unref();
  await once(echoServer, 'listening');
  const url = `http://127.0.0.1:${echoServer.address().port}`;
  const { smtpUrl, smtpProxy } = await startMessageServers();
  smtpProxy.takeDown();
  secrets.push('smtp-password', 'kannel-password', 'ledger-key');
  useMessageGateways(
    createSmtpGateway(smtpUrl, 'no-reply@wellhead.example'),
    createKannelGateway(`${url}?password=kannel-password`),
  );
  services.gateways.payments = createPaymentClient(url, sandboxApiKey, sandboxWebhookSecret);
  services.gateways.accounting = createAccountingClient(url, 'ledger-key');

  await postAuth(server, 'login', { email, password }).expect(200);
  await postAuth(server, 'password-reset', { email }).expect(202);
  await postRecord(owner, '/deliveries', buildDelivery(invoice));
  await postRecord(owner, '/deliveries', {
    ...buildDelivery(invoice),
    method: 'text',
    recipient: '+15125550144',
  });
  await owner.api.put('/accounting/connection');
  await postCheckout();
  await runDueJobs(services);
}

beforeAll(async () => {
  useMessageGateways(services.gateways.mail, services.gateways.sms);
  const account = await exerciseAccounts();
  await exerciseLinks();
  await exerciseFailingGateways(account);
});

function listRequestMessages(response) {
  return logLines
    .map(line => JSON.parse(line))
    .filter(entry => entry.req?.id === response.headers['x-request-id'])
    .map(entry => entry.msg);
}

test.each([
  /Failed task \d+ \(send_mail/,
  /Failed task \d+ \(send_sms/,
  /A delivery attempt failed/,
  /Payment gateway call failed/,
  /Accounting service call failed/,
])('the log reports %s', pattern => {
  expect(logLines.join()).toMatch(pattern);
});

test('no password, code, token, link secret or gateway credential is logged', () => {
  const log = logLines.join();

  // A code counts only as a whole word, because an ID can contain its digits by chance.
  const isLogged = secret =>
    /^\d+$/.test(secret) ? new RegExp(`\\b${secret}\\b`).test(log) : log.includes(secret);

  expect(secrets.filter(isLogged)).toEqual([]);
});

test.each([
  { name: 'an API request', sendRequest: () => owner.api.post('/payment-account/refresh') },
  { name: 'a hosted page', sendRequest: postCheckout },
])('each line that $name logs has the ID of its X-Request-Id header', async ({ sendRequest }) => {
  const response = await sendRequest();

  await expect
    .poll(() => listRequestMessages(response))
    .toEqual(['Payment gateway call failed', 'request errored']);
});
