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
    <View style={layout.spreadRow}>
      <AppText variant={isEmphasized ? 'rowTitle' : 'body'} color={isEmphasized ? 'text' : 'muted'}>
        {label}
      </AppText>
      <AppText variant={isEmphasized ? 'metric' : 'body'} style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
