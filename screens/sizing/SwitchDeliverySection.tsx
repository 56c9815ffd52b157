import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { formatNumber } from '../../domain/format';
import type { SystemDesign } from '../../domain/pumps/design';
import { listSwitchDeliveries } from '../../domain/pumps/operatingPoint';
import type { PumpModel } from '../../domain/sizing';
import { formatDelivery } from './sizingText';

export function SwitchDeliverySection({
  model,
  design,
}: {
  model: PumpModel;
  design: SystemDesign;
}): ReactElement | null {
  const { t } = useTranslation();
  const deliveries = listSwitchDeliveries(model.curve, design);
  if (deliveries.length === 0) {
    return null;
  }
  return (
    <Section title={t('sizing.delivery.title')}>
      <RowGroup>
        {deliveries.map(({ setting, psi, point }) => (
          <ListRow
            key={setting}
            title={t(`sizing.delivery.${setting}`, { psi: formatNumber(psi) })}
            trailing={
              <AppText variant="amount" color={point.state === 'onCurve' ? 'text' : 'warning'}>
                {formatDelivery(point)}
              </AppText>
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
