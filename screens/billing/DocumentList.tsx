import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { ListPlaceholder } from '../../components/ListPlaceholder';
import type { DocumentType } from '../../domain/billing/records';
import { useToday } from '../../hooks/useToday';
import {
  filterDocuments,
  selectDirectoryForQuery,
  selectSortedDocuments,
  type DocumentFilter,
  type StatusFilter,
} from '../../store/billing/documentList';
import { useAppSelector } from '../../store/hooks';
import { DocumentRow } from './DocumentRow';
import { blankFilter, MoneyList, type MoneyListHeader } from './MoneyList';

const statusFilters: Record<DocumentType, StatusFilter[]> = {
  quote: ['all', 'draft', 'sent', 'accepted', 'declined', 'expired'],
  invoice: ['all', 'draft', 'sent', 'overdue', 'partial', 'paid', 'void'],
};

interface DocumentListProps extends MoneyListHeader {
  type: DocumentType;
  onAdd(): void;
}

export function DocumentList({ type, onAdd, ...header }: DocumentListProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const documents = useAppSelector(state => selectSortedDocuments(state, type));
  const [filter, setFilter] = useState<DocumentFilter>(blankFilter);
  const directory = useAppSelector(state => selectDirectoryForQuery(state, filter.query));
  const matches = useMemo(
    () => filterDocuments(documents, filter, { directory, today }),
    [documents, filter, directory, today],
  );

  const emptyPlaceholder = (
    <ListPlaceholder
      icon={type === 'quote' ? 'document-text-outline' : 'receipt-outline'}
      title={t(`billing.money.emptyTitles.${type}`)}
      message={t(`billing.money.emptyMessages.${type}`)}
    >
      <ActionButton title={t(`billing.newTitles.${type}`)} icon="add" onPress={onAdd} />
    </ListPlaceholder>
  );

  return (
    <MoneyList
      {...header}
      matches={matches}
      renderRow={document => <DocumentRow document={document} showsCustomer />}
      emptyPlaceholder={documents.length === 0 ? emptyPlaceholder : null}
      searchPlaceholder={t('billing.money.search')}
      statusOptions={statusFilters[type].map(value => ({
        value,
        label: t(`billing.statuses.${value}`),
      }))}
      filter={filter}
      onFilterChange={setFilter}
    />
  );
}
