import { useEffect, useState } from 'react';
import { syncNotifications } from '@/hooks/reminders/sync-notifications';
import { useAction } from '@/hooks/useAction';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useServices } from '@/hooks/useServices';

interface NotificationPermission {
  readonly areNotificationsOff: boolean;
  readonly enableNotifications: () => void;
}

/** Reads the permission on each foreground, and when `isPaused` ends, as after a prompt. */
export function useNotificationPermission(isPaused: boolean): NotificationPermission {
  const services = useServices();
  const { notifications, links } = services;
  const isForeground = useIsForeground();
  const { runAction } = useAction();
  const [isGranted, setIsGranted] = useState(true);

  useEffect(() => {
    if (isForeground && !isPaused)
      notifications.hasPermission().then(setIsGranted, () => setIsGranted(false));
  }, [notifications, isForeground, isPaused]);

  const requestPermission = async (): Promise<void> => {
    if (!(await notifications.requestPermission())) return links.openSettings();
    setIsGranted(true);
    await syncNotifications(services);
  };

  return {
    areNotificationsOff: !isGranted,
    enableNotifications: () =>
      void runAction(requestPermission, {
        failureMessage: 'Turn on notifications in your phone’s settings.',
      }),
  };
}
