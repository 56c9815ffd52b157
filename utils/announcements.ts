import { AccessibilityInfo } from 'react-native';

/** Speaks `text` in a screen reader. Neither platform announces `role="alert"`, and iOS ignores `aria-live`. */
export function announceText(text: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}
