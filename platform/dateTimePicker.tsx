import NativePicker from '@react-native-community/datetimepicker';
import type { ComponentType, ReactElement } from 'react';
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

function Picker({ mode, value, theme, onChange, onDismiss }: PickerProps): ReactElement {
  const iosDisplay = mode === 'date' ? 'inline' : 'spinner';
  return (
    <NativePicker
      mode={mode}
      value={value}
      display={Platform.OS === 'ios' ? iosDisplay : 'default'}
      themeVariant={theme}
      onValueChange={(_event, date) => onChange(date)}
      onDismiss={onDismiss}
    />
  );
}

export const nativeDateTimePicker: DateTimePicker = {
  presentation: Platform.OS === 'android' ? 'dialog' : 'inline',
  Picker,
};
