import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` each time that it changes while the screen is in front. */
export function useAnnouncement(message: string | null): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (message && isFocused) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isFocused]);
}
