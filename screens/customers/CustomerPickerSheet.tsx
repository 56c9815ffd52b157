import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { ModalSheet, type SheetProps } from '../../components/ModalSheet';
import { SearchField } from '../../components/SearchField';
import { useSheetChoice } from '../../hooks/useSheetChoice';
import { useAppNavigation } from '../../navigation/routes';
import { CustomerSearchResults } from './CustomerSearchResults';

interface CustomerPickerSheetProps extends SheetProps {
  /** Runs after the sheet has closed, so it may open another. */
  onSelect(customerId: string): void;
}

/** Chooses a customer by search, or leads to adding one. */
export function CustomerPickerSheet({
  onSelect,
  ...sheet
}: CustomerPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { choose, onHidden } = useSheetChoice(sheet.onClose);
  const [query, setQuery] = useState('');
  return (
    <ModalSheet
      {...sheet}
      title={t('customers.picker.chooseCustomer')}
      onHidden={onHidden}
      header={
        <SearchField value={query} onChange={setQuery} placeholder={t('customers.list.search')} />
      }
      footer={
        <ActionButton
          title={t('customers.list.add')}
          icon="add"
          variant="secondary"
          onPress={() => choose(() => navigation.navigate('NewCustomer'))}
        />
      }
    >
      <CustomerSearchResults query={query} onSelect={id => choose(() => onSelect(id))} />
    </ModalSheet>
  );
}
