import { putRecord, type RecordChange } from '../records';
import { findRecords, requireRecord, type Rule, type RuleContext, type RuleSteps } from '../rule';
import { assertValid, checkNumber, type Violation } from '../validation';
import { findCustomerAccount } from './account';
import type { BillingPreferences, BillingSettings, DocumentType, NextNumbers } from './records';

const defaultBillingSettings: Omit<BillingSettings, 'id'> = {
  paymentStatus: 'not_connected',
  nextQuoteNumber: 1,
  nextInvoiceNumber: 1,
  defaultDueDays: 30,
  hasOverdueReminders: false,
  formerTaxRates: [],
};

export function* findBillingSettings(companyId: string): RuleSteps<BillingSettings> {
  const [settings] = yield* findRecords('billingSettings', 'id', companyId);
  return settings ?? { ...defaultBillingSettings, id: companyId };
}

/** Returns the change that adds `taxRate` to `formerTaxRates`. */
export function* recordFormerTaxRate(companyId: string, taxRate: number): RuleSteps<RecordChange> {
  const settings = yield* findBillingSettings(companyId);
  const formerTaxRates = [...new Set([...settings.formerTaxRates, taxRate])];
  return putRecord('billingSettings', { ...settings, formerTaxRates });
}

const numberSeries = {
  quote: { prefix: 'Q', counter: 'nextQuoteNumber' },
  invoice: { prefix: 'INV', counter: 'nextInvoiceNumber' },
} as const;

/** Takes the next number of `type`. The company's write lock keeps two requests from sharing one. */
export function* allocateNumber(
  type: DocumentType,
  { companyId, isProvisional }: RuleContext,
): RuleSteps<{ number: string | null; changes: RecordChange[] }> {
  if (isProvisional) {
    return { number: null, changes: [] };
  }
  const { prefix, counter } = numberSeries[type];
  const settings = yield* findBillingSettings(companyId);
  return {
    number: `${prefix}-${String(settings[counter]).padStart(4, '0')}`,
    changes: [putRecord('billingSettings', { ...settings, [counter]: settings[counter] + 1 })],
  };
}

const updateBillingPreferences: Rule<Partial<BillingPreferences>> = {
  permission: 'prices.edit',
  *apply(patch, { companyId }) {
    const settings = { ...(yield* findBillingSettings(companyId)), ...patch };
    assertValid({
      defaultDueDays: checkNumber(settings.defaultDueDays, { min: 0, max: 365, decimalPlaces: 0 }),
    });
    return [putRecord('billingSettings', settings)];
  },
};

function checkNextNumber(nextNumber: number | undefined, min: number): Violation | null {
  return checkNumber(nextNumber ?? null, { min, max: 99_999_999, decimalPlaces: 0 });
}

const raiseNextNumbers: Rule<Partial<NextNumbers>> = {
  permission: 'company.edit',
  *apply(patch, { companyId }) {
    const settings = yield* findBillingSettings(companyId);
    assertValid({
      nextQuoteNumber: checkNextNumber(patch.nextQuoteNumber, settings.nextQuoteNumber),
      nextInvoiceNumber: checkNextNumber(patch.nextInvoiceNumber, settings.nextInvoiceNumber),
    });
    return [putRecord('billingSettings', { ...settings, ...patch })];
  },
};

const setTaxExemption: Rule<{ id: string; isTaxExempt: boolean }> = {
  permission: 'prices.edit',
  *apply({ id, isTaxExempt }) {
    yield* requireRecord('customer', id);
    return [putRecord('customerAccount', { ...(yield* findCustomerAccount(id)), isTaxExempt })];
  },
};

export const settingsRules = { updateBillingPreferences, raiseNextNumbers, setTaxExemption };
