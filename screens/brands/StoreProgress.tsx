import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { usePalette } from '../../hooks/useThemedStyles';
import { layout } from '../../styles/layout';
import { sizes, spacing } from '../../styles/tokens';

/** Replaces a button while the store works. */
export function StoreProgress({ text }: { text: string }): ReactElement {
  return (
    <View aria-live="polite" style={styles.progress}>
      <ActivityIndicator aria-hidden color={usePalette().primary} />
      <AppText color="muted" style={layout.shrink}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    minHeight: sizes.mainButton,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
  },
});
