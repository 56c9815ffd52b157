import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { ActionButton } from '../ActionButton';
import { ErrorNotice } from '../Notice';

/** A form's main button, under the error that belongs to no field. */
export function SubmitButton({ title, onPress }: { title: string; onPress(): void }): ReactElement {
  const { errors, isSubmitting } = useFormState();
  return (
    <>
      <ErrorNotice text={errors.root?.message} />
      <ActionButton title={title} isLoading={isSubmitting} onPress={onPress} />
    </>
  );
}
