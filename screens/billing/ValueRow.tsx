import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { layout } from '../../styles/layout';

interface ValueRowProps {
  label: string;
  value: string;
  isEmphasized?: boolean;
}

export function ValueRow({ label, value, isEmphasized }: ValueRowProps): ReactElement {
  return (
    <View style={[layout.spreadRow, styles.row]}>
      <AppText
        variant={isEmphasized ? 'rowTitle' : 'body'}
        color={isEmphasized ? 'text' : 'muted'}
        style={layout.shrink}
      >
        {label}
      </AppText>
      <AppText variant={isEmphasized ? 'metric' : 'body'} style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // A value that does not fit beside its label moves under it.
  row: { flexWrap: 'wrap', rowGap: 0 },
  value: { flexShrink: 1, marginLeft: 'auto', textAlign: 'right', fontVariant: ['tabular-nums'] },
});
