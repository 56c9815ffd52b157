import { shallowEqual } from 'react-redux';
import { findCustomerAccount } from '../../domain/billing/account';
import { findNextInvoiceId, findTaxRate, type TaxBasis } from '../../domain/billing/documents';
import type {
  BillingDocument,
  BillingSettings,
  CustomerAccount,
  Delivery,
  Payment,
} from '../../domain/billing/records';
import { findBillingSettings } from '../../domain/billing/settingsRules';
import { isQuote } from '../../domain/billing/status';
import type { RuleSteps } from '../../domain/rule';
import { sortNewestFirst } from '../../utils/sorting';
import { useAppSelector } from '../hooks';
import { useRecordsBy } from '../records/hooks';
import { runRuleSteps } from '../records/queries';
import { useActor } from '../session/hooks';

/** Runs a lookup of the domain on the store, so that a screen shows what the rule will use. */
export function useRuleLookup<Result>(buildSteps: () => RuleSteps<Result>): Result {
  return useAppSelector(state => runRuleSteps(state.replica.tables, buildSteps()), shallowEqual);
}

export function useBillingSettings(): BillingSettings {
  const { companyId } = useActor();
  return useRuleLookup(() => findBillingSettings(companyId));
}

export function useCustomerAccount(customerId: string): CustomerAccount {
  return useRuleLookup(() => findCustomerAccount(customerId));
}

export function useTaxRate(basis: TaxBasis): number {
  const { companyId } = useActor();
  return useRuleLookup(() => findTaxRate(companyId, basis));
}

export function useNextInvoiceId(jobId: string): string {
  return useRuleLookup(() => findNextInvoiceId(jobId));
}

function getReferenceField(document: BillingDocument): 'quoteId' | 'invoiceId' {
  return isQuote(document) ? 'quoteId' : 'invoiceId';
}

/** Newest first. Always empty for a technician. */
export function useDocumentPayments(document: BillingDocument): Payment[] {
  const payments = useRecordsBy('payment', getReferenceField(document), document.id);
  return sortNewestFirst(payments, payment => payment.createdAt);
}

/** Newest first. */
export function useDocumentDeliveries(document: BillingDocument): Delivery[] {
  const deliveries = useRecordsBy('delivery', getReferenceField(document), document.id);
  return sortNewestFirst(deliveries, delivery => delivery.createdAt);
}
