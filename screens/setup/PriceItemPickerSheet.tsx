import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { RowList } from '../../components/Card';
import { ModalSheet, type SheetProps } from '../../components/ModalSheet';
import { SearchField } from '../../components/SearchField';
import type { PriceItem } from '../../domain/company/records';
import { useSheetChoice } from '../../hooks/useSheetChoice';
import { PriceItemRow } from './PriceItemRow';
import { usePriceItems } from './usePriceItems';

const maxShownCount = 40;

interface PriceItemPickerSheetProps extends SheetProps {
  /** Receives `null` when the user wants to type a line that is not in the price book. */
  onSelect(item: PriceItem | null): void;
}

export function PriceItemPickerSheet({
  isOpen,
  onClose,
  onSelect,
}: PriceItemPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { choose, onHidden } = useSheetChoice(onClose);
  const [query, setQuery] = useState('');
  const items = usePriceItems(query);

  function handleHidden(): void {
    setQuery('');
    onHidden();
  }

  return (
    <ModalSheet
      title={t('setup.priceBook.title')}
      isOpen={isOpen}
      onClose={onClose}
      onHidden={handleHidden}
      header={
        <SearchField value={query} onChange={setQuery} placeholder={t('setup.priceBook.search')} />
      }
      footer={
        <ActionButton
          title={t('setup.priceBook.customLine')}
          icon="create-outline"
          variant="secondary"
          onPress={() => choose(() => onSelect(null))}
        />
      }
    >
      <RowList>
        {items.slice(0, maxShownCount).map(item => (
          <PriceItemRow key={item.id} item={item} onPress={() => choose(() => onSelect(item))} />
        ))}
      </RowList>
      {items.length === 0 && (
        <AppText color="muted">{t(query ? 'common.noMatches' : 'setup.priceBook.noItems')}</AppText>
      )}
      {items.length > maxShownCount && (
        <AppText variant="secondary">{t('common.searchForMore')}</AppText>
      )}
    </ModalSheet>
  );
}
