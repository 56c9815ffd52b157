import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useToggle } from '../../hooks/useToggle';
import { OptionSheet, type Option } from '../OptionSheet';
import { PickerButton } from './PickerButton';

interface SelectFieldProps<Value> {
  name: string;
  label: string;
  options: readonly Option<Value>[];
  hint?: string;
}

export function SelectField<Value>({
  name,
  label,
  options,
  hint,
}: SelectFieldProps<Value>): ReactElement {
  const { field, fieldState } = useController({ name });
  const sheet = useToggle();
  return (
    <>
      <PickerButton
        label={label}
        valueText={options.find(option => option.value === field.value)?.label}
        hint={hint}
        errorText={fieldState.error?.message}
        onPress={sheet.open}
      />
      <OptionSheet
        title={label}
        options={options}
        selectedValue={field.value}
        isOpen={sheet.isOpen}
        onSelect={field.onChange}
        onClose={sheet.close}
      />
    </>
  );
}
