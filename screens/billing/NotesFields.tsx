import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/forms/TextField';

export function NotesFields(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextField name="notes" label={t('billing.editor.notes')} kind="multiline" />
      <TextField name="terms" label={t('billing.editor.terms')} kind="multiline" />
    </>
  );
}
