import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormSubmit, type FieldGroups } from '../../hooks/useFormSubmit';
import type { ScreenHeadingProps } from '../ScreenHeading';
import { ScreenLayout } from '../ScreenLayout';
import { DiscardGuard } from './DiscardGuard';
import { Form } from './Form';
import { SubmitButton } from './SubmitButton';

interface FormScreenProps<Values extends FieldValues> extends ScreenHeadingProps {
  form: UseFormReturn<Values>;
  /** Throws to refuse the values. See `useFormSubmit`. */
  onSave(values: Values): Promise<unknown> | void;
  /** Leaves the screen after a save. The default goes back. */
  onSaved?(): void;
  fieldGroups?: FieldGroups;
  submitTitle?: string;
  children: ReactNode;
}

/** An editor: fields that scroll above the keyboard, a pinned button, and a guard for changes. */
export function FormScreen<Values extends FieldValues>(
  props: FormScreenProps<Values>,
): ReactElement {
  const { form, onSave, onSaved, fieldGroups, submitTitle, children, ...heading } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSaved, setIsSaved] = useState(false);
  const handleSubmit = useFormSubmit(
    form,
    async values => {
      // A second tap can arrive while the screen is still sliding away.
      if (!isSaved) {
        await onSave(values);
        setIsSaved(true);
      }
    },
    fieldGroups,
  );

  // The screen is left in an effect, after the render that has lifted the guard.
  const leaveScreen = useEffectEvent(() => (onSaved ?? navigation.goBack)());
  useEffect(() => {
    if (isSaved) {
      leaveScreen();
    }
  }, [isSaved]);

  return (
    <Form form={form}>
      <ScreenLayout
        {...heading}
        isSingleColumn
        footer={<SubmitButton title={submitTitle ?? t('common.save')} onPress={handleSubmit} />}
      >
        {children}
      </ScreenLayout>
      <DiscardGuard hasChanges={form.formState.isDirty && !isSaved} />
    </Form>
  );
}
