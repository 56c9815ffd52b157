import { DomainError } from '../../domain/errors';
import { createBillingCompany } from '../../test/billing';

const seeds = Array.from({ length: 50 }, (_, index) => index + 1);
const stepCount = 60;

/** A Park–Miller generator of integers from 1 to `max`. */
function createRandom(seed) {
  let state = seed * 7919;
  return max => {
    state = (state * 48_271) % 2_147_483_647;
    return (state % max) + 1;
  };
}

function listOperations(company, random) {
  const pick = items => items[random(items.length || 1) - 1];
  const pickId = type => pick(company.list(type))?.id ?? 'missing';
  const reason = 'Test';
  return [
    () => company.issueInvoice(random(10_000)),
    () => company.recordCheck(pickId('invoice'), random(10_000)),
    () => company.create('applyCredit', { invoiceId: pickId('invoice'), cents: random(2_000) }),
    () => company.apply('reversePayment', { id: pickId('payment'), reason }),
    () => company.apply('voidInvoice', { id: pickId('invoice') }),
    () => {
      const refund = { refundId: `refund-${random(1e6)}`, cents: random(3_000), reason };
      company.apply('refundPayment', { id: pickId('payment'), ...refund });
    },
    () => {
      const id = `gateway-${random(4)}`;
      const status = pick(['pending', 'succeeded', 'failed']);
      company.reportGatewayPayment(pickId('invoice'), 4_000, status, { id, externalId: id });
    },
  ];
}

const sumBy = (items, getValue) => items.reduce((sum, item) => sum + getValue(item), 0);

function sumHeldCents(payments) {
  return sumBy(
    payments.filter(({ status, method }) => status === 'succeeded' && method !== 'credit'),
    ({ cents, refunds }) => cents - sumBy(refunds, refund => refund.cents),
  );
}

function expectBalancedAccount(company) {
  const [invoices, payments] = [company.list('invoice'), company.list('payment')];
  const creditCents = company.getCreditCents();
  expect(creditCents).toBeGreaterThanOrEqual(0);
  expect(sumBy(invoices, invoice => invoice.paidCents) + creditCents).toBe(sumHeldCents(payments));
  for (const { id, status, total, paidCents } of invoices.filter(invoice => !invoice.voidedAt)) {
    const ownCents = sumHeldCents(payments.filter(payment => payment.invoiceId === id));
    const unpaidStatus = paidCents > 0 ? 'partial' : 'sent';
    expect(paidCents).toBeGreaterThanOrEqual(Math.min(ownCents, total));
    expect(status).toBe(paidCents === total ? 'paid' : unpaidStatus);
  }
}

test.each(seeds)('paid amounts and credit always add up to the payments, seed %i', seed => {
  const company = createBillingCompany();
  const random = createRandom(seed);
  const operations = listOperations(company, random);

  for (let step = 0; step < stepCount; step += 1) {
    try {
      operations[random(operations.length) - 1]();
    } catch (error) {
      if (!(error instanceof DomainError)) {
        throw error;
      }
    }
    expectBalancedAccount(company);
  }
});
