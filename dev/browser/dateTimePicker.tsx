import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import type { DateTimePicker, PickerProps } from '../../platform/dateTimePicker';

const inputStyle = {
  padding: 12,
  font: '17px Inter-Regular',
  borderRadius: 10,
  border: '1px solid gray',
};

function Picker({ mode, value, theme, onChange }: PickerProps): ReactElement {
  function handleChange(text: string): void {
    if (text !== '') {
      onChange(dayjs(mode === 'date' ? text : `2000-01-01T${text}`).toDate());
    }
  }
  return (
    <input
      type={mode}
      aria-label={mode}
      data-testid="date-time-picker"
      defaultValue={dayjs(value).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm')}
      onChange={event => handleChange(event.target.value)}
      style={{ ...inputStyle, colorScheme: theme }}
    />
  );
}

export const browserDateTimePicker: DateTimePicker = { presentation: 'inline', Picker };
