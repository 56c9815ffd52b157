import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../hooks/useThemedStyles';
import { BrandMark } from './BrandMark';

/** Shown while the stored records are read. */
export function LaunchView(): ReactElement {
  return (
    <View style={[styles.view, { backgroundColor: usePalette().background }]}>
      <BrandMark size={88} />
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
