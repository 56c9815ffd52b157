import type { ReactElement, ReactNode } from 'react';
import { BackHandler, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** Draws `children` above the whole window, including any sheet that is already open. */
export function WindowOverlay({ children }: { children: ReactNode }): ReactElement {
  // iOS cannot present a modal from a view controller that is already presenting one.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>
    );
  }
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={BackHandler.exitApp}>
      {children}
    </Modal>
  );
}
