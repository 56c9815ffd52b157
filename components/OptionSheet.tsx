import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { normalizeText } from '../domain/customers/searchText';
import { AppText } from './AppText';
import { RowList } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { ModalSheet, type SheetProps } from './ModalSheet';
import { SearchField } from './SearchField';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface OptionSheetProps<Value> extends SheetProps {
  title: string;
  options: readonly Option<Value>[];
  selectedValue?: Value;
  onSelect(value: Value): void;
}

const minSearchableCount = 9;
const maxShownCount = 60;

/** Chooses one of many values. A long list gets a search field. */
export function OptionSheet<Value>(props: OptionSheetProps<Value>): ReactElement {
  const { title, options, selectedValue, isOpen, onSelect, onClose } = props;
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const terms = normalizeText(query).split(' ');
  const matches = query
    ? options.filter(({ label, detail = '' }) =>
        terms.every(term => normalizeText(`${label} ${detail}`).includes(term)),
      )
    : options;

  function handleSelect(value: Value): void {
    onClose();
    onSelect(value);
  }

  return (
    <ModalSheet
      title={title}
      isOpen={isOpen}
      onClose={onClose}
      onHidden={() => setQuery('')}
      header={
        options.length >= minSearchableCount && (
          <SearchField value={query} onChange={setQuery} placeholder={t('common.search')} />
        )
      }
    >
      <RowList>
        {matches.slice(0, maxShownCount).map(({ value, label, detail }) => (
          <ListRow
            key={String(value)}
            title={label}
            subtitle={detail}
            trailing={value === selectedValue && <Icon name="checkmark" />}
            isSelected={value === selectedValue}
            hasChevron={false}
            onPress={() => handleSelect(value)}
          />
        ))}
      </RowList>
      {matches.length === 0 && <AppText color="muted">{t('common.noMatches')}</AppText>}
      {matches.length > maxShownCount && (
        <AppText variant="secondary">{t('common.searchForMore')}</AppText>
      )}
    </ModalSheet>
  );
}
