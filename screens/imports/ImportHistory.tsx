import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { RetryNotice } from '../../components/RetryNotice';
import { Section } from '../../components/Section';
import { StatusBadge } from '../../components/StatusBadge';
import { joinDetails } from '../../domain/format';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useFocusedRequest } from '../../hooks/useFocusedRequest';
import { useAppNavigation } from '../../navigation/routes';
import type { ApiClient } from '../../services/apiClient';
import type { Tone } from '../../styles/tokens';
import type { ImportSummary } from './importApi';

const tonesByStatus: Record<ImportSummary['status'], Tone> = {
  draft: 'neutral',
  running: 'primary',
  done: 'success',
  failed: 'error',
  undone: 'neutral',
};

function loadHistory(api: ApiClient): Promise<ImportSummary[]> {
  return api.get('/imports', {});
}

/** Renders nothing until the company has started an import. */
export function ImportHistory(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDayOfInstant } = useDateFormat();
  const { data: summaries, errorText, reload } = useFocusedRequest(loadHistory);

  if (!errorText && !summaries?.length) {
    return null;
  }
  return (
    <Section title={t('imports.history')}>
      {errorText ? (
        <RetryNotice text={errorText} onRetry={reload} />
      ) : (
        <RowGroup>
          {summaries?.map(({ id, fileName, kind, status, createdAt }) => (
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
