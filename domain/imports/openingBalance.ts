import { buildBlankDocument, priceDocument, type StepContext } from '../billing/documents';
import type { Invoice } from '../billing/records';
import { findBillingSettings } from '../billing/settingsRules';
import { addDays } from '../calendar';
import { findToday } from '../company/today';
import { putRecord, type RecordChange } from '../records';
import type { RuleSteps } from '../rule';

/** Adds what a customer owed before the import, as an issued invoice with no number and no tax. */
export function* addOpeningBalance(
  { id, customerId, cents }: { id: string; customerId: string; cents: number },
  context: StepContext,
): RuleSteps<RecordChange[]> {
  const issueDate = yield* findToday(context);
  const { defaultDueDays } = yield* findBillingSettings(context.companyId);
  const invoice: Invoice = yield* priceDocument(context.companyId, {
    ...buildBlankDocument(context.occurredAt),
    id,
    customerId,
    kind: 'openingBalance' as const,
    status: 'sent' as const,
    sentAt: context.occurredAt,
    lines: [{ desc: 'Opening balance', qty: 1, unit: '', unitCents: cents, taxable: false }],
    taxRate: 0,
    issueDate,
    dueDate: addDays(issueDate, defaultDueDays),
    siteId: null,
    quoteId: null,
    lastPaymentDate: null,
    voidedAt: null,
  });
  return [putRecord('invoice', invoice)];
}
