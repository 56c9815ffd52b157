import type { ReactElement, ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import type { BillingDocument, DocumentType } from '../../domain/billing/records';
import { formatCents } from '../../domain/format';
import { usePermission } from '../../store/session/hooks';

interface DocumentFormScreenProps<Values extends FieldValues> {
  type: DocumentType;
  /** `undefined` for a new document. */
  document: BillingDocument | undefined;
  totalCents: number;
  form: UseFormReturn<Values>;
  onSave(values: Values): void;
  /** Leaves the screen after a new document is saved. */
  onCreated(): void;
  /** The fields above the notes and terms. */
  children: ReactNode;
}

/** The layout that the quote editor and the invoice editor share. */
export function DocumentFormScreen<Values extends FieldValues>(
  props: DocumentFormScreenProps<Values>,
): ReactElement {
  const { type, document, totalCents, form, onSave, onCreated, children } = props;
  const { t } = useTranslation();
  const canEdit = usePermission('documents.edit');
  const title = t(document ? `billing.editTitles.${type}` : `billing.newTitles.${type}`);

  if (!canEdit) {
    return <UnavailableScreen title={title} reason="forbidden" />;
  }
  return (
    <FormScreen
      title={title}
      subtitle={t('billing.editor.liveTotal', { amount: formatCents(totalCents) })}
      form={form}
      submitTitle={document?.sentAt ? undefined : t('billing.editor.saveDraft')}
      onSave={onSave}
      onSaved={document ? undefined : onCreated}
    >
      {children}
      <TextField name="notes" label={t('billing.editor.notes')} kind="multiline" />
      <TextField name="terms" label={t('billing.editor.terms')} kind="multiline" />
    </FormScreen>
  );
}
