import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { MetricRow, MetricTile } from '../../components/MetricTile';
import { formatNumber, formatTenths } from '../../domain/format';
import type { SystemDesign } from '../../domain/pumps/design';
import { calculateVelocityFps } from '../../domain/pumps/operatingPoint';
import type { ChosenModel } from '../../domain/pumps/records';

interface PumpPerformanceProps {
  design: SystemDesign;
  chosenModel: ChosenModel;
  tdhFt: number;
}

/** A pump's figures at the duty pressure. Needs no curve. */
export function PumpPerformance({
  design,
  chosenModel,
  tdhFt,
}: PumpPerformanceProps): ReactElement {
  const { t } = useTranslation();
  const { headFt, deliveredGpm } = chosenModel;
  const flowGpm = deliveredGpm === null ? null : Number(deliveredGpm.toFixed(1));
  return (
    <Card>
      <MetricRow>
        <MetricTile
          label={t('sizing.pump.delivers')}
          value={flowGpm === null ? null : formatTenths(flowGpm)}
          unit={t('common.units.gpm')}
        />
        <MetricTile
          label={t('sizing.pump.surplus')}
          value={`+${formatNumber(headFt - tdhFt, 0)}`}
          unit={t('common.units.feet')}
        />
        <MetricTile
          label={t('sizing.pump.velocity')}
          value={
            flowGpm === null
              ? null
              : formatTenths(calculateVelocityFps(flowGpm, design.inputs.pipeIdIn))
          }
          unit={t('sizing.units.feetPerSecond')}
        />
      </MetricRow>
    </Card>
  );
}
