import { recordQuoteAcceptance } from '../../domain/billing/quoteRules';
import { getQuoteStatus } from '../../domain/billing/status';
import { buildLine, createBillingCompany, ruleContext } from '../../test/billing';

let company;
beforeEach(() => {
  company = createBillingCompany();
});

const handOver = (documentId, context = {}) =>
  company.apply('handOverDocument', { type: 'quote', documentId }, context);

describe('drafting', () => {
  test('the server numbers quotes from Q-0001', () => {
    const ids = [company.createQuote(100), company.createQuote(100)];

    expect(ids.map(id => company.get('quote', id).number)).toEqual(['Q-0001', 'Q-0002']);
  });

  test('a draft has no number on the phone', () => {
    const { customerId, siteId } = company;

    const id = company.create('createQuote', { customerId, siteId }, { isProvisional: true });

    expect(company.get('quote', id).number).toBeNull();
  });

  test('a deposit cannot exceed the total', () => {
    const id = company.createQuote(10_000);

    const error = company.getRefusal('updateQuote', { id, depositCents: 10_001 });

    expect(error.fieldErrors).toEqual([{ field: 'depositCents', code: 'deposit_above_total' }]);
  });

  test('the site must be the customer’s', () => {
    const customerId = company.create('createCustomer', { name: 'Tom Baker' });

    const error = company.getRefusal('createQuote', {
      id: 'q',
      customerId,
      siteId: company.siteId,
    });

    expect(error.fieldErrors).toEqual([{ field: 'siteId', code: 'invalid' }]);
  });

  test('a tax-exempt customer is not taxed', () => {
    company.apply('setTaxExemption', { id: company.customerId, isTaxExempt: true });

    const id = company.createQuote(0, { lines: [buildLine(10_000, { taxable: true })] });

    expect(company.get('quote', id)).toMatchObject({ taxRate: 0, total: 10_000 });
  });

  test('a sent quote keeps its rate when the company’s rate changes', () => {
    const id = company.createQuote(100);
    handOver(id);
    company.apply('updateQuoteDefaults', { taxRate: 10 });

    company.apply('updateQuote', { id, lines: [buildLine(10_000, { taxable: true })] });

    expect(company.get('quote', id).total).toBe(10_800);
  });
});

describe('expiry', () => {
  let id;
  beforeEach(() => {
    id = company.createQuote(10_000);
    handOver(id);
  });

  test('a quote expires after its last valid day', () => {
    const quote = company.get('quote', id);

    const statuses = ['2027-02-10', '2027-02-11'].map(today => getQuoteStatus(quote, today));

    expect(statuses).toEqual(['sent', 'expired']);
  });

  test('it can be accepted until that day ends in the company’s time zone', () => {
    expect(
      company.getRefusal('acceptQuote', { id }, { occurredAt: '2027-02-11T05:59:00Z' }),
    ).toBeNull();
  });

  test('it cannot be accepted afterwards', () => {
    const error = company.getRefusal('acceptQuote', { id }, { occurredAt: '2027-02-11T06:00:00Z' });

    expect(error.code).toBe('quote_expired');
  });

  test('sending it again does not extend it', () => {
    company.markPaymentsReady();
    const input = { type: 'quote', documentId: id, method: 'text', recipient: '512-555-0142' };

    company.create('sendDocument', input, { occurredAt: '2027-01-20T15:00:00Z' });

    expect(company.get('quote', id).validUntil).toBe('2027-02-10');
  });
});

describe('answering', () => {
  test('accepting twice creates one requested job with the quote’s lines', () => {
    const id = company.createQuote(0, {
      title: 'New pump',
      lines: [buildLine(100), buildLine(200)],
    });

    company.apply('acceptQuote', { id });
    company.apply('acceptQuote', { id });

    expect(company.list('job')).toMatchObject([{ title: 'New pump', status: 'requested' }]);
    expect(company.list('jobLine').map(line => line.unitCents)).toEqual([100, 200]);
  });

  test('a customer’s acceptance keeps the typed name', () => {
    const id = company.createQuote(100);

    company.saveChanges(company.runSteps(recordQuoteAcceptance(id, 'Dana W', ruleContext)).changes);

    expect(company.get('quote', id)).toMatchObject({
      status: 'accepted',
      acceptedByName: 'Dana W',
    });
  });

  test.each([
    ['declineQuote', 'acceptQuote'],
    ['acceptQuote', 'declineQuote'],
    ['acceptQuote', 'updateQuote'],
  ])('after %s, %s is refused', (first, second) => {
    const id = company.createQuote(100);
    company.apply(first, { id });

    expect(company.getRefusal(second, { id }).code).toBe('quote_answered');
  });
});

describe('converting', () => {
  test('a second conversion returns the existing invoice', () => {
    const id = company.createQuote(10_000);
    company.apply('convertQuote', { id, invoiceId: 'first' });

    const changes = company.apply('convertQuote', { id, invoiceId: 'second' });

    expect(changes).toMatchObject([{ type: 'invoice', id: 'first' }]);
  });

  test('the invoice includes what was added to the job', () => {
    const id = company.createQuote(10_000);
    company.apply('acceptQuote', { id });
    company.create('addJobLine', { jobId: id, ...buildLine(2_500) });

    company.apply('convertQuote', { id, invoiceId: 'invoice' });

    expect(company.get('invoice', 'invoice').total).toBe(12_500);
  });

  test('the invoice keeps the quoted tax rate', () => {
    const id = company.createQuote(0, { lines: [buildLine(10_000, { taxable: true })] });
    company.apply('updateQuoteDefaults', { taxRate: 10 });

    company.apply('convertQuote', { id, invoiceId: 'invoice' });

    expect(company.get('invoice', 'invoice').total).toBe(10_800);
  });
});

describe('deposits', () => {
  let id;
  beforeEach(() => {
    id = company.createQuote(640_000, { depositCents: 320_000 });
    company.apply('acceptQuote', { id });
  });

  test('a deposit moves to the invoice exactly once', () => {
    company.recordCheck(id, 320_000, { type: 'quote' });

    company.apply('convertQuote', { id, invoiceId: 'first' });
    company.apply('convertQuote', { id, invoiceId: 'second' });

    expect(company.list('invoice')).toMatchObject([{ id: 'first', paidCents: 320_000 }]);
    expect(company.list('payment')).toMatchObject([{ quoteId: id, invoiceId: 'first' }]);
  });

  test('a deposit also moves to an invoice made from the job', () => {
    company.recordCheck(id, 320_000, { type: 'quote' });

    const invoiceId = company.create('createInvoice', {
      customerId: company.customerId,
      jobId: id,
    });

    expect(company.get('invoice', invoiceId).paidCents).toBe(320_000);
  });

  test('a deposit that arrives after the conversion reaches the invoice', () => {
    company.apply('convertQuote', { id, invoiceId: 'invoice' });

    company.reportGatewayPayment(id, 320_000, 'succeeded', { type: 'quote' });

    expect(company.get('invoice', 'invoice').paidCents).toBe(320_000);
  });
});
