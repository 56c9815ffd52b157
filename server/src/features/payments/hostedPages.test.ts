import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { buildLines, createInvoice, createQuote } from '../../../test/billing';
import { createOwner } from '../../../test/members';
import {
  attachSandbox,
  createIssuedInvoice,
  getPagePath,
  handOverDocument,
  listPayments,
  loadRecord,
} from '../../../test/payments';
import { startTestServer } from '../../../test/testServer';

const server = await startTestServer();
const sandbox = await attachSandbox(server);

const openPage = path => server.createClient().get(path);
const submitForm = (path, fields = {}) =>
  server.createClient().post(path).type('form').send(fields);
const buildPayForm = (amount, method = 'card') => ({ formId: randomUUID(), method, amount });

/** Types `number` on the sandbox's page, and returns its response. */
function payCheckout({ headers }, number = '4242424242424242') {
  return supertest(sandbox.baseUrl)
    .post(new URL(headers.location).pathname)
    .type('form')
    .send({ number });
}

function followReturn({ headers }) {
  const { pathname, search } = new URL(headers.location);
  return openPage(pathname + search);
}

describe('the pay page', () => {
  async function prepareInvoice(fields = {}) {
    const owner = await sandbox.connect(await createOwner(server));
    const invoice = await createIssuedInvoice(owner, fields);
    return { owner, invoice, path: await getPagePath(server, owner, 'invoice', invoice) };
  }

  test('a link has the same address each time', async () => {
    const { owner, invoice, path } = await prepareInvoice();

    expect(await getPagePath(server, owner, 'invoice', invoice)).toBe(path);
  });

  test('an unknown token, a token of the other page and a draft are not found', async () => {
    const { owner, path } = await prepareInvoice();
    const draftPath = await getPagePath(server, owner, 'invoice', await createInvoice(owner));

    for (const missingPath of [`${path}x`, path.replace('/pay', '/quote'), draftPath]) {
      await openPage(missingPath).expect(404);
    }
  });

  test('two lines of 1.5 × $95.55 show $286.66', async () => {
    const line = { ...buildLines(9_555)[0], qty: 1.5 };
    const { path } = await prepareInvoice({ lines: [line, line] });

    expect((await openPage(path)).text).toContain('$286.66');
  });

  test('markup in a line is shown as text', async () => {
    const { path } = await prepareInvoice({ lines: [{ ...buildLines(100)[0], desc: '<b>Tee' }] });

    expect((await openPage(path)).text).toContain('&lt;b&gt;Tee');
  });

  test('the form may redirect to the gateway', async () => {
    const { path } = await prepareInvoice();

    const { headers } = await openPage(path);

    expect(headers['content-security-policy']).toContain(`form-action 'self' ${sandbox.baseUrl}`);
  });

  test('a partial payment shows on return, though its webhook was lost', async () => {
    const { path } = await prepareInvoice();

    const page = await followReturn(await payCheckout(await submitForm(path, buildPayForm('40'))));

    expect(page.text).toContain('$40.00 of $100.00 paid');
  });

  test('a double submit charges once', async () => {
    const { owner, path } = await prepareInvoice();
    const form = buildPayForm('40');

    const checkouts = await Promise.all([submitForm(path, form), submitForm(path, form)]);
    await Promise.all(checkouts.map(checkout => payCheckout(checkout)));
    await sandbox.reconcile(owner);

    expect(await listPayments(owner)).toMatchObject([{ cents: 4_000 }]);
  });

  test('of two open checkouts for one invoice, only the later can be paid', async () => {
    const { owner, path } = await prepareInvoice();
    const earlierCheckout = await submitForm(path, buildPayForm('100'));
    const laterCheckout = await submitForm(path, buildPayForm('100'));

    await payCheckout(earlierCheckout);
    await payCheckout(laterCheckout);
    await sandbox.reconcile(owner);

    expect(await listPayments(owner)).toHaveLength(1);
  });

  test('a pending transfer reduces what can be paid', async () => {
    const { owner, invoice, path } = await prepareInvoice();
    await sandbox.charge(owner, invoice, { method: 'ach', cents: 7_000 });

    const page = await submitForm(path, buildPayForm('30.01')).expect(400);

    expect(page.text).toContain('That is more than the amount due.');
    expect(page.text).toContain('Pay all $30.00');
  });

  test.each(['', '0', '-5', '1.005', 'ten'])('the amount "%s" is refused', async amount => {
    const { path } = await prepareInvoice();

    await submitForm(path, buildPayForm(amount)).expect(400);
  });

  test('a declined card says so, and can be tried again', async () => {
    const { path } = await prepareInvoice();
    const checkout = await submitForm(path, buildPayForm('100'));

    const page = await followReturn(await payCheckout(checkout, '4000000000000002'));

    expect(page.text).toContain('The card was declined.');
    expect(page.text).toContain('Pay all $100.00');
  });

  test('a void invoice cannot be paid', async () => {
    const { owner, invoice, path } = await prepareInvoice();
    await owner.api.post(`/invoices/${invoice.id}/void`).send({}).expect(200);

    const page = await submitForm(path, buildPayForm('100')).expect(409);

    expect(page.text).toContain('voided this invoice');
  });

  test('during a gateway outage, a returning customer is not asked to pay again', async () => {
    const { path } = await prepareInvoice();
    const gatewayResponse = await payCheckout(await submitForm(path, buildPayForm('100')));
    const outage = vi.spyOn(server.services.gateways.payments, 'listEvents');
    outage.mockRejectedValue(new Error('Timeout'));
    onTestFinished(() => outage.mockRestore());

    const page = await followReturn(gatewayResponse);

    expect(page.text).toContain('Confirming your payment');
    expect(page.text).not.toContain('Pay by card');
  });
});

