import { StyleSheet } from 'react-native';
import { spacing } from './tokens';

/** Styles that do not depend on the theme and that many components need. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  wrappingRow: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: spacing.small },
  spreadRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.small,
  },
  stack: { gap: spacing.medium },
  tightStack: { gap: spacing.small },
  centeredText: { textAlign: 'center' },
  hidden: { opacity: 0, pointerEvents: 'none' },
  pressed: { opacity: 0.6 },
});
