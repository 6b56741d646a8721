import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifications } from '@/types/device.types';

const CHANNEL_ID = 'reminders';

/** Local notifications only: the app never requests a push token. */
export function createNotifications(): Notifications {
  // Without a handler, a notification that is due while the app is open stays hidden.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    hasPermission: async () => (await ExpoNotifications.getPermissionsAsync()).granted,
    async requestPermission() {
      await createChannel();
      return (await ExpoNotifications.requestPermissionsAsync()).granted;
    },
    async scheduleNotification({ id, title, body, date, path }) {
      await createChannel();
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { path } },
        trigger: {
          type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
          date,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancelNotification: ExpoNotifications.cancelScheduledNotificationAsync,
    async listScheduledIds() {
      const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
    addOpenListener,
  };
}

/** Android 13 shows the permission prompt only once a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
  });
}

function addOpenListener(listener: (path: string) => void): () => void {
  const handleResponse = (response: ExpoNotifications.NotificationResponse | null): void => {
    const path = response?.notification.request.content.data?.path;
    if (typeof path !== 'string') return;
    ExpoNotifications.clearLastNotificationResponse();
    listener(path);
  };
  handleResponse(ExpoNotifications.getLastNotificationResponse());
  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
