import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DetailText } from '../../components/DetailText';
import { MetricRow, MetricTile } from '../../components/MetricTile';
import { formatNumber, joinDetails } from '../../domain/format';
import { getFittingsLengthFt } from '../../domain/pumps/design';
import { fittingTypes } from '../../domain/pumps/fittings';
import { findPipeOption } from '../../domain/pumps/pipeOptions';
import type { SizingRun } from '../../domain/pumps/records';
import { formatPipeDetail, formatPipeName } from './sizingText';

/** The inputs that the head's breakdown does not already show. */
export function SizingInputsCard({ run }: { run: SizingRun }): ReactElement {
  const { t } = useTranslation();
  const { inputs, options } = run;
  const fittingTexts = fittingTypes
    .filter(type => options.fittingCounts[type])
    .map(type =>
      t('sizing.fittings.count', {
        name: t(`sizing.fittings.${type}`),
        quantity: options.fittingCounts[type],
      }),
    );
  return (
    <Card>
      <MetricRow>
        <MetricTile
          label={t('sizing.fields.flowGpm')}
          value={formatNumber(inputs.flowGpm)}
          unit={t('common.units.gpm')}
        />
        <MetricTile
          label={t('sizing.fields.psi')}
          value={formatNumber(inputs.psi)}
          unit={t('common.units.psi')}
        />
        <MetricTile
          label={t('sizing.fields.pipeLenFt')}
          value={formatNumber(inputs.pipeLenFt)}
          unit={t('common.units.feet')}
        />
      </MetricRow>
      <DetailText
        label={t('sizing.fields.pipe')}
        value={joinDetails(
          formatPipeName(findPipeOption(run.pipeOptionId)),
          formatPipeDetail(inputs),
        )}
      />
      {fittingTexts.length > 0 && (
        <DetailText
          label={t('sizing.fittings.title')}
          value={joinDetails(
            ...fittingTexts,
            t('sizing.fittings.length', { length: formatNumber(getFittingsLengthFt(run)) }),
          )}
        />
      )}
    </Card>
  );
}
