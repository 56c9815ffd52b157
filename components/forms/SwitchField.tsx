import { Switch } from '@rneui/themed';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { usePalette } from '../../hooks/useThemedStyles';
import { ListRow } from '../ListRow';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactElement {
  const { link, muted, border, surface } = usePalette();
  return (
    <ListRow
      title={label}
      subtitle={hint}
      trailing={
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          color={link}
          trackColor={{ false: border, true: link }}
          thumbColor={value ? surface : muted}
        />
      }
    />
  );
}

export function SwitchField({
  name,
  ...text
}: {
  name: string;
  label: string;
  hint?: string;
}): ReactElement {
  const { field } = useController({ name });
  return <SwitchRow {...text} value={field.value} onChange={field.onChange} />;
}
