import { addDays } from '../calendar';
import { findToday } from '../company/today';
import { DomainError } from '../errors';
import type { Job } from '../jobs/records';
import { canTransitionJob, transitionJob } from '../jobs/status';
import type { LineFields } from '../lines';
import { putRecord, type RecordChange } from '../records';
import {
  findRecords,
  requireRecord,
  requireUnusedId,
  type Patch,
  type Rule,
  type RuleContext,
  type RuleSteps,
} from '../rule';
import { assertValid } from '../validation';
import { saveInvoice } from './account';
import {
  buildBlankDocument,
  findJobInvoice,
  priceDocument,
  requireCustomerSite,
} from './documents';
import { recordQuoteAcceptance } from './quoteRules';
import type { Invoice, InvoiceFields, Quote, ShownTaxRate } from './records';
import { allocateNumber, findBillingSettings } from './settingsRules';
import { isInvoiceEditable, isOpeningBalance } from './status';

type NewInvoiceInput = Pick<Invoice, 'id' | 'customerId'> & Partial<InvoiceFields> & ShownTaxRate;

export function* listJobLines(jobId: string): RuleSteps<LineFields[]> {
  return [...(yield* findRecords('jobLine', 'jobId', jobId))]
    .sort((first, second) => first.order - second.order)
    .map(({ desc, qty, unit, unitCents, taxable }) => ({ desc, qty, unit, unitCents, taxable }));
}

function* validateInvoice(invoice: Invoice): RuleSteps<void> {
  assertValid({
    customerId: invoice.customerId ? null : { code: 'required' },
    dueDate: invoice.dueDate < invoice.issueDate ? { code: 'due_before_issue' } : null,
  });
  yield* requireRecord('customer', invoice.customerId);
  if (invoice.siteId !== null) {
    yield* requireCustomerSite(invoice.customerId, invoice.siteId);
  }
}

function listJobTransition(job: Job | undefined, event: 'invoice' | 'voidInvoice'): RecordChange[] {
  return job && canTransitionJob(job, event) ? [putRecord('job', transitionJob(job, event))] : [];
}

/** Creates an invoice, marks its finished job as invoiced, and moves its quote's deposits to it. */
function* addInvoice(
  { shownTaxRate, ...input }: NewInvoiceInput,
  { job, quote }: { job?: Job; quote?: Quote },
  context: RuleContext,
): RuleSteps<RecordChange[]> {
  const { defaultDueDays } = yield* findBillingSettings(context.companyId);
  const issueDate = input.issueDate ?? (yield* findToday(context));
  const { number, changes } = yield* allocateNumber('invoice', context);
  const draft = {
    ...buildBlankDocument(context.occurredAt),
    siteId: job?.siteId ?? null,
    issueDate,
    dueDate: addDays(issueDate, defaultDueDays),
    terms: quote?.terms ?? '',
    ...input,
    number,
    jobId: job?.id ?? null,
    quoteId: quote?.id ?? null,
    kind: 'sale' as const,
    status: 'draft' as const,
    paidCents: quote?.paidCents ?? 0,
    pendingCents: quote?.pendingCents ?? 0,
    paymentIds: quote?.paymentIds ?? [],
    lastPaymentDate: null,
    voidedAt: null,
  };
  const invoice: Invoice = yield* priceDocument(context.companyId, draft, shownTaxRate);
  yield* validateInvoice(invoice);
  yield* requireUnusedId('invoice', invoice.id);
  const deposits = quote ? yield* findRecords('payment', 'quoteId', quote.id) : [];
  const movedDeposits = deposits
    .filter(deposit => deposit.invoiceId === null)
    .map(deposit => ({ ...deposit, invoiceId: invoice.id }));
  return [
    ...(yield* saveInvoice(invoice, context, movedDeposits)),
    ...listJobTransition(job, 'invoice'),
    ...changes,
  ];
}

const createInvoice: Rule<NewInvoiceInput & { jobId?: string | null }> = {
  permission: 'documents.edit',
  *apply({ jobId, ...input }, context) {
    if (!jobId) {
      return yield* addInvoice(input, {}, context);
    }
    const job = yield* requireRecord('job', jobId);
    assertValid({ jobId: job.customerId === input.customerId ? null : { code: 'invalid' } });
    if (yield* findJobInvoice(jobId)) {
      throw new DomainError('job_already_invoiced');
    }
    const [quote] = yield* findRecords('quote', 'jobId', jobId);
    const lines = input.lines ?? (yield* listJobLines(jobId));
    return yield* addInvoice({ ...input, lines }, { job, quote }, context);
  },
};

/** Accepts the quote if it is still open. Once it has a job, the job's current lines are billed. */
const convertQuote: Rule<{ id: string; invoiceId: string }> = {
  permission: 'documents.edit',
  *apply({ id, invoiceId }, context) {
    const quote = yield* requireRecord('quote', id);
    const { job, changes } = yield* recordQuoteAcceptance(id, null, context);
    const existingInvoice = yield* findJobInvoice(job.id);
    if (existingInvoice) {
      return [putRecord('invoice', existingInvoice)];
    }
    const lines = quote.jobId === null ? quote.lines : yield* listJobLines(job.id);
    const input = { id: invoiceId, customerId: quote.customerId, lines, notes: quote.notes };
    return [...changes, ...(yield* addInvoice(input, { job, quote }, context))];
  },
};

export function assertNotVoid(invoice: Invoice): void {
  if (invoice.status === 'void') {
    throw new DomainError('invoice_void');
  }
}

const updateInvoice: Rule<Patch<InvoiceFields> & ShownTaxRate> = {
  permission: 'documents.edit',
  *apply({ shownTaxRate, ...patch }, context) {
    const current = yield* requireRecord('invoice', patch.id);
    assertNotVoid(current);
    if (isOpeningBalance(current)) {
      throw new DomainError('opening_balance_not_editable');
    }
    if (!isInvoiceEditable(current)) {
      throw new DomainError('invoice_has_payments');
    }
    const invoice = yield* priceDocument(context.companyId, { ...current, ...patch }, shownTaxRate);
    yield* validateInvoice(invoice);
    return yield* saveInvoice(invoice, context);
  },
};

const voidInvoice: Rule<{ id: string }> = {
  permission: 'payments.manage',
  *apply({ id }, context) {
    const invoice = yield* requireRecord('invoice', id);
    assertNotVoid(invoice);
    if (invoice.pendingCents > 0) {
      throw new DomainError('payment_processing');
    }
    if (invoice.paidCents > 0) {
      throw new DomainError('invoice_has_payments');
    }
    const job = invoice.jobId === null ? undefined : yield* requireRecord('job', invoice.jobId);
    const voidedInvoice = { ...invoice, voidedAt: context.occurredAt };
    return [
      ...(yield* saveInvoice(voidedInvoice, context)),
      ...listJobTransition(job, 'voidInvoice'),
    ];
  },
};

export const invoiceRules = { createInvoice, convertQuote, updateInvoice, voidInvoice };
