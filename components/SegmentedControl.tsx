import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { layout } from '../styles/layout';
import { radii, sizes, spacing } from '../styles/tokens';
import type { Palette } from '../theme';
import { AppText } from './AppText';
import type { RadioGroupProps } from './radioGroup';

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: RadioGroupProps<Value>): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.segment,
              isSelected && styles.selected,
              pressed && layout.pressed,
            ]}
          >
            <AppText
              variant="rowTitle"
              color={isSelected ? 'text' : 'muted'}
              style={layout.centeredText}
            >
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      borderRadius: radii.control,
      backgroundColor: palette.inputFill,
    },
    segment: {
      // A segment is as wide as its label, so long labels wrap as whole segments.
      flexGrow: 1,
      maxWidth: '100%',
      paddingHorizontal: spacing.tiny,
      minHeight: sizes.touchTarget,
      justifyContent: 'center',
      borderRadius: radii.control,
      borderWidth: 3,
      borderColor: palette.inputFill,
    },
    selected: { backgroundColor: palette.raisedFill },
  });
