import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { usePalette } from '../hooks/useThemedStyles';
import { textStyles } from '../styles/tokens';
import type { ColorName } from '../theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof textStyles;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  const colorName = color ?? (variant === 'secondary' ? 'muted' : 'text');
  return (
    <Text {...textProps} style={[textStyles[variant], { color: palette[colorName] }, style]} />
  );
}
