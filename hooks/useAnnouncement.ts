import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `message` to screen readers each time that it changes while the screen is focused. */
export function useAnnouncement(message: string | null): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (message && isFocused) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isFocused]);
}
