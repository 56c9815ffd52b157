import { findToday } from '../company/today';
import { DomainError } from '../errors';
import { buildNewJob } from '../jobs/jobDetailRules';
import type { Job, JobLine } from '../jobs/records';
import { putRecord, type RecordChange } from '../records';
import { requireRecord, requireUnusedId, type Patch, type Rule, type RuleSteps } from '../rule';
import { assertValid, checkText, maxLengths, type Violation } from '../validation';
import {
  assertHasLines,
  buildBlankDocument,
  checkAmountCents,
  deriveChildId,
  priceDocument,
  requireCustomerSite,
  type StepContext,
} from './documents';
import type { Quote, QuoteFields, ShownTaxRate } from './records';
import { allocateNumber } from './settingsRules';
import { getQuoteStatus, isQuoteOpen } from './status';

function checkDeposit({ depositCents, total }: Quote): Violation | null {
  if (depositCents > total) {
    return { code: 'deposit_above_total' };
  }
  return depositCents === 0 ? null : checkAmountCents(depositCents);
}

function* validateQuote(quote: Quote): RuleSteps<void> {
  assertValid({
    customerId: quote.customerId ? null : { code: 'required' },
    siteId: quote.siteId ? null : { code: 'required' },
    title: checkText(quote.title, { maxLength: maxLengths.name }),
    depositCents: checkDeposit(quote),
  });
  yield* requireCustomerSite(quote.customerId, quote.siteId);
  if (quote.wellId !== null) {
    const well = yield* requireRecord('well', quote.wellId);
    assertValid({ wellId: well.siteId === quote.siteId ? null : { code: 'invalid' } });
  }
}

export function* assertQuoteOpen(quote: Quote, context: StepContext): RuleSteps<void> {
  const today = yield* findToday(context);
  if (!isQuoteOpen(quote, today)) {
    const isExpired = getQuoteStatus(quote, today) === 'expired';
    throw new DomainError(isExpired ? 'quote_expired' : 'quote_answered');
  }
}

type NewQuoteInput = Pick<Quote, 'id' | 'customerId' | 'siteId'> & Partial<QuoteFields>;

const createQuote: Rule<NewQuoteInput & ShownTaxRate> = {
  permission: 'documents.edit',
  *apply({ shownTaxRate, ...input }, context) {
    const company = yield* requireRecord('company', context.companyId);
    const { number, changes } = yield* allocateNumber('quote', context);
    const draft = {
      ...buildBlankDocument(context.occurredAt),
      title: '',
      wellId: null,
      depositCents: 0,
      terms: company.quoteTerms,
      ...input,
      number,
      status: 'draft' as const,
      validUntil: null,
      answeredAt: null,
      acceptedByName: null,
    };
    const quote: Quote = yield* priceDocument(company.id, draft, shownTaxRate);
    yield* validateQuote(quote);
    yield* requireUnusedId('quote', quote.id);
    return [putRecord('quote', quote), ...changes];
  },
};

const updateQuote: Rule<Patch<QuoteFields> & ShownTaxRate> = {
  permission: 'documents.edit',
  *apply({ shownTaxRate, ...patch }, context) {
    const current = yield* requireRecord('quote', patch.id);
    yield* assertQuoteOpen(current, context);
    const quote = yield* priceDocument(context.companyId, { ...current, ...patch }, shownTaxRate);
    yield* validateQuote(quote);
    return [putRecord('quote', quote)];
  },
};

export interface Acceptance {
  job: Job;
  changes: RecordChange[];
}

/**
 * Accepts a quote and creates its job, or changes nothing when it is already accepted.
 * The job takes the quote's ID, so phones that accept it offline all work on the same job.
 * `acceptedByName` is what the customer typed, or `null` for staff.
 */
export function* recordQuoteAcceptance(
  quoteId: string,
  acceptedByName: string | null,
  context: StepContext,
): RuleSteps<Acceptance> {
  const quote = yield* requireRecord('quote', quoteId);
  if (quote.jobId !== null) {
    return { job: yield* requireRecord('job', quote.jobId), changes: [putRecord('quote', quote)] };
  }
  yield* assertQuoteOpen(quote, context);
  assertHasLines(quote);
  if (acceptedByName !== null) {
    assertValid({
      acceptedByName: checkText(acceptedByName, { required: true, maxLength: maxLengths.name }),
    });
  }
  const { id, siteId, wellId, notes, lines } = quote;
  const title = (quote.title || (lines[0]?.desc ?? '')).slice(0, maxLengths.name);
  const job = yield* buildNewJob(
    { id, siteId, wellId, title, description: notes },
    context.occurredAt,
  );
  const jobLines = lines.map((line, index): JobLine => ({
    ...line,
    id: deriveChildId(id, index),
    jobId: id,
    order: index,
  }));
  for (const jobLine of jobLines) {
    yield* requireUnusedId('jobLine', jobLine.id);
  }
  const answer = { jobId: job.id, answeredAt: context.occurredAt, acceptedByName };
  return {
    job,
    changes: [
      putRecord('job', job),
      ...jobLines.map(jobLine => putRecord('jobLine', jobLine)),
      putRecord('quote', { ...quote, ...answer, status: 'accepted' }),
    ],
  };
}

export function* recordQuoteDecline(
  quoteId: string,
  context: StepContext,
): RuleSteps<RecordChange[]> {
  const quote = yield* requireRecord('quote', quoteId);
  if (quote.status === 'declined') {
    return [putRecord('quote', quote)];
  }
  yield* assertQuoteOpen(quote, context);
  return [putRecord('quote', { ...quote, status: 'declined', answeredAt: context.occurredAt })];
}

const acceptQuote: Rule<{ id: string }> = {
  permission: 'documents.edit',
  *apply({ id }, context) {
    return (yield* recordQuoteAcceptance(id, null, context)).changes;
  },
};

const declineQuote: Rule<{ id: string }> = {
  permission: 'documents.edit',
  apply: ({ id }, context) => recordQuoteDecline(id, context),
};

export const quoteRules = { createQuote, updateQuote, acceptQuote, declineQuote };
