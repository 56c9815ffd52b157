import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { Card, Hairline } from '../../components/Card';
import { DetailText } from '../../components/DetailText';
import { MetricRow, MetricTile } from '../../components/MetricTile';
import type { Well } from '../../domain/customers/records';
import { formatNumber } from '../../domain/format';
import { useAppNavigation } from '../../navigation/routes';
import { usePermission } from '../../store/session/hooks';
import { WellDrawing } from './WellDrawing';

interface WellCardProps {
  well: Well;
  /** The setting depth of the installed pump, when it is known. */
  pumpSetFt: number | null;
}

export function WellCard({ well, pumpSetFt }: WellCardProps): ReactElement {
  const { t } = useTranslation();
  const { casingIn, yieldGpm, drilledYear } = well;
  const navigation = useAppNavigation();
  const canEdit = usePermission('customers.edit');
  return (
    <Card>
      <WellDrawing levels={{ ...well, pumpSetFt }} />
      {canEdit && well.depthFt === null && (
        <ActionButton
          title={t('customers.drawing.addDepth')}
          icon="create-outline"
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('WellEditor', { wellId: well.id })}
        />
      )}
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
