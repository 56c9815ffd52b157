import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { ErrorNotice, Notice } from '../../components/Notice';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TwoPane } from '../../components/TwoPane';
import { formatNumber } from '../../domain/format';
import type { ImportField } from '../../domain/imports/fields';
import { useRequest } from '../../hooks/useRequest';
import { useAppNavigation } from '../../navigation/routes';
import { useApi } from '../../store/hooks';
import { layout } from '../../styles/layout';
import { ColumnMapping } from './ColumnMapping';
import { importTimeoutMs, type ImportSummary } from './importApi';
import { translateImportMessage } from './messageText';
import { RecordCounts } from './RecordCounts';
import { RowResults } from './RowResults';

const tabs = ['preview', 'columns'] as const;

interface ImportPreviewProps {
  summary: ImportSummary;
  onChange(summary: ImportSummary): void;
}

function PreviewNotices({
  summary: { report },
  onReviewColumns,
}: {
  summary: ImportSummary;
  onReviewColumns(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { added, skipped } = report.rowCounts;
  const unusedCount = report.isWellheadExport
    ? 0
    : report.columns.filter(({ field, example }) => !field && example).length;
  const reviewProps = { trailingText: t('imports.reviewColumns'), onPress: onReviewColumns };
  if (!report.hasNameColumn) {
    return <Notice tone="error" text={t('imports.noNameColumn')} {...reviewProps} />;
  }
  return (
    <>
      {added === 0 && (
        <Notice
          tone={skipped > 0 ? 'warning' : 'success'}
          text={t(skipped > 0 ? 'imports.nothingUsable' : 'imports.nothingNew')}
        />
      )}
      {unusedCount > 0 && (
        <Notice
          tone="primary"
          text={t('imports.unusedColumns', { count: unusedCount })}
          {...reviewProps}
        />
      )}
      {report.notices.map(translateImportMessage).map(notice => (
        <Notice key={notice} tone="neutral" text={notice} />
      ))}
    </>
  );
}

export function ImportPreview({ summary, onChange }: ImportPreviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const api = useApi();
  const [tab, setTab] = useState<(typeof tabs)[number]>('preview');
  const request = useRequest(async (send: () => Promise<ImportSummary>) => onChange(await send()));
  const path = { id: summary.id };
  const addedCount = summary.report.rowCounts.added;

  function handleFieldsChange(fields: (ImportField | null)[]): void {
    request.run(() =>
      api.put('/imports/{id}/columns', { path, body: { fields }, timeout: importTimeoutMs }),
    );
  }

  const footer = (
    <View style={layout.stack}>
      <ErrorNotice text={request.errorText} />
      {addedCount > 0 ? (
        <ActionButton
          title={t('imports.start', {
            count: addedCount,
            formattedCount: formatNumber(addedCount),
          })}
          isLoading={request.isPending}
          onPress={() => request.run(() => api.post('/imports/{id}/start', { path }))}
        />
      ) : (
        <ActionButton
          title={t('imports.chooseAnother')}
          variant="secondary"
          isLoading={request.isPending}
          onPress={navigation.goBack}
        />
      )}
    </View>
  );
  return (
    <ScreenLayout title={t('imports.titles.draft')} subtitle={summary.fileName} footer={footer}>
      {!summary.report.isWellheadExport && (
        <SegmentedControl
          options={tabs.map(value => ({ value, label: t(`imports.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      )}
      {tab === 'columns' ? (
        <ColumnMapping
          summary={summary}
          isSaving={request.isPending}
          onChange={handleFieldsChange}
        />
      ) : (
        <TwoPane
          first={
            <>
              {addedCount > 0 && <RecordCounts title={t('imports.toAdd')} summary={summary} />}
              <PreviewNotices summary={summary} onReviewColumns={() => setTab('columns')} />
            </>
          }
          second={<RowResults summary={summary} />}
        />
      )}
    </ScreenLayout>
  );
}
