import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RecordSyncBadge } from '../../components/RecordSyncBadge';
import type { CalendarDate } from '../../domain/calendar';
import type { Equipment } from '../../domain/equipment/records';
import { joinDetails } from '../../domain/format';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation } from '../../navigation/routes';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { formatDate } from '../../utils/format';
import { formatItemIdentity, formatItemTitle, iconsByType } from './equipmentText';
import { WarrantyBadge } from './WarrantyBadge';

export function EquipmentRow({ item }: { item: Equipment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const { id, type, status, installedAt, pulledAt, failureReason } = item;
  const formatDay = (date: CalendarDate): string =>
    date === today ? t('equipment.today') : formatDate(date, today);
  return (
    <ListRow
      title={formatItemTitle(item)}
      subtitle={formatItemIdentity(item)}
      leading={
        <IconTile icon={iconsByType[type]} tone={status === 'installed' ? 'primary' : 'neutral'} />
      }
      onPress={() => navigation.navigate('EquipmentDetail', { equipmentId: id })}
    >
      <View style={styles.status}>
        <AppText variant="secondary" style={layout.shrink}>
          {joinDetails(
            installedAt && t('equipment.installedOn', { date: formatDay(installedAt) }),
            pulledAt && t('equipment.pulledOn', { date: formatDay(pulledAt) }),
            failureReason && t(`equipment.failureReasons.${failureReason}`),
          ) || t('equipment.installDateUnknown')}
        </AppText>
        <WarrantyBadge item={item} />
        <RecordSyncBadge type="equipment" id={id} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  status: { ...layout.wrappingRow, rowGap: spacing.tiny },
});
