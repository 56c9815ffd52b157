import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card, Hairline } from '../../components/Card';
import { FieldRow } from '../../components/forms/FieldFrame';
import { MetricTile } from '../../components/MetricTile';
import { formatNumber } from '../../domain/format';
import { layOutDrawdownChart } from '../../domain/wellTests/charts';
import {
  calculateFlowTestResults,
  roundSpecificCapacity,
} from '../../domain/wellTests/flowTestResults';
import type { FlowMeasurement, FlowTest } from '../../domain/wellTests/records';
import { LineChart } from './LineChart';

interface FlowTestResultProps {
  test: FlowTest;
  measurements: FlowMeasurement[];
}

function formatResult(value: number | null, decimalPlaces: number): string | null {
  return value === null ? null : formatNumber(value, decimalPlaces);
}

export function ResultsCard({ test, measurements }: FlowTestResultProps): ReactElement {
  const { t } = useTranslation();
  const results = calculateFlowTestResults(test, measurements);
  const feet = t('common.units.feet');
  return (
    <Card>
      <FieldRow>
        <MetricTile
          label={t('wellTests.results.averageFlow')}
          value={formatResult(results.averageFlowGpm, 1)}
          unit={t('common.units.gpm')}
        />
        <MetricTile
          label={t('wellTests.results.drawdown')}
          value={formatResult(results.drawdownFt, 2)}
          unit={feet}
        />
      </FieldRow>
      <Hairline />
      <FieldRow>
        <MetricTile
          label={t('wellTests.results.specificCapacity')}
          value={formatResult(roundSpecificCapacity(results.specificCapacity), 3)}
          unit={t('wellTests.units.specificCapacity')}
        />
        <MetricTile
          label={t('wellTests.results.recovery')}
          value={
            results.recovery &&
            t('wellTests.results.percent', { value: formatNumber(results.recovery.percent, 0) })
          }
          unit={t('wellTests.results.recoveryTime', {
            minutes: formatNumber(results.recovery?.elapsedMinutes ?? 0),
          })}
        />
      </FieldRow>
      <Hairline />
      <FieldRow>
        <MetricTile
          label={t('wellTests.quantities.staticLevelFt')}
          value={formatNumber(test.staticLevelFt)}
          unit={feet}
        />
        <MetricTile
          label={t('wellTests.results.gallonsPumped')}
          value={formatResult(results.gallonsPumped, 0)}
          unit={t('wellTests.units.gallons')}
        />
      </FieldRow>
      {results.drawdownFt === 0 && (
        <AppText variant="secondary">{t('wellTests.results.noDrawdown')}</AppText>
      )}
    </Card>
  );
}

/** Renders nothing until a level has been measured while pumping. */
export function DrawdownCard({ test, measurements }: FlowTestResultProps): ReactElement | null {
  const { t } = useTranslation();
  const { drawdownFt, pumpingMinutes, recovery } = calculateFlowTestResults(test, measurements);
  if (drawdownFt === null) {
    return null;
  }
  const sentences = [
    t('wellTests.results.chartDrawdown', {
      drawdown: formatNumber(drawdownFt, 2),
      minutes: formatNumber(pumpingMinutes, 1),
    }),
    recovery &&
      t('wellTests.results.chartRecovery', {
        percent: formatNumber(recovery.percent, 0),
        minutes: formatNumber(recovery.elapsedMinutes),
      }),
  ];
  return (
    <Card>
      <LineChart
        layOut={size => layOutDrawdownChart(test, measurements, size)}
        formatX={formatNumber}
        axisTitle={t('wellTests.results.chartAxis')}
        lineLabels={[
          t('wellTests.measurements.phases.pumping'),
          t('wellTests.measurements.phases.recovery'),
        ]}
        description={sentences.filter(Boolean).join(' ')}
      />
    </Card>
  );
}
