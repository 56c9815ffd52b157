import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { layout } from '../../styles/layout';
import { radii } from '../../styles/tokens';
import type { Palette } from '../../theme';

/** `progress` is from 0 to 1. */
export function ImportProgress({
  label,
  progress,
}: {
  label: string;
  progress: number;
}): ReactElement {
  const styles = useThemedStyles(createStyles);
  const percent = Math.floor(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={layout.tightStack}
    >
      <View style={layout.spreadRow}>
        <AppText variant="rowTitle" style={layout.shrink}>
          {label}
        </AppText>
        <AppText variant="metric">{`${percent}%`}</AppText>
      </View>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    track: { borderRadius: radii.pill, backgroundColor: palette.inputFill },
    bar: { height: 8, borderRadius: radii.pill, backgroundColor: palette.primary },
  });
