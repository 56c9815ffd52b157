import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { RetryNotice } from '../../components/RetryNotice';
import { Section } from '../../components/Section';
import { StatusBadge } from '../../components/StatusBadge';
import { joinDetails } from '../../domain/format';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useAppNavigation } from '../../navigation/routes';
import { useApi } from '../../store/hooks';
import type { Tone } from '../../styles/tokens';
import { formatError } from '../../utils/errorText';
import type { ImportSummary } from './importApi';

const tonesByStatus: Record<ImportSummary['status'], Tone> = {
  draft: 'neutral',
  running: 'primary',
  done: 'success',
  failed: 'error',
  undone: 'neutral',
};

/** Renders nothing until the company has started an import. */
export function ImportHistory(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const api = useApi();
  const { formatDayOfInstant } = useDateFormat();
  const [summaries, setSummaries] = useState<ImportSummary[]>([]);
  const [errorText, setErrorText] = useState<string | null>(null);

  const loadHistory = useCallback(() => {
    setErrorText(null);
    api.get('/imports', {}).then(setSummaries, error => setErrorText(formatError(error)));
  }, [api]);
  useFocusEffect(loadHistory);

  if (!errorText && summaries.length === 0) {
    return null;
  }
  return (
    <Section title={t('imports.history')}>
      {errorText ? (
        <RetryNotice text={errorText} onRetry={loadHistory} />
      ) : (
        <RowGroup>
          {summaries.map(({ id, fileName, kind, status, createdAt }) => (
            <ListRow
              key={id}
              title={fileName}
              subtitle={joinDetails(t(`imports.kinds.${kind}`), formatDayOfInstant(createdAt))}
              trailing={
                <StatusBadge label={t(`imports.statuses.${status}`)} tone={tonesByStatus[status]} />
              }
              onPress={() => navigation.navigate('ImportDetail', { importId: id })}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
