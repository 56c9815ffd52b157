import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { refundPayment, returnPayment, settlePayment } from '../../../dev/paymentSandbox/account';
import { buildCashPayment, buildLines } from '../../../test/billing';
import { createOwner } from '../../../test/members';
import {
  attachSandbox,
  createIssuedInvoice,
  listPayments,
  loadRecord,
  postWebhook,
} from '../../../test/payments';
import { createCustomer } from '../../../test/records';
import { startTestServer } from '../../../test/testServer';

const server = await startTestServer();
const sandbox = await attachSandbox(server);

const sum = values => values.reduce((total, value) => total + value, 0);
const pickItem = (items, index) => items[index % items.length];
const getHeldCents = ({ status, cents, refunds }) =>
  status === 'succeeded' ? cents - sum(refunds.map(refund => refund.cents)) : 0;

function changeGatewayPayment(owner, index, change) {
  return sandbox.changeAccount(owner, account => {
    const payment = pickItem(account.payments, index);
    return payment && change(account, payment);
  });
}

/** A rule may refuse the request of a member, but the server must not fail. */
async function sendAsMember(owner, path, body) {
  expect((await owner.api.post(path).send(body)).status).toBeLessThan(500);
}

/** `index` chooses the invoice, payment or event that an action applies to. */
const actions = {
  payByCard: ({ owner, invoice, cents }) => sandbox.charge(owner, invoice, { cents }),
  payByAch: ({ owner, invoice, cents }) => sandbox.charge(owner, invoice, { cents, method: 'ach' }),
  payCash: ({ owner, invoice, cents }) =>
    sendAsMember(owner, '/payments', buildCashPayment(invoice, cents)),
  settleAch: ({ owner, index }) =>
    changeGatewayPayment(owner, index, (account, { id }) => settlePayment(account, id)),
  returnAch: ({ owner, index }) =>
    changeGatewayPayment(owner, index, (account, { id }) => returnPayment(account, id)),
  refundAtGateway: ({ owner, index, cents }) =>
    changeGatewayPayment(owner, index, (account, payment) => {
      const refund = {
        id: randomUUID(),
        cents: Math.min(cents, getHeldCents(payment)),
        reason: '',
      };
      return refund.cents > 0 && refundPayment(account, payment.id, refund);
    }),
  async refundInApp({ owner, index, cents }) {
    const payments = await listPayments(owner);
    const payment = pickItem(
      payments.sort((first, second) => first.cents - second.cents),
      index,
    );
    if (payment) {
      const path = `/payments/${payment.id}/${payment.externalId ? 'gateway-refunds' : 'refunds'}`;
      const refund = { refundId: randomUUID(), cents: Math.min(cents, payment.cents) };
      await sendAsMember(owner, path, { ...refund, reason: 'Goodwill' });
    }
  },
  applyCredit: ({ owner, invoice, cents }) =>
    sendAsMember(owner, '/credit-payments', {
      id: randomUUID(),
      invoiceId: invoice.id,
      cents: Math.ceil(cents / 10),
    }),
  voidInvoice: ({ owner, invoice }) => sendAsMember(owner, `/invoices/${invoice.id}/void`, {}),
  /** Delivers any three events, so webhooks repeat, arrive out of order, or never arrive. */
  async deliverWebhooks({ owner, index, cents }) {
    const { events } = await sandbox.loadAccount(owner);
    for (const eventIndex of [events.length - 1, index, cents]) {
      await postWebhook(server, pickItem(events, eventIndex)).expect(204);
    }
  },
};

const stepArbitrary = fc.record({
  name: fc.oneof(
    { arbitrary: fc.constant('deliverWebhooks'), weight: 1 },
    { arbitrary: fc.constantFrom(...Object.keys(actions)), weight: 3 },
  ),
  index: fc.nat(50),
  cents: fc.oneof(fc.integer({ min: 1, max: 15_000 }), fc.constant(10_000)),
});

function getExpectedStatus({ voidedAt, paidCents, total }) {
  if (voidedAt) {
    return 'void';
  }
  if (paidCents === 0) {
    return 'sent';
  }
  return paidCents === total ? 'paid' : 'partial';
}

/** Recomputes the stored amounts from the payment records, without the domain's ledger. */
async function assertAmountsMatchPayments(owner) {
  const payments = await listPayments(owner);
  const invoices = (await loadRecord(owner, '/invoices')).items;
  const account = await server.database
    .selectFrom('customerAccounts')
    .select('creditCents')
    .where('companyId', '=', owner.companyId)
    .executeTakeFirst();
  const moneyPayments = payments.filter(({ method }) => method !== 'credit');

  for (const invoice of invoices) {
    const filterByInvoice = items => items.filter(({ invoiceId }) => invoiceId === invoice.id);
    const sumUpToTotal = items =>
      Math.min(invoice.voidedAt ? 0 : invoice.total, sum(filterByInvoice(items).map(getHeldCents)));
    const pendingPayments = filterByInvoice(payments).filter(({ status }) => status === 'pending');
    // The two bounds are equal unless credit was applied, which counts only while it is funded.
    expect(invoice.paidCents).toBeGreaterThanOrEqual(sumUpToTotal(moneyPayments));
    expect(invoice.paidCents).toBeLessThanOrEqual(sumUpToTotal(payments));
    expect(invoice.pendingCents).toBe(sum(pendingPayments.map(({ cents }) => cents)));
    expect(invoice.status).toBe(getExpectedStatus(invoice));
  }
  expect(sum(invoices.map(({ paidCents }) => paidCents)) + (account?.creditCents ?? 0)).toBe(
    sum(moneyPayments.map(getHeldCents)),
  );
}

async function assertPaymentsMatchGateway(owner) {
  const describePayment = (id, payment) => `${id} ${payment.status} ${getHeldCents(payment)}`;
  const recorded = (await listPayments(owner)).filter(({ externalId }) => externalId);
  const expected = (await sandbox.loadAccount(owner)).payments;

  expect(recorded.map(payment => describePayment(payment.externalId, payment)).sort()).toEqual(
    expected.map(payment => describePayment(payment.id, payment)).sort(),
  );
}

async function runSteps(steps) {
  const owner = await sandbox.connect(await createOwner(server));
  const customerId = (await createCustomer(owner)).id;
  const invoices = [
    await createIssuedInvoice(owner, { customerId, lines: buildLines(10_000) }),
    await createIssuedInvoice(owner, { customerId, lines: buildLines(24_999) }),
  ];
  for (const step of steps) {
    await actions[step.name]({ ...step, owner, invoice: pickItem(invoices, step.index) });
    await assertAmountsMatchPayments(owner);
  }
  await sandbox.reconcile(owner);
  await assertAmountsMatchPayments(owner);
  await assertPaymentsMatchGateway(owner);
}

test('paid amount, status and credit always equal the payment records', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 30, size: 'max' });

  await fc.assert(fc.asyncProperty(stepsArbitrary, runSteps), { seed: 6400, numRuns: 40 });
}, 240_000);
