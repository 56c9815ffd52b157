import { Button } from '@rneui/themed';
import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../hooks/useThemedStyles';
import { maxFontScales, radii, sizes, spacing, textStyles } from '../styles/tokens';
import type { ColorName } from '../theme';
import { Icon, type IconName } from './Icon';

const variants = {
  primary: { text: 'onPrimary', fill: 'primary', border: 'primary' },
  secondary: { text: 'primary', fill: 'surface', border: 'border' },
  danger: { text: 'onPrimary', fill: 'error', border: 'error' },
  plain: { text: 'link' },
} satisfies Record<string, { text: ColorName; fill?: ColorName; border?: ColorName }>;

interface ActionButtonProps {
  title: string;
  onPress(): void;
  variant?: keyof typeof variants;
  icon?: IconName;
  /** 44 points high in place of 50, for a row of actions. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function ActionButton(props: ActionButtonProps): ReactElement {
  const { title, onPress, variant = 'primary', icon, isCompact, isLoading, isDisabled } = props;
  const palette = usePalette();
  const colors: { text: ColorName; fill?: ColorName; border?: ColorName } = variants[variant];
  const fillStyle = {
    backgroundColor: colors.fill ? palette[colors.fill] : 'transparent',
    borderColor: colors.border ? palette[colors.border] : 'transparent',
  };
  const textStyle = [styles.title, { color: palette[colors.text] }];
  return (
    <Button
      title={title}
      accessibilityLabel={title}
      icon={icon && <Icon name={icon} size={18} color={colors.text} />}
      onPress={() => onPress()}
      loading={isLoading}
      loadingProps={{ color: palette[colors.text] }}
      disabled={isDisabled}
      radius={radii.control}
      buttonStyle={[styles.button, isCompact && styles.compact, fillStyle]}
      disabledStyle={[fillStyle, styles.disabled]}
      titleProps={{ maxFontSizeMultiplier: maxFontScales.body }}
      titleStyle={textStyle}
      disabledTitleStyle={textStyle}
    />
  );
}

/** Buttons that share a row, and wrap when their titles do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, child => child && <View style={styles.rowItem}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  rowItem: { flexGrow: 1, maxWidth: '100%' },
  button: {
    minHeight: sizes.mainButton,
    paddingHorizontal: spacing.small,
    borderWidth: 1,
    gap: 6,
  },
  compact: { minHeight: sizes.touchTarget },
  disabled: { opacity: 0.45 },
  title: { ...textStyles.sectionTitle, fontWeight: 'normal', flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
});
