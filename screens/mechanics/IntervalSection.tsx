import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { EmptySectionText } from '../../components/EmptySectionText';
import { ListRow } from '../../components/ListRow';
import { MenuSheet } from '../../components/MenuSheet';
import { Section } from '../../components/Section';
import { StatusBadge } from '../../components/StatusBadge';
import type { Truck } from '../../domain/mechanics/records';
import type { ServiceStatus } from '../../domain/mechanics/serviceStatus';
import { useToggle } from '../../hooks/useToggle';
import { useAppNavigation } from '../../navigation/routes';
import { layout } from '../../styles/layout';
import { ProgressBar } from './ProgressBar';
import { formatPeriods, formatRemaining } from './shopText';
import { useShopAccess } from './useShopAccess';
import { useServiceStatuses } from './useTrucks';

const toneByState = { ok: 'success', due: 'warning', overdue: 'error' } as const;

function IntervalRow({ status }: { status: ServiceStatus }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { canEdit } = useShopAccess();
  const menu = useToggle();
  const { interval, state } = status;
  const params = { truckId: interval.truckId, intervalId: interval.id };
  return (
    <>
      <ListRow
        title={interval.name}
        subtitle={formatPeriods(interval)}
        onPress={canEdit ? menu.open : undefined}
      >
        <ProgressBar fraction={status.elapsedFraction} color={toneByState[state]} />
        <View style={layout.spreadRow}>
          <AppText variant="label" style={layout.shrink}>
            {formatRemaining(status)}
          </AppText>
          <StatusBadge tone={toneByState[state]} label={t(`mechanics.intervals.states.${state}`)} />
        </View>
      </ListRow>
      <MenuSheet
        title={interval.name}
        items={[
          {
            title: t('mechanics.intervals.log'),
            icon: 'construct-outline',
            onPress: () => navigation.navigate('MaintenanceEditor', params),
          },
          {
            title: t('mechanics.intervals.edit'),
            icon: 'create-outline',
            onPress: () => navigation.navigate('ServiceIntervalEditor', params),
          },
        ]}
        isOpen={menu.isOpen}
        onClose={menu.close}
      />
    </>
  );
}

export function IntervalSection({ truck }: { truck: Truck }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { canEdit } = useShopAccess();
  const statuses = useServiceStatuses(truck);
  return (
    <Section
      title={t('mechanics.intervals.title')}
      note={canEdit ? t('mechanics.intervals.add') : undefined}
      onNotePress={() => navigation.navigate('ServiceIntervalEditor', { truckId: truck.id })}
    >
      {statuses.length === 0 ? (
        <EmptySectionText text={t('mechanics.intervals.empty')} />
      ) : (
        <RowGroup>
          {statuses.map(status => (
            <IntervalRow key={status.interval.id} status={status} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
