import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, ButtonRow } from '../../components/ActionButton';
import { RowGroup } from '../../components/Card';
import { EmptySectionText } from '../../components/EmptySectionText';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RecordSyncBadge } from '../../components/RecordSyncBadge';
import { Section } from '../../components/Section';
import { joinDetails } from '../../domain/format';
import { sortReadingsNewestFirst } from '../../domain/wellTests/readings';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useAppNavigation } from '../../navigation/routes';
import { useRecordsBy } from '../../store/records/hooks';
import { usePermission } from '../../store/session/hooks';
import { sortNewestFirst } from '../../utils/sorting';
import { FlowTestRow } from './FlowTestRow';
import { formatReading } from './wellTestText';

/** The running flow test, latest reading and past flow tests of a well. */
export function WellReadingsSection({ wellId }: { wellId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDay } = useDateFormat();
  const canEdit = usePermission('customers.edit');
  const [latest] = sortReadingsNewestFirst(useRecordsBy('wellReading', 'wellId', wellId));
  const tests = sortNewestFirst(useRecordsBy('flowTest', 'wellId', wellId), test => test.startedAt);
  const runningTests = tests.filter(test => test.finishedAt === null);
  const finishedTests = tests.filter(test => test.finishedAt !== null);
  const hasRecords = latest !== undefined || tests.length > 0;
  const openReadings = (): void => navigation.navigate('WellReadings', { wellId });

  if (!hasRecords && !canEdit) {
    return null;
  }
  return (
    <Section
      title={t('wellTests.section.title')}
      note={latest && t('wellTests.section.trends')}
      onNotePress={openReadings}
    >
      {hasRecords ? (
        <RowGroup>
          {runningTests.map(test => (
            <FlowTestRow key={test.id} test={test} />
          ))}
          {latest && (
            <ListRow
              title={joinDetails(t('wellTests.section.latest'), formatDay(latest.date))}
              subtitle={formatReading(latest)}
              leading={<IconTile icon="analytics-outline" />}
              trailing={<RecordSyncBadge type="wellReading" id={latest.id} />}
              onPress={openReadings}
            />
          )}
          {finishedTests.map(test => (
            <FlowTestRow key={test.id} test={test} />
          ))}
        </RowGroup>
      ) : (
        <EmptySectionText text={t('wellTests.section.empty')} />
      )}
      {canEdit && (
        <ButtonRow>
          <ActionButton
            title={t('wellTests.readings.add')}
            icon="add"
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate('WellReadingEditor', { wellId })}
          />
          {runningTests.length === 0 && (
            <ActionButton
              title={t('wellTests.test.newTitle')}
              icon="stopwatch-outline"
              variant="secondary"
              isCompact
              onPress={() => navigation.navigate('FlowTestEditor', { wellId })}
            />
          )}
        </ButtonRow>
      )}
    </Section>
  );
}
