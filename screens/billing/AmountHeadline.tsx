import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { formatCents } from '../../domain/format';
import { layout } from '../../styles/layout';

interface AmountHeadlineProps {
  label: string;
  cents: number;
  /** Moves under an amount that leaves it no room. */
  badge: ReactElement;
}

export function AmountHeadline({ label, cents, badge }: AmountHeadlineProps): ReactElement {
  return (
    <View style={[layout.spreadRow, styles.row]}>
      <View style={layout.shrink}>
        <AppText variant="secondary">{label}</AppText>
        <AppText variant="headline">{formatCents(cents)}</AppText>
      </View>
      {badge}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
});
