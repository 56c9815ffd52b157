import { get, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import type { MutationType } from '../domain/mutations';
import { MutationRefusal } from '../store/outbox/actions';
import { formatError, formatFieldError, getErrorBody } from '../utils/errorText';

/** The group of form values that holds each mutation's fields, such as `well` for `well.depthFt`. */
export type FieldGroups = Partial<Record<MutationType, string>>;

/**
 * Returns the form's submit handler. The domain rules and the server do the validating: when
 * `save` throws, each field error appears beside its field, and any other as the form's error.
 */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  save: (values: Values) => Promise<unknown> | void,
  fieldGroups: FieldGroups = {},
): () => Promise<void> {
  function showRefusal(error: unknown, values: Values): void {
    const group = error instanceof MutationRefusal ? fieldGroups[error.mutationType] : undefined;
    const fieldErrors = (getErrorBody(error)?.fieldErrors ?? [])
      .map(fieldError => ({
        name: (group ? `${group}.${fieldError.field}` : fieldError.field) as Path<Values>,
        message: formatFieldError(fieldError),
      }))
      .filter(({ name }) => get(values, name) !== undefined);
    fieldErrors.forEach(({ name, message }, index) =>
      form.setError(name, { message }, { shouldFocus: index === 0 }),
    );
    if (fieldErrors.length === 0) {
      form.setError('root', { message: formatError(error) });
    }
  }

  const submit = form.handleSubmit(async values => {
    try {
      await save(values);
    } catch (error) {
      showRefusal(error, values);
    }
  });
  return () => submit();
}
