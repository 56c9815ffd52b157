import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { DetailText } from '../../components/DetailText';
import { PickerButton } from '../../components/forms/PickerButton';
import { ModalSheet } from '../../components/ModalSheet';
import { SearchField } from '../../components/SearchField';
import { useSheetChoice } from '../../hooks/useSheetChoice';
import { useToggle } from '../../hooks/useToggle';
import { useAppNavigation } from '../../navigation/routes';
import { useRecord } from '../../store/records/hooks';
import { CustomerSearchResults } from '../customers/CustomerSearchResults';

/** Chooses the form's `customerId`. A saved document, or one for a job, keeps its customer. */
export function CustomerField({ isFixed }: { isFixed: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { field, fieldState } = useController({ name: 'customerId' });
  const customer = useRecord('customer', field.value);
  const sheet = useToggle();
  const { choose, onHidden } = useSheetChoice(sheet.close);
  const [query, setQuery] = useState('');

  function handleSelect(customerId: string): void {
    field.onChange(customerId);
    sheet.close();
  }

  if (isFixed) {
    return <DetailText label={t('billing.editor.customer')} value={customer?.name ?? ''} />;
  }
  return (
    <>
      <PickerButton
        label={t('billing.editor.customer')}
        valueText={customer?.name}
        errorText={fieldState.error?.message}
        onPress={sheet.open}
      />
      <ModalSheet
        title={t('customers.picker.chooseCustomer')}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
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
        <CustomerSearchResults query={query} onSelect={handleSelect} />
      </ModalSheet>
    </>
  );
}
