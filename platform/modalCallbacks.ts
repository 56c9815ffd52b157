import { Platform } from 'react-native';

type HiddenCallbackProps = { onDismiss(): void } | { onModalHide(): void };

/**
 * The props that make react-native-modal call `onHidden` once another sheet or picker can open.
 * On iOS `onModalHide` runs while the view controller is still presented, and UIKit then drops the
 * next presentation. `onDismiss` runs afterwards, but Android never calls it.
 */
export function getHiddenCallbackProps(onHidden: () => void): HiddenCallbackProps {
  return Platform.OS === 'ios' ? { onDismiss: onHidden } : { onModalHide: onHidden };
}
