import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton, ButtonRow } from '../../components/ActionButton';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListPlaceholder } from '../../components/ListPlaceholder';
import { ErrorNotice, Notice } from '../../components/Notice';
import { ScreenLayout } from '../../components/ScreenLayout';
import { TwoPane } from '../../components/TwoPane';
import { useRequest } from '../../hooks/useRequest';
import { useToggle } from '../../hooks/useToggle';
import { useAppNavigation } from '../../navigation/routes';
import { useApi } from '../../store/hooks';
import { layout } from '../../styles/layout';
import { importTimeoutMs, type ImportSummary } from './importApi';
import { RecordCounts } from './RecordCounts';
import { RowResults } from './RowResults';

interface ImportResultProps {
  summary: ImportSummary;
  onChange(summary: ImportSummary): void;
}

function Outcome({ summary }: { summary: ImportSummary }): ReactElement {
  const { t } = useTranslation();
  const skippedCount = summary.report.rowCounts.skipped;
  if (summary.status === 'undone') {
    return (
      <ListPlaceholder
        icon="arrow-undo-outline"
        title={t('imports.undoneTitle')}
        message={t('imports.undone')}
      />
    );
  }
  if (summary.status === 'failed') {
    return (
      <ListPlaceholder
        icon="alert-circle-outline"
        title={t('imports.failedTitle')}
        message={t('imports.failed')}
      />
    );
  }
  return (
    <TwoPane
      first={
        <>
          <Notice tone="success" text={t('imports.done')} />
          <RecordCounts title={t('imports.added')} summary={summary} />
          {skippedCount > 0 && (
            <Notice tone="warning" text={t('imports.doneWithSkipped', { count: skippedCount })} />
          )}
        </>
      }
      second={<RowResults summary={summary} />}
    />
  );
}

export function ImportResult({ summary, onChange }: ImportResultProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const api = useApi();
  const undoSheet = useToggle();
  const undo = useRequest(async () =>
    onChange(
      await api.post('/imports/{id}/undo', { path: { id: summary.id }, timeout: importTimeoutMs }),
    ),
  );

  const footer = (
    <View style={layout.stack}>
      <ErrorNotice text={undo.errorText} />
      {summary.status === 'undone' ? (
        <ActionButton title={t('imports.chooseAnother')} onPress={navigation.goBack} />
      ) : (
        <ButtonRow>
          <ActionButton
            title={t('imports.undo')}
            variant="secondary"
            isLoading={undo.isPending}
            onPress={undoSheet.open}
          />
          {/* Leaves the Import screen too, for the screen that opened it. */}
          <ActionButton title={t('common.done')} onPress={() => navigation.pop(2)} />
        </ButtonRow>
      )}
    </View>
  );
  return (
    <ScreenLayout
      title={t(`imports.titles.${summary.status}`)}
      subtitle={summary.fileName}
      footer={footer}
    >
      <Outcome summary={summary} />
      <ConfirmSheet
        title={t('imports.undoTitle')}
        message={t('imports.undoMessage')}
        confirmTitle={t('imports.undoConfirm')}
        isDestructive
        isOpen={undoSheet.isOpen}
        onClose={undoSheet.close}
        onConfirm={undo.run}
      />
    </ScreenLayout>
  );
}
