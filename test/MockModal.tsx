import { useEffect, useRef } from 'react';
import { View, type ModalProps } from 'react-native';

/** React Native's own mock never calls `onDismiss`, which iOS calls after `visible` turns false. */
export function MockModal({ visible = true, onDismiss, ...props }: ModalProps) {
  const wasVisible = useRef(visible);
  useEffect(() => {
    if (wasVisible.current && !visible) {
      onDismiss?.();
    }
    wasVisible.current = visible;
  }, [visible, onDismiss]);
  return visible ? <View {...props} /> : null;
}
