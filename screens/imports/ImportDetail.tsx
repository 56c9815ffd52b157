import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LoadingRows } from '../../components/LoadingRows';
import { RetryNotice } from '../../components/RetryNotice';
import { ScreenLayout } from '../../components/ScreenLayout';
import type { ScreenProps } from '../../navigation/routes';
import { ImportPreview } from './ImportPreview';
import { ImportProgress } from './ImportProgress';
import { ImportResult } from './ImportResult';
import { useImport } from './useImport';

export function ImportDetail({ route }: ScreenProps<'ImportDetail'>): ReactElement {
  const { t } = useTranslation();
  const { summary, errorText, setSummary, reload } = useImport(route.params.importId);
  const retryNotice = errorText ? <RetryNotice text={errorText} onRetry={reload} /> : null;

  if (!summary) {
    return <ScreenLayout title={t('imports.title')}>{retryNotice ?? <LoadingRows />}</ScreenLayout>;
  }
  if (summary.status === 'draft') {
    return <ImportPreview summary={summary} onChange={setSummary} />;
  }
  if (summary.status !== 'running') {
    return <ImportResult summary={summary} onChange={setSummary} />;
  }
  return (
    <ScreenLayout isSingleColumn title={t('imports.titles.running')} subtitle={summary.fileName}>
      <Card>
        <ImportProgress label={t('imports.running')} progress={summary.progress} />
        <AppText variant="secondary">{t('imports.runningHint')}</AppText>
      </Card>
      {retryNotice}
    </ScreenLayout>
  );
}
