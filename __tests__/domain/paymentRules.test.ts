import { getPayableCents } from '../../domain/billing/status';
import { deleteRecord } from '../../domain/records';
import { createBillingCompany } from '../../test/billing';

let company;
let invoiceId;
beforeEach(() => {
  company = createBillingCompany();
  invoiceId = company.issueInvoice(185_000);
});

const getInvoice = (id = invoiceId) => company.get('invoice', id);
const buildCheck = (fields = {}) => ({
  id: 'payment',
  type: 'invoice',
  documentId: invoiceId,
  method: 'check',
  cents: 100_000,
  ...fields,
});

describe('cash and checks', () => {
  test.each([
    [100_000, 'partial'],
    [185_000, 'paid'],
  ])('%i cents make the invoice %s', (cents, expectedStatus) => {
    company.recordCheck(invoiceId, cents);

    expect(getInvoice()).toMatchObject({ paidCents: cents, status: expectedStatus });
  });

  test('a repeated request records one payment', () => {
    company.apply('recordPayment', buildCheck());

    const error = company.getRefusal('recordPayment', buildCheck());

    expect([error.code, getInvoice().paidCents]).toEqual(['already_exists', 100_000]);
  });

  test('a repeated check number asks first', () => {
    company.recordCheck(invoiceId, 100, { checkNumber: '1042' });

    const error = company.getRefusal('recordPayment', buildCheck({ checkNumber: '01042' }));

    expect(error.code).toBe('duplicate_check_number');
  });

  test('a repeated check number is recorded once it is confirmed', () => {
    company.recordCheck(invoiceId, 100, { checkNumber: '1042' });

    company.apply('recordPayment', buildCheck({ checkNumber: '1042', allowsRepeatedCheck: true }));

    expect(company.list('payment')).toHaveLength(2);
  });

  test.each([
    [{ cents: 0 }, 'cents'],
    [{ date: '2027-01-12' }, 'date'],
  ])('%j is refused', (fields, expectedField) => {
    const error = company.getRefusal('recordPayment', buildCheck(fields));

    expect(error.fieldErrors).toMatchObject([{ field: expectedField }]);
  });

  test('a void invoice takes no payment', () => {
    company.apply('voidInvoice', { id: invoiceId });

    expect(company.getRefusal('recordPayment', buildCheck()).code).toBe('invoice_void');
  });

  test('a reversed check reopens the balance', () => {
    const id = company.recordCheck(invoiceId, 185_000);

    company.apply('reversePayment', { id, reason: 'Bounced' });

    expect(getInvoice()).toMatchObject({ paidCents: 0, status: 'sent' });
  });

  test('a reversal needs a reason', () => {
    const id = company.recordCheck(invoiceId, 185_000);

    const error = company.getRefusal('reversePayment', { id, reason: '' });

    expect(error.fieldErrors).toEqual([{ field: 'reason', code: 'required' }]);
  });

  test('a refund reopens the balance', () => {
    const id = company.recordCheck(invoiceId, 185_000);

    company.apply('refundPayment', { id, refundId: 'refund', cents: 5_000, reason: 'Goodwill' });

    expect(getInvoice()).toMatchObject({ paidCents: 180_000, status: 'partial' });
  });

  test('refunds cannot exceed the payment', () => {
    const id = company.recordCheck(invoiceId, 1_000);
    company.apply('refundPayment', { id, refundId: 'first', cents: 600, reason: 'Goodwill' });

    const input = { id, refundId: 'second', cents: 401, reason: 'Goodwill' };

    expect(company.getRefusal('refundPayment', input).fieldErrors).toEqual([
      { field: 'cents', code: 'above_maximum', limit: 4 },
    ]);
  });
});

