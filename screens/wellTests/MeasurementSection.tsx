import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { EmptySectionText } from '../../components/EmptySectionText';
import { ListRow } from '../../components/ListRow';
import { RecordSyncBadge } from '../../components/RecordSyncBadge';
import { Section } from '../../components/Section';
import { formatNumber, joinDetails } from '../../domain/format';
import { getDrawdownFt, listPhaseMeasurements } from '../../domain/wellTests/flowTestResults';
import { getFlowTestStatus } from '../../domain/wellTests/flowTestTimer';
import type { FlowMeasurement, FlowTest, FlowTestPhase } from '../../domain/wellTests/records';
import { useAppNavigation } from '../../navigation/routes';
import { usePermission } from '../../store/session/hooks';

interface MeasurementSectionProps {
  test: FlowTest;
  measurements: FlowMeasurement[];
  phase: FlowTestPhase;
}

export function MeasurementSection({
  test,
  measurements,
  phase,
}: MeasurementSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = usePermission('customers.edit');
  const rows = listPhaseMeasurements(measurements, phase);
  // The footer adds to the phase that is running.
  const canAdd = canEdit && getFlowTestStatus(test) !== phase;
  return (
    <Section
      title={t(`wellTests.measurements.phases.${phase}`)}
      note={canAdd ? t(`wellTests.measurements.add.${phase}`) : undefined}
      onNotePress={() =>
        navigation.navigate('FlowMeasurementEditor', { flowTestId: test.id, phase })
      }
    >
      {rows.length === 0 ? (
        <EmptySectionText text={t(`wellTests.measurements.none.${phase}`)} />
      ) : (
        <RowGroup>
          {rows.map(row => (
            <ListRow
              key={row.id}
              title={t('wellTests.minutes', { value: formatNumber(row.elapsedMinutes) })}
              subtitle={joinDetails(
                t('wellTests.measurements.drawdown', {
                  value: formatNumber(getDrawdownFt(test, row), 2),
                }),
                row.flowGpm !== null && t('common.gpm', { value: formatNumber(row.flowGpm) }),
              )}
              trailing={
                <>
                  <RecordSyncBadge type="flowMeasurement" id={row.id} />
                  <AppText variant="amount">
                    {t('common.feet', { value: formatNumber(row.levelFt) })}
                  </AppText>
                </>
              }
              onPress={
                canEdit
                  ? () => navigation.navigate('FlowMeasurementEditor', { measurementId: row.id })
                  : undefined
              }
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
