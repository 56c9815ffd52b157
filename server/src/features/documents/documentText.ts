import type { BillingDocument, Payment } from '@domain/billing/records';
import { isOpeningBalance, isQuote } from '@domain/billing/status';
import type { Customer } from '@domain/customers/records';

const methodNames: Record<Payment['method'], string> = {
  card: 'Card',
  ach: 'Bank transfer',
  cash: 'Cash',
  check: 'Check',
  credit: 'Account credit',
};

export function formatPaymentMethod({ method, label, checkNumber }: Payment): string {
  return label || (checkNumber ? `Check #${checkNumber}` : methodNames[method]);
}

/** Such as "Invoice INV-0042". */
export function formatDocumentName(document: BillingDocument): string {
  if (isOpeningBalance(document)) {
    return 'Opening balance';
  }
  return `${isQuote(document) ? 'Quote' : 'Invoice'} ${document.number}`;
}

/** The name of the document's PDF, without its extension. An opening balance has no number. */
export function formatFileBaseName({ number }: BillingDocument): string {
  return number ?? 'Opening-balance';
}

export function formatContact({ name, phone, email }: Customer): string {
  return [name, phone, email].filter(Boolean).join('\n');
}