describe('the quote page', () => {
  async function prepareQuote() {
    const owner = await sandbox.connect(await createOwner(server));
    const quote = await createQuote(owner, { depositCents: 5_000 });
    await handOverDocument(owner, 'quote', quote);
    const path = await getPagePath(server, owner, 'quote', quote);
    const [, revision] = /name="revision" value="(\w+)"/.exec((await openPage(path)).text);
    return {
      owner,
      quote,
      path,
      accept: (name = 'Dana Whitfield') => submitForm(`${path}/accept`, { name, revision }),
      loadQuote: () => loadRecord(owner, `/quotes/${quote.id}`),
    };
  }

  test('accepting twice creates one job, and keeps the first name', async () => {
    const { owner, accept, loadQuote } = await prepareQuote();

    await accept().expect(303);
    await accept('Someone Else').expect(303);

    expect((await loadRecord(owner, '/jobs')).items).toHaveLength(1);
    expect(await loadQuote()).toMatchObject({ acceptedByName: 'Dana Whitfield' });
  });

  test('accepting needs a name', async () => {
    const { accept } = await prepareQuote();

    await accept(' ').expect(400);
  });

  test('a quote that changed after it was opened is not accepted', async () => {
    const { owner, quote, accept, loadQuote } = await prepareQuote();
    await owner.api.patch(`/quotes/${quote.id}`).send({ lines: buildLines(20_000) });

    const page = await accept().expect(409);

    expect(page.text).toContain('$200.00');
    expect(await loadQuote()).toMatchObject({ status: 'sent' });
  });

  test('an expired quote cannot be accepted', async () => {
    const { quote, accept } = await prepareQuote();
    await server.database
      .updateTable('quotes')
      .set({ validUntil: '2020-01-15' })
      .where('id', '=', quote.id)
      .execute();

    const page = await accept().expect(409);

    expect(page.text).toContain('was valid until Jan 15, 2020');
  });

  test('the customer can decline', async () => {
    const { path, loadQuote } = await prepareQuote();

    await submitForm(`${path}/decline`).expect(303);

    expect(await loadQuote()).toMatchObject({ status: 'declined' });
  });

  test('the deposit cannot be paid before acceptance', async () => {
    const { path } = await prepareQuote();

    await submitForm(path, buildPayForm('50')).expect(409);
  });

  test('an issued invoice replaces the request for the deposit', async () => {
    const { owner, quote, path } = await prepareQuote();
    const invoice = { id: randomUUID() };
    await owner.api.post(`/quotes/${quote.id}/convert`).send({ invoiceId: invoice.id });
    await handOverDocument(owner, 'invoice', invoice);

    const page = await submitForm(path, buildPayForm('50')).expect(409);

    expect(page.text).toContain('View invoice INV-0001');
  });
});
