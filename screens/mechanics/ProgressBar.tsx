import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/useThemedStyles';
import { radii, spacing } from '../../styles/tokens';
import type { ColorName } from '../../theme';

/** Decorative: the text beside it states the same value. `fraction` is capped at 1. */
export function ProgressBar({
  fraction,
  color,
}: {
  fraction: number;
  color: ColorName;
}): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: palette.inputFill }]}>
      <View style={{ flex: Math.min(1, fraction), backgroundColor: palette[color] }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    height: 6,
    marginVertical: spacing.tiny,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
});
