import { randomInt, randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { sandboxWebhookSecret } from '../../dev/paymentSandbox/paymentSandbox';
import { createApp } from '../../src/app';
import { calculateRevision } from '../../src/features/payments/revision';
import {
  gatewayEventSchema,
  signatureHeader,
  signWebhook,
} from '../../src/gateways/paymentProtocol';
import { password } from '../accounts';
import { createQuote } from '../billing';
import { createSignedInHomeowner } from '../homeowners';
import { createOwner } from '../members';
import {
  attachSandbox,
  createIssuedInvoice,
  getPagePath,
  handOverDocument,
  postWebhook,
} from '../payments';
import { setPassword } from '../team';
import { startTestServer } from '../testServer';
import { createWebBrowser } from '../webBrowser';
import {
  invalidFormBodies,
  invalidJsonBodies,
  invalidMultipartBodies,
  sendRawBody,
} from './invalidBodies';
import { buildSample, listExtremeVariants, listInvalidVariants } from './invalidValues';

const server = await startTestServer();
const sandbox = await attachSandbox(server);
const owner = await sandbox.connect(await createOwner(server));
await setPassword(server, owner);
const homeowner = await createSignedInHomeowner(server, owner);
const invoice = await createIssuedInvoice(owner);
const quote = await createQuote(owner);
await handOverDocument(owner, 'quote', quote);

const payPath = await getPagePath(server, owner, 'invoice', invoice);
const quotePath = await getPagePath(server, owner, 'quote', quote);
const homePath = `/home/${owner.companyId}`;
const webBrowser = createWebBrowser(server, { wellhead_session: owner.token });
const homeBrowser = createWebBrowser(
  server,
  { wellhead_session: homeowner.sessionToken },
  `${homePath}/sign-in`,
);

const challenge = { challengeToken: 'token', code: '123456' };
const checkout = { formId: randomUUID(), method: 'card', amount: '1', receiptEmail: '' };

const forms = [
  { name: 'the web sign-in', path: '/web/sign-in', fields: { email: owner.email, password } },
  { name: 'the web code', path: '/web/code', fields: { ...challenge, phoneLastDigits: '0142' } },
  { name: 'seats', path: '/web/seats', fields: { seats: '5' } },
  { name: 'add-ons', path: '/web/add-ons', fields: { addOn: 'mechanics', isEnabled: 'true' } },
  { name: 'brands', path: '/web/brands', fields: { memberId: owner.memberId, brand: '' } },
  { name: 'paying', path: payPath, fields: checkout },
  { name: 'a deposit', path: quotePath, fields: checkout },
  {
    name: 'accepting',
    path: `${quotePath}/accept`,
    fields: { name: 'Dana', revision: calculateRevision(quote) },
  },
  {
    name: 'the homeowner sign-in',
    path: `${homePath}/sign-in`,
    fields: { contactText: homeowner.email },
  },
  {
    name: 'the homeowner code',
    path: `${homePath}/code`,
    fields: { ...challenge, contactText: homeowner.email },
  },
  {
    name: 'a service request',
    path: `${homePath}/requests`,
    fields: { id: randomUUID(), wellId: homeowner.well.id, message: 'No water', isNoWater: 'true' },
  },
];

function getBrowser(path) {
  return path.startsWith('/home') ? homeBrowser : webBrowser;
}

function isRefusal(status) {
  return status >= 400 && status < 500;
}

describe.each(forms)('the form for $name', ({ path, fields }) => {
  const browser = getBrowser(path);

  test.each(Object.keys(fields))('refuses an invalid %s', async field => {
    for (const value of ['a\u0000b', '9'.repeat(60_000), ['1', '2']]) {
      const response = await browser.submitForm(path, { ...fields, [field]: value });

      expect(response.status).toSatisfy(isRefusal);
    }
  });

  test.each(invalidFormBodies)('refuses $label', async body => {
    const response = await browser.sendRequest(sendRawBody(server.createClient().post(path), body));

    expect(response.status).toSatisfy(isRefusal);
  });
});

test.each(invalidMultipartBodies)('a service request refuses $label', async body => {
  const request = sendRawBody(server.createClient().post(`${homePath}/requests`), body);

  const response = await homeBrowser.sendRequest(request);

  expect(response.status).toSatisfy(isRefusal);
});

describe.each(['%00', '%E0%A4%A', '9'.repeat(5000)])('an invalid value (%#)', value => {
  test.each([
    '/pay/*',
    '/pay/*/pdf',
    '/quote/*',
    '/quote/*/logo',
    '/home/*/',
    '/home/company/wells/*',
    '/home/company/requests/*',
    '/home/company/photos/*',
    '/home/company/icons/*.png',
    '/web/history?before=*',
    '/static/*',
  ])('is refused in %s', async pattern => {
    const path = pattern.replace('/home/company', homePath).replace('*', value);

    const response = await getBrowser(path).openPage(path);

    expect(response.status).toSatisfy(isRefusal);
  });
});

test('an address that keeps guessing links is refused, on the quote and the pay pages alike', async () => {
  const config = { ...server.services.config, TRUSTED_PROXY_COUNT: 1 };
  const client = supertest(createApp({ ...server.services, config }));
  const openPage = (path, address) => client.get(path).set('X-Forwarded-For', address);
  for (let attempt = 0; attempt < 300; attempt++) {
    await openPage(`/pay/guess${attempt}`, '192.0.2.1').expect(404);
  }

  const responses = [
    await openPage(quotePath, '192.0.2.1'),
    await openPage(quotePath, '192.0.2.2'),
  ];

  expect(responses.map(response => response.status)).toEqual([429, 200]);
});

test('a range beyond the end of a static file is refused', async () => {
  const response = await server
    .createClient()
    .get('/static/page.css')
    .set('Range', 'bytes=9999999-');

  expect([response.status, response.type]).toEqual([400, 'application/json']);
});

describe('the payment webhook', () => {
  const payment = {
    id: 'payment',
    reference: { type: 'invoice', documentId: invoice.id },
    method: 'card',
    status: 'succeeded',
    cents: 100,
  };

  test.each(invalidJsonBodies)('refuses $label with a valid signature', async body => {
    const request = server
      .createClient()
      .post('/webhooks/payments')
      .set(signatureHeader, signWebhook(sandboxWebhookSecret, body.content));

    const response = await sendRawBody(request, body);

    expect(response.status).toSatisfy(isRefusal);
  });

  test.each(gatewayEventSchema.options.map(option => [option.shape.type.value, option]))(
    'never fails on an invalid field of a signed %s event',
    async (type, option) => {
      const schema = z.toJSONSchema(option, { io: 'input' });
      const data = {
        ...buildSample(schema.properties.data),
        ...(type === 'payment' && { ...payment, failure: null }),
      };
      const event = { accountId: owner.companyId, sequence: 1, type, data };
      const variants = [
        ...listInvalidVariants(schema, event, 'event'),
        ...listExtremeVariants(schema, event, 'event'),
      ];
      const failedLabels = [];

      for (const { label, value } of variants) {
        // A sequence that was seen before would be acknowledged without being applied.
        const sequence = value.sequence === 1 ? randomInt(100, 2 ** 31) : value.sequence;
        const { status } = await postWebhook(server, { ...value, sequence });
        failedLabels.push(...(status >= 500 ? [label] : []));
      }

      expect(failedLabels).toEqual([]);
    },
  );
});
