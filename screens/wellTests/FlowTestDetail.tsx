import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { TwoPane } from '../../components/TwoPane';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { joinDetails } from '../../domain/format';
import { getFlowTestStatus } from '../../domain/wellTests/flowTestTimer';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { ScreenProps } from '../../navigation/routes';
import { useRecord, useRecordsBy } from '../../store/records/hooks';
import { usePermission } from '../../store/session/hooks';
import { useWellWithParents } from '../customers/useCustomerRecords';
import { FlowTestControls } from './FlowTestControls';
import { FlowTestMenu } from './FlowTestMenu';
import { DrawdownCard, ResultsCard } from './FlowTestResultCards';
import { TimerCard } from './FlowTestTimer';
import { MeasurementSection } from './MeasurementSection';
import { ShareReportButton } from './ShareReportButton';
import { useDeleteAndGoBack } from './useDeleteAndGoBack';

export function FlowTestDetail({ route }: ScreenProps<'FlowTestDetail'>): ReactElement {
  const { flowTestId } = route.params;
  const { t } = useTranslation();
  const { formatDayOfInstant } = useDateFormat();
  const canEdit = usePermission('customers.edit');
  const deleteAndGoBack = useDeleteAndGoBack();
  const test = useRecord('flowTest', flowTestId);
  const measurements = useRecordsBy('flowMeasurement', 'flowTestId', flowTestId);
  const tester = useRecord('member', test?.testedById);
  const { well, customer } = useWellWithParents(test?.wellId);

  if (!test) {
    return <UnavailableScreen title={t('wellTests.test.title')} reason="missing" />;
  }
  const status = getFlowTestStatus(test);
  const records = { test, measurements };
  return (
    <ScreenLayout
      title={joinDetails(t('wellTests.test.title'), formatDayOfInstant(test.startedAt))}
      subtitle={joinDetails(well?.name, customer?.name)}
      actions={
        canEdit && (
          <FlowTestMenu
            {...records}
            onDelete={() => deleteAndGoBack({ type: 'deleteFlowTest', input: { id: flowTestId } })}
          />
        )
      }
      body="refresh"
      footer={
        status === 'finished' ? (
          <ShareReportButton test={test} />
        ) : (
          canEdit && <FlowTestControls flowTestId={flowTestId} phase={status} />
        )
      }
    >
      <TwoPane
        first={
          <>
            {status !== 'finished' && <TimerCard test={test} phase={status} />}
            <ResultsCard {...records} />
            <DrawdownCard {...records} />
            {test.notes ? (
              <Section title={t('wellTests.notes')}>
                <Card>
                  <AppText>{test.notes}</AppText>
                </Card>
              </Section>
            ) : null}
          </>
        }
        second={
          <>
            <MeasurementSection {...records} phase="pumping" />
            {status !== 'pumping' && <MeasurementSection {...records} phase="recovery" />}
            {tester && (
              <AppText variant="secondary">
                {t('wellTests.test.testedBy', { name: tester.name })}
              </AppText>
            )}
          </>
        }
      />
    </ScreenLayout>
  );
}
