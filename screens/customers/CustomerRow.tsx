import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { InitialsTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RecordSyncBadge } from '../../components/RecordSyncBadge';
import type { CalendarDate } from '../../domain/calendar';
import { findNearestVisit, type NearestVisit } from '../../domain/customers/nearestVisit';
import { joinDetails } from '../../domain/format';
import { useToday } from '../../hooks/useToday';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { i18n } from '../../i18n';
import type { DirectoryEntry } from '../../store/customers/directory';
import { useRecordsBy } from '../../store/records/hooks';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { formatDate, formatDateAs } from '../../utils/format';
import { AmountDueBadge } from '../billing/AmountDueBadge';
import { CheckupDueBadge } from '../homeowners/CheckupDueBadge';

function formatVisit({ date, isUpcoming }: NearestVisit, today: CalendarDate): string {
  if (!isUpcoming) {
    return i18n.t('customers.list.lastVisit', { date: formatDateAs(date, 'shortMonthYear') });
  }
  return date === today
    ? i18n.t('customers.list.jobToday')
    : i18n.t('customers.list.nextJob', { date: formatDate(date, today) });
}

interface CustomerRowProps {
  entry: DirectoryEntry;
  onPress(customerId: string): void;
}

export const CustomerRow = memo(function CustomerRow({
  entry,
  onPress,
}: CustomerRowProps): ReactElement {
  const { t } = useTranslation();
  const { customer, address, wellCount } = entry;
  const { isNarrow, isLargeText } = useWindowLayout();
  const today = useToday();
  const visit = findNearestVisit(useRecordsBy('job', 'customerId', customer.id), today);
  const wellText =
    wellCount > 0
      ? t('customers.wellCount', { count: wellCount, formattedCount: wellCount })
      : t('customers.list.noWells');
  const badges = (
    <View style={isNarrow ? styles.badgesUnderText : styles.badges}>
      <AmountDueBadge customerId={customer.id} />
      <CheckupDueBadge customerId={customer.id} />
      <RecordSyncBadge type="customer" id={customer.id} />
    </View>
  );
  return (
    <ListRow
      title={customer.name}
      subtitle={address || customer.phone}
      leading={!isLargeText && <InitialsTile name={customer.name} />}
      trailing={!isNarrow && badges}
      onPress={() => onPress(customer.id)}
    >
      <View style={styles.wells}>
        <Icon name="water-outline" size={13} color="link" />
        <AppText variant="secondary" style={layout.shrink}>
          {joinDetails(wellText, visit && formatVisit(visit, today))}
        </AppText>
      </View>
      {isNarrow && badges}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  badges: { alignItems: 'flex-end', gap: spacing.tiny },
  badgesUnderText: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tiny, marginTop: 2 },
  wells: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
});
