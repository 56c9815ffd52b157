import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { MetricRow, MetricTile } from '../../components/MetricTile';
import { TwoPane } from '../../components/TwoPane';
import { getMonthStart, type CalendarDate } from '../../domain/calendar';
import { useToday } from '../../hooks/useToday';
import { selectMonthlyIncome, selectReceivables } from '../../store/billing/summary';
import { useAppSelector } from '../../store/hooks';
import { usePermission } from '../../store/session/hooks';
import { formatDateAs } from '../../utils/format';
import { formatDollars } from './billingText';
import { IncomeChart } from './IncomeChart';

export function MoneySummary(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const canReadPayments = usePermission('payments.manage');
  const { owedCents, overdueCents } = useAppSelector(state => selectReceivables(state, today));
  const months = useAppSelector(state => selectMonthlyIncome(state, today));
  const [chosenMonth, setChosenMonth] = useState<CalendarDate>();
  const selectedMonth = chosenMonth ?? getMonthStart(today);
  const paidCents = months.find(month => month.monthStart === selectedMonth)?.cents ?? 0;

  const metrics = (
    <MetricRow>
      <MetricTile label={t('billing.money.owed')} value={formatDollars(owedCents)} />
      <MetricTile
        label={t('billing.money.overdue')}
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
  );
  const chart = (
    <IncomeChart months={months} selectedMonth={selectedMonth} onSelect={setChosenMonth} />
  );
  const hasIncome = months.some(month => month.cents !== 0);
  return <Card>{hasIncome ? <TwoPane first={metrics} second={chart} /> : metrics}</Card>;
}
