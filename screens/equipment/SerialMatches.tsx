import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { RowList } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { StatusBadge } from '../../components/StatusBadge';
import type { Equipment } from '../../domain/equipment/records';
import { joinDetails } from '../../domain/format';
import { useAppNavigation } from '../../navigation/routes';
import { useWellWithParents } from '../customers/useCustomerRecords';
import { formatSerial, formatType, iconsByType } from './equipmentText';

function SerialRow({ item }: { item: Equipment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { well, site, customer } = useWellWithParents(item.wellId);
  return (
    <ListRow
      title={customer?.name ?? ''}
      subtitle={joinDetails(well?.name, site?.address)}
      leading={<IconTile icon={iconsByType[item.type]} />}
      trailing={item.status === 'pulled' && <StatusBadge label={t('equipment.well.pulled')} />}
      onPress={() => navigation.navigate('WellDetail', { wellId: item.wellId })}
    >
      <AppText variant="label" color="link">
        {joinDetails(formatType(item.type), formatSerial(item))}
      </AppText>
    </ListRow>
  );
}

/** The results of a customer search that matched a serial. Each opens its well. */
export function SerialMatches({ items }: { items: Equipment[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('equipment.search.title')}>
      <RowList>
        {items.map(item => (
          <SerialRow key={item.id} item={item} />
        ))}
      </RowList>
    </Section>
  );
}
