import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { RowList } from '../../components/Card';
import { FilterChips } from '../../components/FilterChips';
import { ListRow } from '../../components/ListRow';
import { LoadingRows } from '../../components/LoadingRows';
import { RetryNotice } from '../../components/RetryNotice';
import { Section } from '../../components/Section';
import { StatusBadge } from '../../components/StatusBadge';
import { formatNumber, joinDetails } from '../../domain/format';
import { rowFilters, type RowFilter } from '../../domain/imports/fields';
import { useApi } from '../../store/hooks';
import { formatError } from '../../utils/errorText';
import type { ImportRow, ImportSummary } from './importApi';
import { translateImportMessage } from './messageText';

const tonesByOutcome = { added: 'success', matched: 'neutral', skipped: 'error' } as const;

function ResultRow({ row }: { row: ImportRow }): ReactElement {
  const { t } = useTranslation();
  const { rowNumber, label, outcome, addedTypes, messages } = row;
  const numberText = t('imports.rows.number', { rowNumber });
  const typeNames = [...new Set(addedTypes)].map(type => t(`imports.rows.types.${type}`));
  return (
    <ListRow
      title={label || numberText}
      subtitle={joinDetails(
        label && numberText,
        ...typeNames,
        outcome === 'matched' && t('imports.rows.matched'),
      )}
      trailing={
        <StatusBadge label={t(`imports.rows.outcomes.${outcome}`)} tone={tonesByOutcome[outcome]} />
      }
    >
      {messages.map((message, index) => (
        <AppText
          key={index}
          variant="secondary"
          color={outcome === 'skipped' ? 'error' : 'warning'}
        >
          {translateImportMessage(message)}
        </AppText>
      ))}
    </ListRow>
  );
}

function FilteredRows({
  id,
  filter,
  totalCount,
}: {
  id: string;
  filter: RowFilter;
  totalCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const [rows, setRows] = useState<ImportRow[]>([]);
  const [isLoading, setIsLoading] = useState(true);
  const [errorText, setErrorText] = useState<string | null>(null);

  const loadPage = useCallback(
    (offset: number) => {
      setIsLoading(true);
      setErrorText(null);
      api
        .get('/imports/{id}/rows', { path: { id }, query: { filter, offset } })
        .then(page => setRows(loadedRows => [...loadedRows.slice(0, offset), ...page]))
        .catch(error => setErrorText(formatError(error)))
        .finally(() => setIsLoading(false));
    },
    [api, id, filter],
  );
  useEffect(() => loadPage(0), [loadPage]);

  return (
    <>
      <RowList>
        {rows.map(row => (
          <ResultRow key={row.rowNumber} row={row} />
        ))}
      </RowList>
      {isLoading && <LoadingRows rowCount={Math.min(3, totalCount)} />}
      {errorText ? <RetryNotice text={errorText} onRetry={() => loadPage(rows.length)} /> : null}
      {!isLoading && !errorText && rows.length < totalCount && (
        <ActionButton
          title={t('common.showMore')}
          variant="plain"
          onPress={() => loadPage(rows.length)}
        />
      )}
    </>
  );
}

/** Every row of the file with its outcome. The rows that need attention are shown first. */
export function RowResults({ summary: { id, report } }: { summary: ImportSummary }): ReactElement {
  const { t } = useTranslation();
  const [chosenFilter, setChosenFilter] = useState<RowFilter | null>(null);
  const filters = rowFilters.filter(candidate => report.rowCounts[candidate] > 0);
  const filter = filters.find(candidate => candidate === chosenFilter) ?? filters[0] ?? 'added';
  // A new column mapping changes the rows, so it starts a new list.
  const listKey = [filter, ...report.columns.map(column => column.field)].join();
  return (
    <Section title={t('imports.rows.title')}>
      <FilterChips
        options={filters.map(value => ({
          value,
          label: t(`imports.rows.filters.${value}`, {
            formattedCount: formatNumber(report.rowCounts[value]),
          }),
        }))}
        value={filter}
        onChange={setChosenFilter}
      />
      <FilteredRows key={listKey} id={id} filter={filter} totalCount={report.rowCounts[filter]} />
    </Section>
  );
}
