import { router, type Href } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '@/hooks/useServices';

/** Opens the screen that a tapped notification names. */
export function useNotificationLinks(): void {
  const { notifications } = useServices();
  useEffect(
    () => notifications.addOpenListener((path) => router.navigate(path as Href)),
    [notifications],
  );
}
