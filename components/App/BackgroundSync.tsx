import { useOrderSync } from '@/hooks/orders/useOrderSync';
import { useEntitlementSync } from '@/hooks/plus/useEntitlementSync';
import { useReminderSync } from '@/hooks/reminders/useReminderSync';
import { useCatalogRefresh } from '@/hooks/useCatalogRefresh';
import { useNotificationLinks } from '@/hooks/useNotificationLinks';

/** The work that belongs to no screen. As a leaf, its updates render nothing else again. */
export function BackgroundSync(): null {
  useEntitlementSync();
  useOrderSync();
  useReminderSync();
  useCatalogRefresh();
  useNotificationLinks();
  return null;
}
