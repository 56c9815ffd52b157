import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/forms/TextField';

/** Edits the form's `cents`, which the user types in dollars. */
export function AmountField(): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      name="cents"
      label={t('billing.payments.amount')}
      kind="currency"
      selectTextOnFocus
    />
  );
}
