import { useNotificationLinks } from '@/hooks/useNotificationLinks';

/** The work that belongs to no screen. As a leaf, its updates render nothing else again. */
export function BackgroundSync(): null {
  useNotificationLinks();
  return null;
}
