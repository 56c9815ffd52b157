import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { usePalette, useThemedStyles } from '../hooks/useThemedStyles';
import { maxFontScales, radii, spacing, textStyles } from '../styles/tokens';
import type { Palette } from '../theme';
import { Icon } from './Icon';
import { IconAction } from './IconAction';

interface SearchFieldProps {
  value: string;
  onChange(value: string): void;
  placeholder: string;
  /** Shown at the end while the field is empty. */
  action?: ReactNode;
}

export function SearchField({
  value,
  onChange,
  placeholder,
  action,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.field}>
      <Icon name="search-outline" color="muted" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChange}
        placeholder={placeholder}
        placeholderTextColor={usePalette().muted}
        maxFontSizeMultiplier={maxFontScales.body}
        maxLength={100}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value ? (
        <IconAction
          icon="close-circle"
          variant="plain"
          color="muted"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      ) : (
        action
      )}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.small,
      paddingLeft: spacing.medium,
      borderRadius: radii.control,
      backgroundColor: palette.inputFill,
    },
    input: {
      ...textStyles.input,
      fontSize: 16,
      flex: 1,
      minWidth: 0,
      minHeight: 48,
      color: palette.text,
    },
  });
