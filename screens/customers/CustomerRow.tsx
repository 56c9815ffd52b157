import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { InitialsTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RecordSyncBadge } from '../../components/RecordSyncBadge';
import type { DirectoryEntry } from '../../store/customers/directory';
import { spacing } from '../../styles/tokens';
import { AmountDueBadge } from '../billing/AmountDueBadge';
import { CheckupDueBadge } from '../homeowners/CheckupDueBadge';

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
  return (
    <ListRow
      title={customer.name}
      subtitle={address || customer.phone}
      leading={<InitialsTile name={customer.name} />}
      trailing={
        <View style={styles.badges}>
          <AmountDueBadge customerId={customer.id} />
          <CheckupDueBadge customerId={customer.id} />
          <RecordSyncBadge type="customer" id={customer.id} />
        </View>
      }
      onPress={() => onPress(customer.id)}
    >
      <View style={styles.wells}>
        <Icon name="water-outline" size={13} color="link" />
        <AppText variant="secondary">
          {wellCount > 0
            ? t('customers.wellCount', { count: wellCount, formattedCount: wellCount })
            : t('customers.list.noWells')}
        </AppText>
      </View>
    </ListRow>
  );
});

const styles = StyleSheet.create({
  badges: { alignItems: 'flex-end', gap: spacing.tiny },
  wells: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
});
