import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday';
import { useToggle } from '../../hooks/useToggle';
import { formatDate, formatTimeOfDay } from '../../utils/format';
import { DateTimeSheet } from '../DateTimeSheet';
import { IconAction } from '../IconAction';
import { PickerButton } from './PickerButton';

const defaultTime = '08:00';

interface DateTimeFieldProps {
  /** The path of a `YYYY-MM-DD` or `HH:MM` string, or `null`, in the form's values. */
  name: string;
  label: string;
  mode: 'date' | 'time';
  /** Makes the field optional. It is shown while the value is `null`. */
  emptyText?: string;
  hint?: string;
}

export function DateTimeField({
  name,
  label,
  mode,
  emptyText,
  hint,
}: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name });
  const today = useToday();
  const sheet = useToggle();
  const value: string | null = field.value;
  const formatValue = (text: string): string =>
    mode === 'date' ? formatDate(text, today) : formatTimeOfDay(text);
  return (
    <>
      <PickerButton
        label={label}
        valueText={value ? formatValue(value) : undefined}
        placeholder={emptyText}
        hint={hint}
        errorText={fieldState.error?.message}
        action={
          emptyText && value ? (
            <IconAction
              icon="close"
              label={t('common.clearField', { label })}
              onPress={() => field.onChange(null)}
            />
          ) : null
        }
        onPress={sheet.open}
      />
      <DateTimeSheet
        title={label}
        mode={mode}
        value={value ?? (mode === 'date' ? today : defaultTime)}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onSelect={field.onChange}
      />
    </>
  );
}
