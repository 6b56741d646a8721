import { useEffect, useState } from 'react';
import { syncTrialReminder } from '@/hooks/plus/sync-trial-reminder';
import { useIsFocused } from 'expo-router';
import { useServices } from '@/hooks/useServices';
import { useStoredValue } from '@/hooks/useStoredValue';
import { entitlementStore } from '@/store/entitlement-store';
import { createTrialReminder } from '@/utils/billing/create-trial-reminder';

interface TrialReminderPermission {
  /** True if a trial reminder is still to come but notifications are off. */
  readonly isReminderBlocked: boolean;
  readonly enableReminder: () => Promise<void>;
}

export function useTrialReminderPermission(): TrialReminderPermission {
  const services = useServices();
  const record = useStoredValue(entitlementStore);
  const isFocused = useIsFocused();
  const [hasPermission, setHasPermission] = useState(true);

  // `record` changes on every foreground, which covers a return from the system settings.
  useEffect(() => {
    if (isFocused) services.notifications.hasPermission().then(setHasPermission, console.warn);
  }, [isFocused, record, services]);

  const enableReminder = async (): Promise<void> => {
    const isGranted = await services.notifications.requestPermission().catch(() => false);
    setHasPermission(isGranted);
    await (isGranted ? syncTrialReminder(services) : services.links.openSettings());
  };

  const reminder =
    record &&
    createTrialReminder(record.entitlement?.subscription, new Date(record.updatedAt.epochMs));
  return { isReminderBlocked: !hasPermission && reminder !== null, enableReminder };
}
