import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { layout } from '../styles/layout';
import { spacing } from '../styles/tokens';

/** Two panes side by side in a wide window, and one above the other on a phone. */
export function TwoPane({ first, second }: { first: ReactNode; second: ReactNode }): ReactElement {
  const { isTwoPane } = useWindowLayout();
  const paneStyle = [layout.stack, isTwoPane && layout.fill];
  return (
    <View style={isTwoPane ? styles.sideBySide : layout.stack}>
      <View style={paneStyle}>{first}</View>
      <View style={paneStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.page },
});
