import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

export interface PickerProps {
  mode: 'date' | 'time';
  /** Only its local date or local time of day is meaningful. */
  value: Date;
  theme: 'light' | 'dark';
  onChange(value: Date): void;
  onDismiss(): void;
}

export interface DateTimePicker {
  /** A `dialog` presents itself and reports once. An `inline` picker goes in a sheet. */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<PickerProps>;
}

function InlinePicker({ mode, value, theme, onChange }: PickerProps): ReactElement {
  const { i18n } = useTranslation();
  return (
    <NativePicker
      mode={mode}
      value={value}
      display={mode === 'date' ? 'inline' : 'spinner'}
      locale={`${i18n.language}-US`}
      themeVariant={theme}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** Opens once. The library's component resets the user's selection whenever its parent renders. */
function DialogPicker({ mode, value, onChange, onDismiss }: PickerProps): null {
  const { t } = useTranslation();
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      positiveButton: { label: t('common.done') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_event, date) => onChange(date),
      onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);
  return null;
}

export function createNativeDateTimePicker(): DateTimePicker {
  return Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: DialogPicker }
    : { presentation: 'inline', Picker: InlinePicker };
}