describe('customer credit', () => {
  let checkId;
  beforeEach(() => {
    checkId = company.recordCheck(invoiceId, 200_000);
  });

  test('a $2,000 check on $1,850 leaves $150', () => {
    expect([getInvoice().paidCents, company.getCreditCents()]).toEqual([185_000, 15_000]);
  });

  test('pays another invoice', () => {
    const otherId = company.issueInvoice(10_000);

    company.create('applyCredit', { invoiceId: otherId, cents: 10_000 });

    expect([getInvoice(otherId).status, company.getCreditCents()]).toEqual(['paid', 5_000]);
  });

  test('cannot be overdrawn', () => {
    const input = { id: 'credit', invoiceId: company.issueInvoice(50_000), cents: 15_001 };

    expect(company.getRefusal('applyCredit', input).fieldErrors).toMatchObject([{ limit: 150 }]);
  });

  test('is refunded before the invoice reopens', () => {
    company.apply('refundPayment', {
      id: checkId,
      refundId: 'r',
      cents: 15_000,
      reason: 'Overpaid',
    });

    expect([getInvoice().status, company.getCreditCents()]).toEqual(['paid', 0]);
  });

  test('reopens the invoice that it paid when its check bounces', () => {
    const otherId = company.issueInvoice(10_000);
    company.create('applyCredit', { invoiceId: otherId, cents: 10_000 });

    company.apply('reversePayment', { id: checkId, reason: 'Bounced' });

    expect([getInvoice(otherId).paidCents, company.getCreditCents()]).toEqual([0, 0]);
  });
});

describe('gateway payments', () => {
  test('pending ACH is not paid, and reduces the payable amount', () => {
    company.reportGatewayPayment(invoiceId, 100_000, 'pending');

    expect([getInvoice().paidCents, getPayableCents(getInvoice())]).toEqual([0, 85_000]);
  });

  test('pending ACH blocks a void', () => {
    company.reportGatewayPayment(invoiceId, 100_000, 'pending');

    expect(company.getRefusal('voidInvoice', { id: invoiceId }).code).toBe('payment_processing');
  });

  test.each([
    [['succeeded', 'pending', 'succeeded'], 'succeeded', 185_000],
    [['pending', 'succeeded', 'failed'], 'failed', 0],
    [['failed', 'succeeded', 'pending'], 'failed', 0],
  ])('the reports %j end in one %s payment', (statuses, expectedStatus, expectedCents) => {
    statuses.forEach(status => company.reportGatewayPayment(invoiceId, 185_000, status));

    expect(company.list('payment')).toMatchObject([{ status: expectedStatus }]);
    expect(getInvoice().paidCents).toBe(expectedCents);
  });

  test('a refund that is reported twice counts once', () => {
    const refunds = [{ id: 're_1', cents: 5_000, reason: '', occurredAt: '2027-01-11T15:00:00Z' }];

    company.reportGatewayPayment(invoiceId, 185_000, 'succeeded', { refunds });
    company.reportGatewayPayment(invoiceId, 185_000, 'succeeded', { refunds });

    expect(getInvoice().paidCents).toBe(180_000);
  });

  test('money that arrives for a void invoice becomes credit', () => {
    company.apply('voidInvoice', { id: invoiceId });

    company.reportGatewayPayment(invoiceId, 185_000, 'succeeded');

    expect([getInvoice().status, company.getCreditCents()]).toEqual(['void', 185_000]);
  });
});

describe('on a technician’s phone, which has no payment records', () => {
  const phoneContext = { role: 'tech', isProvisional: true };
  beforeEach(() => {
    company.apply('recordPayment', buildCheck());
    company.saveChanges([deleteRecord('payment', 'payment')]);
  });

  test('a payment adds to the amount already paid', () => {
    company.apply('recordPayment', buildCheck({ id: 'second', cents: 85_000 }), phoneContext);

    expect(getInvoice()).toMatchObject({ paidCents: 185_000, status: 'paid' });
  });

  test('a payment that is replayed on its confirmed result is not counted again', () => {
    expect(company.getRefusal('recordPayment', buildCheck(), phoneContext).code).toBe(
      'already_exists',
    );
  });
});
