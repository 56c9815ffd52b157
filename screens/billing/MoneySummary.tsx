import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { MetricRow, MetricTile } from '../../components/MetricTile';
import { calculateMonthlyIncome, calculateReceivables } from '../../domain/billing/summary';
import { getMonthStart, type CalendarDate } from '../../domain/calendar';
import { useToday } from '../../hooks/useToday';
import { useRecords } from '../../store/records/hooks';
import { useCompany, usePermission } from '../../store/session/hooks';
import { formatDateAs } from '../../utils/format';
import { formatDollars } from './billingText';
import { IncomeChart } from './IncomeChart';

export function MoneySummary(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { timeZone } = useCompany();
  const canReadPayments = usePermission('payments.manage');
  // These totals need whole tables, so each is computed only when its table changes.
  const invoices = useRecords('invoice');
  const payments = useRecords('payment');
  const { owedCents, overdueCents } = useMemo(
    () => calculateReceivables(invoices, today),
    [invoices, today],
  );
  const months = useMemo(
    () => calculateMonthlyIncome(payments, today, timeZone),
    [payments, today, timeZone],
  );
  const [chosenMonth, setChosenMonth] = useState<CalendarDate>();
  const selectedMonth = chosenMonth ?? getMonthStart(today);
  const paidCents = months.find(month => month.monthStart === selectedMonth)?.cents ?? 0;

  return (
    <Card>
      <MetricRow>
        <MetricTile label={t('billing.money.owed')} value={formatDollars(owedCents)} />
        <MetricTile
          label={t('billing.statuses.overdue')}
          value={formatDollars(overdueCents)}
          color={overdueCents > 0 ? 'error' : undefined}
        />
        {canReadPayments && (
          <MetricTile
            label={t('billing.money.paidIn', { month: formatDateAs(selectedMonth, 'shortMonth') })}
            value={formatDollars(paidCents)}
          />
        )}
      </MetricRow>
      {months.some(month => month.cents !== 0) && (
        <IncomeChart months={months} selectedMonth={selectedMonth} onSelect={setChosenMonth} />
      )}
    </Card>
  );
}
