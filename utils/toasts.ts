import Toast from 'react-native-toast-message';

// A toast is drawn under an open sheet, so a sheet shows its own errors inline.

export function showSuccessToast(text: string): void {
  Toast.show({ type: 'success', text1: text, visibilityTime: 2500 });
}

export function showErrorToast(text: string): void {
  Toast.show({ type: 'error', text1: text, visibilityTime: 6000 });
}

export function showNotificationToast(text: string): void {
  Toast.show({ type: 'notification', text1: text, visibilityTime: 8000 });
}
