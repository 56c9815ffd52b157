import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RecordSyncBadge } from '../../components/RecordSyncBadge';
import { StatusBadge } from '../../components/StatusBadge';
import { joinDetails } from '../../domain/format';
import type { Truck } from '../../domain/mechanics/records';
import { useAppNavigation } from '../../navigation/routes';
import { useRecord } from '../../store/records/hooks';
import { spacing } from '../../styles/tokens';
import { formatMeters, formatTruckName } from './shopText';
import { useOpenProblems, useServiceStatuses, useTools } from './useTrucks';

function TruckBadges({ truck }: { truck: Truck }): ReactElement {
  const { t } = useTranslation();
  const statuses = useServiceStatuses(truck);
  const badges = [
    {
      name: 'overdue',
      tone: 'error',
      count: statuses.filter(({ state }) => state === 'overdue').length,
    },
    { name: 'due', tone: 'warning', count: statuses.filter(({ state }) => state === 'due').length },
    { name: 'problems', tone: 'error', count: useOpenProblems(truck.id).length },
    {
      name: 'missingTools',
      tone: 'warning',
      count: useTools(truck.id).filter(({ status }) => status === 'missing').length,
    },
  ] as const;
  const shownBadges = badges.filter(({ count }) => count > 0);
  return (
    <View style={styles.badges}>
      {shownBadges.map(({ name, tone, count }) => (
        <StatusBadge
          key={name}
          tone={tone}
          label={t(`mechanics.trucks.badges.${name}`, { count })}
        />
      ))}
      {shownBadges.length === 0 && (
        <StatusBadge tone="success" label={t('mechanics.trucks.ready')} />
      )}
      <RecordSyncBadge type="truck" id={truck.id} />
    </View>
  );
}

export function TruckRow({ truck }: { truck: Truck }): ReactElement {
  const navigation = useAppNavigation();
  const crew = useRecord('crew', truck.crewId);
  return (
    <ListRow
      title={joinDetails(formatTruckName(truck), truck.description)}
      subtitle={joinDetails(formatMeters(truck), crew?.name)}
      leading={<IconTile icon="car-outline" tone={truck.archived ? 'neutral' : 'primary'} />}
      onPress={() => navigation.navigate('TruckDetail', { truckId: truck.id })}
    >
      {!truck.archived && <TruckBadges truck={truck} />}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tiny, marginTop: spacing.tiny },
});
