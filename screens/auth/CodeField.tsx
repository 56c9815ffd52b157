import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/forms/TextField';
import { codeLength } from '../../domain/auth/credentials';
import { assertValid } from '../../domain/validation';

/** Drops the space that authenticator apps show. A short code is refused, so it costs no attempt. */
export function parseCode(text: string): string {
  const code = text.replace(/\D/g, '');
  assertValid({ code: code.length === codeLength ? null : { code: 'incomplete_code' } });
  return code;
}

export function CodeField({ hint, onSubmit }: { hint?: string; onSubmit(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      name="code"
      label={t('auth.code.label')}
      hint={hint}
      kind="integer"
      autoComplete="one-time-code"
      returnKeyType="go"
      onSubmitEditing={onSubmit}
    />
  );
}
