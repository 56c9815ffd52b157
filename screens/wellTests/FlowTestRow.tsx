import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RecordSyncBadge } from '../../components/RecordSyncBadge';
import { formatNumber, joinDetails } from '../../domain/format';
import { calculateFlowTestResults } from '../../domain/wellTests/flowTestResults';
import { getFlowTestStatus } from '../../domain/wellTests/flowTestTimer';
import type { FlowTest } from '../../domain/wellTests/records';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useAppNavigation } from '../../navigation/routes';
import { useRecordsBy } from '../../store/records/hooks';
import { TimerBadge } from './FlowTestTimer';

export function FlowTestRow({ test }: { test: FlowTest }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDayOfInstant } = useDateFormat();
  const measurements = useRecordsBy('flowMeasurement', 'flowTestId', test.id);
  const { averageFlowGpm, pumpingMinutes } = calculateFlowTestResults(test, measurements);
  const status = getFlowTestStatus(test);
  const isFinished = status === 'finished';
  const summary =
    averageFlowGpm === null
      ? undefined
      : t('wellTests.test.summary', {
          flow: formatNumber(averageFlowGpm, 1),
          minutes: formatNumber(pumpingMinutes, 0),
        });
  return (
    <ListRow
      title={joinDetails(t('wellTests.test.title'), formatDayOfInstant(test.startedAt))}
      subtitle={isFinished ? summary : t(`wellTests.test.statuses.${status}`)}
      leading={<IconTile icon="stopwatch-outline" tone={isFinished ? 'primary' : 'warning'} />}
      trailing={
        isFinished ? (
          <RecordSyncBadge type="flowTest" id={test.id} />
        ) : (
          <TimerBadge test={test} phase={status} />
        )
      }
      onPress={() => navigation.navigate('FlowTestDetail', { flowTestId: test.id })}
    />
  );
}
