import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/forms/SelectField';
import { failureReasons } from '../../domain/equipment/records';

export function FailureReasonField(): ReactElement {
  const { t } = useTranslation();
  const options = failureReasons.map(value => ({
    value,
    label: t(`equipment.failureReasons.${value}`),
  }));
  return (
    <SelectField
      name="failureReason"
      label={t('equipment.fields.failureReason')}
      options={[...options, { value: null, label: t('equipment.notRecorded') }]}
    />
  );
}
