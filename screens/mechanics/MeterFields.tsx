import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../components/forms/FieldFrame';
import { TextField } from '../../components/forms/TextField';

/** The odometer and engine hours fields, by their paths in the form's values. */
export function MeterFields({
  milesName = 'odometerMiles',
  hoursName = 'engineHours',
}): ReactElement {
  const { t } = useTranslation();
  return (
    <FieldRow>
      <TextField
        name={milesName}
        label={t('mechanics.odometer')}
        kind="integer"
        unit={t('mechanics.units.miles')}
        selectTextOnFocus
      />
      <TextField
        name={hoursName}
        label={t('mechanics.engineHours')}
        kind="decimal"
        unit={t('mechanics.units.hours')}
        selectTextOnFocus
      />
    </FieldRow>
  );
}
