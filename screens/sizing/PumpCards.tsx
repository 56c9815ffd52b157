import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { MetricRow, MetricTile } from '../../components/MetricTile';
import { Notice } from '../../components/Notice';
import { classifyFlow, findBestFlowGpm } from '../../domain/pumps/bestFlow';
import type { CurvePoint } from '../../domain/sizing';
import type { CatalogModel } from '../../store/catalog/slice';
import { formatNumber } from '../../utils/format';
import { CurveChart } from './CurveChart';

interface PumpCardsProps {
  /** `undefined` when the brand is locked, which leaves only the saved figures. */
  model: CatalogModel | undefined;
  headFt: number;
  duty: CurvePoint;
}

/** A pump's curve and its figures at the duty point. */
export function PumpCards({ model, headFt, duty }: PumpCardsProps): ReactElement {
  const { t } = useTranslation();
  const feet = t('common.units.feet');
  const flowFit = model ? classifyFlow(model, duty.gpm) : 'near';
  const bestFlow = model ? formatNumber(findBestFlowGpm(model), 0) : null;
  return (
    <>
      {model && (
        <Card>
          <CurveChart model={model} duty={duty} />
          <AppText variant="secondary">{t('sizing.pump.source', { source: model.source })}</AppText>
        </Card>
      )}
      <Card>
        <MetricRow>
          <MetricTile label={t('sizing.pump.head')} value={formatNumber(headFt, 0)} unit={feet} />
          <MetricTile
            label={t('sizing.pump.surplus')}
            value={`+${formatNumber(headFt - duty.headFt, 0)}`}
            unit={feet}
          />
          <MetricTile
            label={t('sizing.pump.bestFlow')}
            value={bestFlow}
            unit={t('common.units.gpm')}
          />
        </MetricRow>
      </Card>
      {flowFit !== 'near' && (
        <Notice tone="warning" text={t(`sizing.matches.${flowFit}`, { flow: bestFlow })} />
      )}
    </>
  );
}
