import { useCatalogRefresh } from '@/hooks/useCatalogRefresh';
import { useEntitlementSync } from '@/hooks/plus/useEntitlementSync';
import { useNotificationLinks } from '@/hooks/useNotificationLinks';
import { useOrderSync } from '@/hooks/orders/useOrderSync';
import { useReminderSync } from '@/hooks/reminders/useReminderSync';

/** The work that belongs to no screen. As a leaf, its updates render nothing else again. */
export function BackgroundSync(): null {
  useEntitlementSync();
  useOrderSync();
  useReminderSync();
  useCatalogRefresh();
  useNotificationLinks();
  return null;
}
