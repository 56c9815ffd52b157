import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowList } from '../../components/Card';
import { selectActiveDirectory } from '../../store/customers/directory';
import { searchDirectory } from '../../store/customers/search';
import { useAppSelector } from '../../store/hooks';
import { CustomerRow } from './CustomerRow';

const maxShownCount = 20;

interface CustomerSearchResultsProps {
  query: string;
  onSelect(customerId: string): void;
}

/** The first customers that match `query`, for choosing one inside a sheet. */
export function CustomerSearchResults({
  query,
  onSelect,
}: CustomerSearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const directory = useAppSelector(selectActiveDirectory);
  const { entries } = useMemo(() => searchDirectory(directory, query), [directory, query]);
  return (
    <View>
      <RowList>
        {entries.slice(0, maxShownCount).map(entry => (
          <CustomerRow key={entry.customer.id} entry={entry} onPress={onSelect} />
        ))}
      </RowList>
      {entries.length === 0 && (
        <AppText color="muted">
          {t(directory.length > 0 ? 'common.noMatches' : 'customers.list.none')}
        </AppText>
      )}
      {entries.length > maxShownCount && (
        <AppText variant="secondary">{t('common.searchForMore')}</AppText>
      )}
    </View>
  );
}
