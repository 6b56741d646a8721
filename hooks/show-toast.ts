import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

export interface ToastAction {
  readonly label: string;
  readonly onPress: () => void;
}

let isLastToastError = false;

/**
 * A toast with `action` takes touches, so it appears above the footer, where no control is pinned.
 * Any other appears below the header, clear of sheets and the keyboard.
 */
export function showToast(type: 'success' | 'error', message: string, action?: ToastAction): void {
  isLastToastError = type === 'error';
  Toast.show({
    type,
    text1: message,
    props: { action },
    position: action ? 'bottom' : 'top',
    visibilityTime: isLastToastError || action ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

/** An error stays for its full duration, so that a stray touch cannot hide a failed save. */
export function hideSuccessToast(): void {
  if (!isLastToastError) Toast.hide();
}
