import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { layout } from '../styles/layout';
import { radii, sizes, spacing } from '../styles/tokens';
import type { Palette } from '../theme';
import { AppText } from './AppText';
import type { RadioGroupProps } from './radioGroup';

/** Chooses one of several filters from a row that scrolls sideways. */
export function FilterChips<Value>({
  options,
  value,
  onChange,
}: RadioGroupProps<Value>): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View role="radiogroup">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.row}
      >
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={({ pressed }) => [styles.target, pressed && layout.pressed]}
            >
              <View style={[styles.chip, isSelected && styles.selected]}>
                <AppText variant="label" color={isSelected ? 'primary' : 'muted'}>
                  {option.label}
                </AppText>
              </View>
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    target: {
      minHeight: sizes.touchTarget,
      minWidth: sizes.touchTarget,
      justifyContent: 'center',
      paddingVertical: spacing.tiny,
    },
    chip: {
      paddingHorizontal: 14,
      paddingVertical: spacing.small,
      borderRadius: radii.pill,
      borderWidth: 1,
      borderColor: palette.inputFill,
      backgroundColor: palette.inputFill,
    },
    selected: { borderColor: palette.primary, backgroundColor: palette.primaryTint },
  });
