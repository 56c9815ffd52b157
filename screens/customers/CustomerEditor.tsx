import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import type { ScreenProps } from '../../navigation/routes';
import { useRecord } from '../../store/records/hooks';
import { trimValues } from '../../utils/formValues';
import { CustomerFieldset } from './CustomerFieldset';
import { blankCustomer, formatCustomerValues } from './formValues';

export function CustomerEditor({ route }: ScreenProps<'CustomerEditor'>): ReactElement {
  const { customerId, rejectedId } = route.params;
  const { t } = useTranslation();
  const editor = useRecordEditor({
    record: useRecord('customer', customerId),
    blankFields: blankCustomer,
    rejectedId,
    buildCreate: (fields, id) => ({ type: 'createCustomer', input: { ...fields, id } }),
    buildUpdate: (changes, id) => ({ type: 'updateCustomer', input: { ...changes, id } }),
  });
  const form = useForm({ defaultValues: { customer: formatCustomerValues(editor.initialFields) } });

  return (
    <FormScreen
      title={t(customerId ? 'customers.editor.editCustomer' : 'customers.editor.newCustomer')}
      form={form}
      fieldGroups={{ createCustomer: 'customer', updateCustomer: 'customer' }}
      onSave={({ customer }) => editor.save(trimValues(customer))}
    >
      <CustomerFieldset />
      <TextField name="customer.notes" label={t('customers.fields.notes')} kind="multiline" />
    </FormScreen>
  );
}
