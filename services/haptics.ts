import { impactAsync, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { Haptics } from '@/types/device.types';

const PLAYERS = {
  tap: () => impactAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const haptics: Haptics = {
  // A device without a vibration motor rejects, and the action goes on without feedback.
  playFeedback: (kind) => void PLAYERS[kind]().catch(() => undefined),
};
