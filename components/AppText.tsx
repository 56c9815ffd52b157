import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { usePalette } from '../hooks/useThemedStyles';
import { maxFontScales, textStyles } from '../styles/tokens';
import type { ColorName } from '../theme';

type TextVariant = keyof typeof textStyles;

const maxScaleByVariant: Partial<Record<TextVariant, number>> = {
  screenTitle: maxFontScales.title,
  pushedTitle: maxFontScales.title,
  metric: maxFontScales.title,
  headline: maxFontScales.headline,
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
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
    <Text
      maxFontSizeMultiplier={maxScaleByVariant[variant] ?? maxFontScales.body}
      {...textProps}
      style={[textStyles[variant], { color: palette[colorName] }, style]}
    />
  );
}
