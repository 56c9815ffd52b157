import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { toCalendarDate } from '../../domain/calendar';
import type { FlowTest } from '../../domain/wellTests/records';
import { useShareDownload } from '../../hooks/useShareDownload';
import { customerText } from '../../i18n/customerText';
import { useApi, useAppSelector } from '../../store/hooks';
import { getTable } from '../../store/records/tables';
import { useCompany } from '../../store/session/hooks';
import type { RootState } from '../../store/types';
import { layout } from '../../styles/layout';

/** Counts any pending measurement, because a pending deletion no longer names its test. */
function selectHasPendingChanges({ replica }: RootState, flowTestId: string): boolean {
  return (
    getTable(replica.tables, 'flowTest').pending.has(flowTestId) ||
    getTable(replica.tables, 'flowMeasurement').pending.size > 0
  );
}

/** The server renders the report, so it is withheld until the server has what the phone shows. */
export function ShareReportButton({ test }: { test: FlowTest }): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const { timeZone } = useCompany();
  const { share, isPending } = useShareDownload();
  const hasPendingChanges = useAppSelector(state => selectHasPendingChanges(state, test.id));

  function handlePress(): Promise<void> {
    const date = toCalendarDate(test.startedAt, timeZone);
    return share(
      { fileName: customerText.fileNames.flowTestReport(date), mimeType: 'application/pdf' },
      () => api.download('/flow-tests/{id}/pdf', { path: { id: test.id } }),
    );
  }

  return (
    <>
      {hasPendingChanges && (
        <AppText variant="secondary" style={layout.centeredText}>
          {t('wellTests.test.reportNeedsSync')}
        </AppText>
      )}
      <ActionButton
        title={t('wellTests.test.shareReport')}
        icon="share-outline"
        isLoading={isPending}
        isDisabled={hasPendingChanges}
        onPress={handlePress}
      />
    </>
  );
}
