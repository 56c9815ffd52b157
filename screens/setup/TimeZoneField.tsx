import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/forms/SelectField';
import { namedTimeZones } from '../../constants/timeZones';

export function getDeviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

function formatCityName(timeZone: string): string {
  return timeZone.replace(/^.*\//, '').replace(/_/g, ' ');
}

export function TimeZoneField(): ReactElement {
  const { t } = useTranslation();
  const selectedZone: string = useWatch({ name: 'timeZone' });
  const namedOptions = namedTimeZones.map(value => {
    const label = t(`setup.timeZone.names.${value}`);
    const cityName = formatCityName(value);
    return { value: value as string, label, detail: cityName === label ? undefined : cityName };
  });
  const otherOptions = [...new Set([selectedZone, getDeviceTimeZone()])]
    .filter(value => !namedOptions.some(option => option.value === value))
    .map(value => ({ value, label: formatCityName(value) }));
  return (
    <SelectField
      name="timeZone"
      label={t('setup.timeZone.label')}
      hint={t('setup.timeZone.hint')}
      options={[...otherOptions, ...namedOptions]}
    />
  );
}
