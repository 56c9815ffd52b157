import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastAnimationConfig, type ToastConfig } from 'react-native-toast-message';
import { radii, sizes, spacing, type Tone } from '../styles/tokens';
import type { IconName } from './Icon';
import { Notice } from './Notice';

function renderToast(tone: Tone, text = '', icon?: IconName): ReactElement {
  return (
    <View style={styles.toast}>
      <View style={styles.shadow}>
        <Notice tone={tone} text={text} icon={icon} />
      </View>
    </View>
  );
}

const toastConfig: ToastConfig = {
  success: ({ text1 }) => renderToast('success', text1),
  error: ({ text1 }) => renderToast('error', text1),
  notification: ({ text1 }) => renderToast('primary', text1, 'notifications'),
};

/** High enough to clear the tab bar and a pinned button. */
const bottomBarHeight = 84;

const instantAnimation: ToastAnimationConfig = { type: 'timing', duration: 0 };

export function ToastHost(): ReactElement {
  return (
    <Toast
      config={toastConfig}
      animationConfig={useReducedMotion() ? instantAnimation : undefined}
      position="bottom"
      bottomOffset={useSafeAreaInsets().bottom + bottomBarHeight}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '100%',
    maxWidth: sizes.portraitContentWidth,
    paddingHorizontal: spacing.page,
    // A toast slides across the pinned button and rests on the content, which must stay tappable.
    pointerEvents: 'none',
  },
  shadow: { borderRadius: radii.control, boxShadow: '0 4px 16px rgba(0, 0, 0, 0.35)' },
});
