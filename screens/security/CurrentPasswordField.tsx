import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '../../components/forms/PasswordField';

/** The form value `password`, with which the user confirms a sensitive change. */
export function CurrentPasswordField(): ReactElement {
  const { t } = useTranslation();
  return (
    <PasswordField
      name="password"
      label={t('security.currentPassword')}
      autoComplete="current-password"
    />
  );
}
