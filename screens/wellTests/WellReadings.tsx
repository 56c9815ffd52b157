import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { IconAction } from '../../components/IconAction';
import { ListPlaceholder } from '../../components/ListPlaceholder';
import { ListRow } from '../../components/ListRow';
import { RecordSyncBadge } from '../../components/RecordSyncBadge';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { TwoPane } from '../../components/TwoPane';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { joinDetails } from '../../domain/format';
import { sortReadingsNewestFirst } from '../../domain/wellTests/readings';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useRecordsBy } from '../../store/records/hooks';
import { usePermission } from '../../store/session/hooks';
import { useWellWithParents } from '../customers/useCustomerRecords';
import { ReadingTrends } from './ReadingTrends';
import { formatReading } from './wellTestText';

export function WellReadings({ route }: ScreenProps<'WellReadings'>): ReactElement {
  const { wellId } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDay } = useDateFormat();
  const canEdit = usePermission('customers.edit');
  const { well, customer } = useWellWithParents(wellId);
  const readings = sortReadingsNewestFirst(useRecordsBy('wellReading', 'wellId', wellId));
  const handleAdd = (): void => navigation.navigate('WellReadingEditor', { wellId });

  if (!well) {
    return <UnavailableScreen title={t('wellTests.readings.title')} reason="missing" />;
  }
  return (
    <ScreenLayout
      title={t('wellTests.readings.title')}
      subtitle={joinDetails(well.name, customer?.name)}
      actions={
        canEdit && <IconAction icon="add" label={t('wellTests.readings.add')} onPress={handleAdd} />
      }
      body="refresh"
    >
      {readings.length === 0 ? (
        <ListPlaceholder
          icon="analytics-outline"
          title={t('wellTests.readings.emptyTitle')}
          message={t('wellTests.readings.emptyMessage')}
        >
          {canEdit && (
            <ActionButton title={t('wellTests.readings.add')} icon="add" onPress={handleAdd} />
          )}
        </ListPlaceholder>
      ) : (
        <TwoPane
          first={<ReadingTrends readings={readings} />}
          second={
            <Section title={t('wellTests.readings.history')}>
              <RowGroup>
                {readings.map(reading => (
                  <ListRow
                    key={reading.id}
                    title={formatDay(reading.date)}
                    subtitle={formatReading(reading)}
                    trailing={<RecordSyncBadge type="wellReading" id={reading.id} />}
                    onPress={
                      canEdit
                        ? () => navigation.navigate('WellReadingEditor', { readingId: reading.id })
                        : undefined
                    }
                  >
                    {reading.notes ? (
                      <AppText variant="secondary" color="text">
                        {reading.notes}
                      </AppText>
                    ) : null}
                  </ListRow>
                ))}
              </RowGroup>
            </Section>
          }
        />
      )}
    </ScreenLayout>
  );
}
