import { useState, type ReactElement, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { ActionButton, ButtonRow } from '../ActionButton';
import { ModalSheet, type SheetProps } from '../ModalSheet';
import { Notice } from '../Notice';
import { Form } from './Form';
import { SubmitButton } from './SubmitButton';

interface FormSheetProps<Values extends FieldValues> extends SheetProps {
  title: string;
  form: UseFormReturn<Values>;
  /** Throws to refuse the values. Otherwise the sheet closes. See `useFormSubmit`. */
  onSave(values: Values): void;
  submitTitle?: string;
  onHidden?(): void;
  children: ReactNode;
}

/** A short form in a sheet. It asks in place before discarding, since iOS cannot stack sheets. */
export function FormSheet<Values extends FieldValues>(props: FormSheetProps<Values>): ReactElement {
  const { title, form, isOpen, onClose, onSave, submitTitle, onHidden, children } = props;
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { isDirty } = form.formState;
  const handleSubmit = useFormSubmit(form, values => {
    // A second tap can arrive while the sheet is still sliding away.
    if (isOpen) {
      onSave(values);
      onClose();
    }
  });

  function handleHidden(): void {
    setIsConfirmingDiscard(false);
    form.reset();
    onHidden?.();
  }

  const discardPrompt = (
    <>
      <Notice tone="warning" text={t('common.unsavedChanges.message')} />
      <ButtonRow>
        <ActionButton
          title={t('common.unsavedChanges.keepEditing')}
          variant="secondary"
          onPress={() => setIsConfirmingDiscard(false)}
        />
        <ActionButton title={t('common.discard')} variant="danger" onPress={onClose} />
      </ButtonRow>
    </>
  );
  return (
    <Form form={form}>
      <ModalSheet
        title={title}
        isOpen={isOpen}
        onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
        onHidden={handleHidden}
        footer={
          isConfirmingDiscard ? (
            discardPrompt
          ) : (
            <SubmitButton title={submitTitle ?? t('common.save')} onPress={handleSubmit} />
          )
        }
      >
        {children}
      </ModalSheet>
    </Form>
  );
}
