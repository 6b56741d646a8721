import { useEffect } from 'react';
import { syncNotifications } from '@/hooks/reminders/sync-notifications';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useServices } from '@/hooks/useServices';
import { reminderStore } from '@/store/reminder-store';

/** Keeps the reminders' notifications scheduled: on launch, on foreground and after every write. */
export function useReminderSync(): void {
  const services = useServices();
  useForegroundEffect(() => void syncNotifications(services));
  useEffect(() => reminderStore.subscribe(() => void syncNotifications(services)), [services]);
}
