import { Switch } from '@rneui/themed';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Pressable, StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/useThemedStyles';
import { layout } from '../../styles/layout';
import { ListRow } from '../ListRow';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, because the native control is smaller than a touch target. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactElement {
  const { link, muted, border, surface } = usePalette();
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={({ pressed }) => pressed && layout.pressed}
    >
      <ListRow
        title={label}
        subtitle={hint}
        trailing={
          <View aria-hidden style={styles.indicator}>
            <Switch
              value={value}
              color={link}
              trackColor={{ false: border, true: link }}
              thumbColor={value ? surface : muted}
            />
          </View>
        }
      />
    </Pressable>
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

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
