import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/forms/TextField';

/** The fields of the form's `customer` group. */
export function CustomerFieldset(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextField name="customer.name" label={t('customers.fields.name')} kind="name" />
      <TextField name="customer.phone" label={t('customers.fields.phone')} kind="phone" />
      <TextField name="customer.email" label={t('customers.fields.email')} kind="email" />
    </>
  );
}
