import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { usePalette } from '../hooks/useThemedStyles';
import { layout } from '../styles/layout';
import { radii, sizes } from '../styles/tokens';
import type { ColorName } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconActionProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: 'tinted' | 'plain';
  color?: ColorName;
}

export function IconAction({
  icon,
  label,
  onPress,
  variant = 'tinted',
  color,
}: IconActionProps): ReactElement {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        variant === 'tinted' && { backgroundColor: palette.primaryTint },
        pressed && layout.pressed,
      ]}
    >
      <Icon name={icon} size={24} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
