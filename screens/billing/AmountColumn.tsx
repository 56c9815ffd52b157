import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';

/** A row's amount above its badges. With large text they are under the row's text, side by side. */
export function AmountColumn({ children }: { children: ReactNode }): ReactElement {
  const { isLargeText } = useWindowLayout();
  return (
    <View style={isLargeText ? [layout.wrappingRow, layout.shrink] : styles.column}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-end', gap: spacing.tiny / 2 },
});
