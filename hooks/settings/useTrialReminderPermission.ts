import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { syncTrialReminder } from '@/hooks/plus/sync-trial-reminder';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useServices } from '@/hooks/useServices';
import { useStoredValue } from '@/hooks/useStoredValue';
import { entitlementStore } from '@/store/entitlement-store';
import { createTrialReminder } from '@/utils/billing/create-trial-reminder';

interface TrialReminderPermission {
  /** True if a trial reminder is in the future but notifications are off. */
  readonly isReminderBlocked: boolean;
  readonly enableReminder: () => void;
}

/** Also schedules the trial reminder once notifications are turned on. */
export function useTrialReminderPermission(): TrialReminderPermission {
  const services = useServices();
  const record = useStoredValue(entitlementStore);
  const { areNotificationsOff, enableNotifications } = useNotificationPermission(!useIsFocused());

  useEffect(() => {
    if (!areNotificationsOff) void syncTrialReminder(services);
  }, [areNotificationsOff, services]);

  const reminder =
    record &&
    createTrialReminder(record.entitlement?.subscription, new Date(record.updatedAt.epochMs));
  return {
    isReminderBlocked: areNotificationsOff && reminder !== null,
    enableReminder: enableNotifications,
  };
}
