import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/forms/TextField';

/** A unit price, which is negative for a discount. The decimal pad has no minus sign. */
export function PriceField({ name, label }: { name: string; label: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      name={name}
      label={label}
      hint={t('jobs.lines.discountHint')}
      kind="currency"
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
    />
  );
}
