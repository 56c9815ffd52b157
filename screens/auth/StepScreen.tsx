import type { ReactElement, ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Form } from '../../components/forms/Form';
import { SubmitButton } from '../../components/forms/SubmitButton';
import type { ScreenHeadingProps } from '../../components/ScreenHeading';
import { ScreenLayout } from '../../components/ScreenLayout';

export interface StepScreenProps<Values extends FieldValues> extends ScreenHeadingProps {
  form: UseFormReturn<Values>;
  submitTitle: string;
  onSubmit(): void;
  children: ReactNode;
}

/** A step of signing in. Unlike an editor it can be submitted again, and left without a question. */
export function StepScreen<Values extends FieldValues>(
  props: StepScreenProps<Values>,
): ReactElement {
  const { form, submitTitle, onSubmit, children, ...heading } = props;
  return (
    <Form form={form}>
      <ScreenLayout
        isSingleColumn
        {...heading}
        footer={<SubmitButton title={submitTitle} onPress={onSubmit} />}
      >
        {children}
      </ScreenLayout>
    </Form>
  );
}
