import { createDevStore } from '@/dev/create-dev-store';
import { fakeClock } from '@/dev/fakeClock';
import type { LocalNotification, Notifications } from '@/types/device.types';

interface NotificationState {
  readonly permission: 'undetermined' | 'granted' | 'denied';
  readonly scheduled: readonly (Omit<LocalNotification, 'date'> & { readonly date: string })[];
}

export const useNotificationState = createDevStore<NotificationState>('notifications', {
  permission: 'undetermined',
  scheduled: [],
});

const { getState, setState } = useNotificationState;
const openListeners = new Set<(path: string) => void>();

export function simulateNotificationTap(path: string): void {
  for (const listener of openListeners) listener(path);
}

function listOtherNotifications(id: string): NotificationState['scheduled'] {
  return getState().scheduled.filter((notification) => notification.id !== id);
}

export const fakeNotifications: Notifications = {
  hasPermission: async () => getState().permission === 'granted',
  async requestPermission() {
    if (getState().permission === 'undetermined') setState({ permission: 'granted' });
    return getState().permission === 'granted';
  },
  async scheduleNotification(notification) {
    const date = notification.date.toISOString();
    if (notification.date <= fakeClock.getNow())
      throw new Error(`date ${date} is not in the future`);
    setState({
      scheduled: [...listOtherNotifications(notification.id), { ...notification, date }],
    });
  },
  async cancelNotification(id) {
    setState({ scheduled: listOtherNotifications(id) });
  },
  listScheduledIds: async () => getState().scheduled.map(({ id }) => id),
  addOpenListener(listener) {
    openListeners.add(listener);
    return () => void openListeners.delete(listener);
  },
};
