import { DomainError } from '../errors';
import { validateLine } from '../lines';
import { calculateTotals } from '../money';
import { findRecords, requireRecord, type RuleContext, type RuleSteps } from '../rule';
import { assertValid, checkNumber, checkText, maxLengths, type Violation } from '../validation';
import { findCustomerAccount } from './account';
import type { DocumentBase, DocumentContent, Invoice } from './records';
import { findBillingSettings } from './settingsRules';

/** The context of a step that needs no member, such as one run by a webhook or a hosted page. */
export type StepContext = Pick<RuleContext, 'companyId' | 'occurredAt'>;

const maxLineCount = 200;
const maxAmountCents = 10_000_000_000;

/** Reports its bounds in dollars, the unit in which an amount is typed. */
export function checkAmountCents(cents: number, maxCents = maxAmountCents): Violation | null {
  return checkNumber(cents / 100, { above: 0, max: maxCents / 100, decimalPlaces: 2 });
}

/** The values that every new document starts with. */
export function buildBlankDocument(
  occurredAt: string,
): Omit<DocumentBase, 'id' | 'customerId' | 'taxRate' | 'subtotal' | 'tax' | 'total'> {
  return {
    number: null,
    jobId: null,
    lines: [],
    notes: '',
    terms: '',
    paidCents: 0,
    pendingCents: 0,
    paymentIds: [],
    createdAt: occurredAt,
    sentAt: null,
    handedOverAt: null,
  };
}

export interface TaxBasis {
  customerId: string;
  /** The quote that an invoice comes from. */
  quoteId?: string | null;
  sentAt?: string | null;
  taxRate?: number;
}

function* isCompanyTaxRate(companyId: string, taxRate: number): RuleSteps<boolean> {
  const company = yield* requireRecord('company', companyId);
  const { formerTaxRates } = yield* findBillingSettings(companyId);
  return [company.taxRate, ...formerTaxRates].includes(taxRate);
}

/**
 * A sent document keeps its rate. A draft takes `shownTaxRate` if the company has ever had that
 * rate, so that a change made offline keeps the total that the customer saw. Otherwise it takes
 * none for an exempt customer, its quote's rate, or the company's.
 */
export function* findTaxRate(
  companyId: string,
  basis: TaxBasis,
  shownTaxRate?: number,
): RuleSteps<number> {
  if (basis.sentAt && basis.taxRate !== undefined) {
    return basis.taxRate;
  }
  if (shownTaxRate !== undefined && (yield* isCompanyTaxRate(companyId, shownTaxRate))) {
    return shownTaxRate;
  }
  if ((yield* findCustomerAccount(basis.customerId)).isTaxExempt) {
    return 0;
  }
  const [quote] = basis.quoteId ? yield* findRecords('quote', 'id', basis.quoteId) : [];
  return (quote ?? (yield* requireRecord('company', companyId))).taxRate;
}

/** Validates the content of `document`, and returns it with its tax rate and totals. */
export function* priceDocument<Item extends DocumentContent & TaxBasis>(
  companyId: string,
  document: Item,
  shownTaxRate?: number,
): RuleSteps<Item & Pick<DocumentBase, 'taxRate' | 'subtotal' | 'tax' | 'total'>> {
  const { lines, notes, terms, sentAt } = document;
  assertValid({
    lines: lines.length > maxLineCount ? { code: 'too_many_lines', limit: maxLineCount } : null,
    notes: checkText(notes, { maxLength: maxLengths.notes }),
    terms: checkText(terms, { maxLength: maxLengths.notes }),
  });
  if (sentAt) {
    assertHasLines(document);
  }
  lines.forEach(line => validateLine(line));
  const taxRate = yield* findTaxRate(companyId, document, shownTaxRate);
  const totals = calculateTotals(lines, taxRate);
  const isTooLarge = Math.abs(totals.subtotal) + totals.tax > maxAmountCents;
  assertValid({ lines: isTooLarge ? { code: 'total_too_large' } : null });
  return { ...document, taxRate, ...totals };
}

export function assertHasLines({ lines }: DocumentContent): void {
  if (lines.length === 0) {
    throw new DomainError('document_empty');
  }
}

export function* requireCustomerSite(customerId: string, siteId: string): RuleSteps<void> {
  const site = yield* requireRecord('site', siteId);
  assertValid({ siteId: site.customerId === customerId ? null : { code: 'invalid' } });
}

/** A job has at most one invoice that is not void. */
export function* findJobInvoice(jobId: string): RuleSteps<Invoice | undefined> {
  return (yield* findRecords('invoice', 'jobId', jobId)).find(({ status }) => status !== 'void');
}

/** The ID of child number `index` of a record, which every phone and the server compute alike. */
export function deriveChildId(parentId: string, index: number): string {
  return index.toString(16).padStart(4, '0') + parentId.slice(4);
}

/** Two phones that invoice one job offline choose this same ID, so their payments meet on it. */
export function* findNextInvoiceId(jobId: string): RuleSteps<string> {
  return deriveChildId(jobId, (yield* findRecords('invoice', 'jobId', jobId)).length);
}
