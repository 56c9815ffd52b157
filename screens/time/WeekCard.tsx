import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { MetricRow, MetricTile } from '../../components/MetricTile';
import { formatCents } from '../../domain/format';
import type { PayrollTotals } from '../../domain/time/payroll';
import { usePermission } from '../../store/session/hooks';
import { formatDuration } from './timeText';
import type { WeekSelection } from './useWorkWeek';
import { WeekBar } from './WeekBar';

interface WeekCardProps {
  selection: WeekSelection;
  totals: PayrollTotals;
  children?: ReactNode;
}

export function WeekCard({ selection, totals, children }: WeekCardProps): ReactElement {
  const { t } = useTranslation();
  const canReadRates = usePermission('prices.read');
  const unit = t('time.hourUnit');
  return (
    <Card>
      <WeekBar {...selection} />
      <MetricRow>
        <MetricTile
          label={t('time.regular')}
          value={formatDuration(totals.regularMinutes)}
          unit={unit}
        />
        <MetricTile
          label={t('time.overtime')}
          value={formatDuration(totals.overtimeMinutes)}
          unit={unit}
        />
        {canReadRates && (
          <MetricTile label={t('time.pieceBonus')} value={formatCents(totals.bonusCents)} />
        )}
      </MetricRow>
      {children}
    </Card>
  );
}
