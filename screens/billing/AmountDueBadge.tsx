import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../components/StatusBadge';
import { calculateReceivables } from '../../domain/billing/summary';
import { formatCents } from '../../domain/format';
import { useToday } from '../../hooks/useToday';
import { useRecordsBy } from '../../store/records/hooks';

/** Renders nothing when the customer owes nothing, or the role receives no invoices. */
export function AmountDueBadge({ customerId }: { customerId: string }): ReactElement | null {
  const { t } = useTranslation();
  const invoices = useRecordsBy('invoice', 'customerId', customerId);
  const { owedCents, overdueCents } = calculateReceivables(invoices, useToday());
  if (owedCents === 0) {
    return null;
  }
  const amount = formatCents(owedCents).replace(/\.00$/, '');
  return (
    <StatusBadge
      tone={overdueCents > 0 ? 'error' : 'warning'}
      label={t('billing.customer.amountDue', { amount })}
    />
  );
}
