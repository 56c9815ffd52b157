import Toast from 'react-native-toast-message';
import { announceText } from './announcements';

// A toast is drawn under an open sheet, so a sheet shows its own errors inline.

function showToast(type: string, text: string, visibilityTime: number): void {
  Toast.show({ type, text1: text, visibilityTime });
  announceText(text);
}

export function showSuccessToast(text: string): void {
  showToast('success', text, 2500);
}

export function showErrorToast(text: string): void {
  showToast('error', text, 6000);
}

export function showNotificationToast(text: string): void {
  showToast('notification', text, 8000);
}
