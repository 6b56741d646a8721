import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

export interface ToastAction {
  readonly label: string;
  readonly onPress: () => void;
}

export function showToast(type: 'success' | 'error', message: string, action?: ToastAction): void {
  const visibilityTime = type === 'error' || action ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.show({ type, text1: message, props: { action }, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}
