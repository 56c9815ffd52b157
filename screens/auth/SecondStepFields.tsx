import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/forms/TextField';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { SecondStepMethod } from '../../domain/auth/credentials';

/** Edits the form values `method` and `phone`. */
export function SecondStepFields({ methods }: { methods: SecondStepMethod[] }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ name: 'method' });
  return (
    <>
      <SegmentedControl
        options={methods.map(value => ({ value, label: t(`auth.secondStep.${value}`) }))}
        value={field.value}
        onChange={field.onChange}
      />
      {field.value === 'sms' ? (
        <TextField
          name="phone"
          label={t('auth.secondStep.phone')}
          kind="phone"
          autoComplete="tel"
        />
      ) : (
        <Notice
          tone="primary"
          icon="shield-checkmark-outline"
          text={t('auth.secondStep.authenticatorHint')}
        />
      )}
    </>
  );
}
