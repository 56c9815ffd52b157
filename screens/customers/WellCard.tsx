import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Hairline } from '../../components/Card';
import { DetailText } from '../../components/DetailText';
import { MetricRow, MetricTile } from '../../components/MetricTile';
import type { Well } from '../../domain/customers/records';
import { formatNumber } from '../../domain/format';
import { WellDrawing } from './WellDrawing';

interface WellCardProps {
  well: Well;
  /** The setting depth of the installed pump, when it is known. */
  pumpSetFt: number | null;
}

export function WellCard({ well, pumpSetFt }: WellCardProps): ReactElement {
  const { t } = useTranslation();
  const { casingIn, yieldGpm, drilledYear } = well;
  return (
    <Card>
      <WellDrawing levels={{ ...well, pumpSetFt }} />
      <Hairline />
      <MetricRow>
        <MetricTile
          label={t('customers.fields.casingIn')}
          value={casingIn === null ? null : formatNumber(casingIn)}
          unit={t('common.units.inches')}
        />
        <MetricTile
          label={t('customers.fields.yieldGpm')}
          value={yieldGpm === null ? null : formatNumber(yieldGpm)}
          unit={t('common.units.gpm')}
        />
        <MetricTile
          label={t('customers.fields.drilled')}
          value={drilledYear === null ? null : String(drilledYear)}
        />
      </MetricRow>
      <DetailText label={t('customers.fields.notes')} value={well.notes} />
    </Card>
  );
}
