import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DetailText } from '../../components/DetailText';
import { PickerButton } from '../../components/forms/PickerButton';
import { useToggle } from '../../hooks/useToggle';
import { useRecord } from '../../store/records/hooks';
import { CustomerPickerSheet } from '../customers/CustomerPickerSheet';

/** Chooses the form's `customerId`. A saved document, or one for a job, keeps its customer. */
export function CustomerField({ isFixed }: { isFixed: boolean }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name: 'customerId' });
  const customer = useRecord('customer', field.value);
  const sheet = useToggle();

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
      <CustomerPickerSheet isOpen={sheet.isOpen} onClose={sheet.close} onSelect={field.onChange} />
    </>
  );
}
