import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '../../components/forms/PasswordField';
import { passwordLength } from '../../domain/auth/credentials';

export function NewPasswordField(): ReactElement {
  const { t } = useTranslation();
  return (
    <PasswordField
      name="newPassword"
      label={t('auth.passwordReset.newPassword')}
      hint={t('auth.signUp.passwordHint', { length: passwordLength.min })}
      autoComplete="new-password"
    />
  );
}
