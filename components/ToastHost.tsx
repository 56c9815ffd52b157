import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { sizes, spacing } from '../styles/tokens';
import { Notice } from './Notice';

function renderToast(tone: 'success' | 'error', text = ''): ReactElement {
  return (
    <View aria-live="polite" style={styles.toast}>
      <Notice tone={tone} text={text} />
    </View>
  );
}

const toastConfig: ToastConfig = {
  success: ({ text1 }) => renderToast('success', text1),
  error: ({ text1 }) => renderToast('error', text1),
};

/** High enough to clear the tab bar and a pinned button. */
const bottomBarHeight = 84;

export function ToastHost(): ReactElement {
  return (
    <Toast
      config={toastConfig}
      position="bottom"
      bottomOffset={useSafeAreaInsets().bottom + bottomBarHeight}
    />
  );
}

const styles = StyleSheet.create({
  toast: { width: '100%', maxWidth: sizes.portraitContentWidth, paddingHorizontal: spacing.page },
});
