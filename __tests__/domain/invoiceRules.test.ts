import { isOverdue } from '../../domain/billing/status';
import { calculateMonthlyIncome, calculateReceivables } from '../../domain/billing/summary';
import { buildLine, createBillingCompany } from '../../test/billing';

let company;
beforeEach(() => {
  company = createBillingCompany();
});

const getInvoice = id => company.get('invoice', id);

describe('numbers', () => {
  test('a void invoice keeps its number, which is not used again', () => {
    const voidedId = company.issueInvoice(100);
    company.apply('voidInvoice', { id: voidedId });

    const nextId = company.issueInvoice(100);

    expect([getInvoice(voidedId).number, getInvoice(nextId).number]).toEqual([
      'INV-0001',
      'INV-0002',
    ]);
  });

  test('the owner can raise the next number', () => {
    company.apply('raiseNextNumbers', { nextInvoiceNumber: 12_500 });

    expect(getInvoice(company.issueInvoice(100)).number).toBe('INV-12500');
  });

  test('the next number cannot be lowered', () => {
    company.issueInvoice(100);

    const error = company.getRefusal('raiseNextNumbers', { nextInvoiceNumber: 1 });

    expect(error.fieldErrors).toEqual([
      { field: 'nextInvoiceNumber', code: 'below_minimum', limit: 2 },
    ]);
  });
});

describe('status', () => {
  test('a $0 invoice is paid', () => {
    expect(getInvoice(company.issueInvoice(0)).status).toBe('paid');
  });

  test('an invoice due January 15 is overdue from January 16', () => {
    const invoice = getInvoice(company.issueInvoice(100, { dueDate: '2027-01-15' }));

    expect(['2027-01-15', '2027-01-16'].map(today => isOverdue(invoice, today))).toEqual([
      false,
      true,
    ]);
  });

  test('the due date defaults to the company’s due days', () => {
    company.apply('updateBillingPreferences', { defaultDueDays: 10 });

    expect(getInvoice(company.issueInvoice(100)).dueDate).toBe('2027-01-21');
  });

  test('the due date cannot be before the issue date', () => {
    const id = company.issueInvoice(100);

    const error = company.getRefusal('updateInvoice', { id, dueDate: '2027-01-10' });

    expect(error.fieldErrors).toEqual([{ field: 'dueDate', code: 'due_before_issue' }]);
  });

  test('a sent invoice with no payment can be edited', () => {
    const id = company.issueInvoice(100);

    company.apply('updateInvoice', { id, lines: [buildLine(200)] });

    expect(getInvoice(id)).toMatchObject({ status: 'sent', total: 200 });
  });

  test.each(['updateInvoice', 'voidInvoice'])('a payment blocks %s', type => {
    const id = company.issueInvoice(100);
    company.recordCheck(id, 50);

    expect(company.getRefusal(type, { id }).code).toBe('invoice_has_payments');
  });
});

describe('an invoice from a job', () => {
  let jobId;
  let invoiceId;
  beforeEach(() => {
    jobId = company.create('createJob', { siteId: company.siteId, title: 'No water' });
    company.create('addJobLine', { jobId, ...buildLine(12_500) });
    company.apply('completeJob', { id: jobId });
    invoiceId = company.create('createInvoice', { customerId: company.customerId, jobId });
  });

  test('takes the job’s lines and marks it invoiced', () => {
    expect([getInvoice(invoiceId).total, company.get('job', jobId).status]).toEqual([
      12_500,
      'invoiced',
    ]);
  });

  test('is the job’s only one', () => {
    const input = { id: 'second', customerId: company.customerId, jobId };

    expect(company.getRefusal('createInvoice', input).code).toBe('job_already_invoiced');
  });

  test('returns the job to done when voided', () => {
    company.apply('voidInvoice', { id: invoiceId });

    expect(company.get('job', jobId).status).toBe('done');
  });
});

describe('sending', () => {
  const buildSend = (documentId, recipient = 'dana@example.com') => ({
    id: 'delivery',
    type: 'invoice',
    documentId,
    method: 'email',
    recipient,
  });
  const createDraft = (lines = [buildLine(100)]) =>
    company.create('createInvoice', { customerId: company.customerId, lines });

  test('is blocked until payments are ready', () => {
    const error = company.getRefusal('sendDocument', buildSend(createDraft()));

    expect(error.message).toBe('Connect payments to accept card or ACH');
  });

  test('queues a delivery and ends the draft', () => {
    company.markPaymentsReady();
    const id = createDraft();

    company.apply('sendDocument', buildSend(id));

    expect([getInvoice(id).status, company.get('delivery', 'delivery').status]).toEqual([
      'sent',
      'queued',
    ]);
  });

  test('needs a valid address', () => {
    company.markPaymentsReady();

    const error = company.getRefusal('sendDocument', buildSend(createDraft(), 'dana'));

    expect(error.fieldErrors).toEqual([{ field: 'recipient', code: 'invalid_email' }]);
  });

  test('needs at least one line', () => {
    company.markPaymentsReady();

    expect(company.getRefusal('sendDocument', buildSend(createDraft([]))).code).toBe(
      'document_empty',
    );
  });
});

describe('summaries', () => {
  test('drafts and void invoices are not owed', () => {
    company.create('createInvoice', { customerId: company.customerId, lines: [buildLine(1)] });
    company.apply('voidInvoice', { id: company.issueInvoice(20) });
    company.issueInvoice(300);
    company.issueInvoice(4_000, { dueDate: '2027-01-15' });

    const receivables = calculateReceivables(company.list('invoice'), '2027-01-16');

    expect(receivables).toEqual({ owedCents: 4_300, overdueCents: 4_000 });
  });

  test('a refund lowers the income of the month in which it is made', () => {
    const id = company.recordCheck(company.issueInvoice(5_000), 5_000, { date: '2026-12-31' });
    company.apply('refundPayment', { id, refundId: 'refund', cents: 1_000, reason: 'Goodwill' });

    const months = calculateMonthlyIncome(company.list('payment'), '2027-01-11', 'America/Chicago');

    expect(months.map(month => month.cents)).toEqual([0, 0, 0, 0, 5_000, -1_000]);
  });
});

test("an invoice converted from a quote starts with the quote's terms", () => {
  const id = company.createQuote(100, { terms: 'One year on parts and labor.' });

  company.apply('convertQuote', { id, invoiceId: 'invoice' });

  expect(getInvoice('invoice').terms).toBe('One year on parts and labor.');
});
