import { Mutex } from 'async-mutex';
import { readPaint } from '@/hooks/reminders/read-paint';
import { reminderStore } from '@/store/reminder-store';
import type { Services } from '@/types/services.types';
import { describeReorder } from '@/utils/reminders/describe-reorder';
import { getDueTime } from '@/utils/reminders/due-date';
import { getNotificationId, planNotifications } from '@/utils/reminders/plan-notifications';

type SyncServices = Pick<Services, 'clock' | 'notifications'>;

const mutex = new Mutex();

/** Makes the pending notifications match the stored reminders. The next sync retries a failure. */
export function syncNotifications(services: SyncServices): Promise<void> {
  return mutex
    .runExclusive(() => applyNotificationPlan(services))
    .catch((error: unknown) => console.warn('Reminder notification sync failed', error));
}

async function applyNotificationPlan({ clock, notifications }: SyncServices): Promise<void> {
  const scheduledIds = await notifications.listScheduledIds();
  const plan = planNotifications(reminderStore.listRecords(), scheduledIds, clock.getNow());
  for (const id of plan.staleIds) await notifications.cancelNotification(id);
  if (!(await notifications.hasPermission())) return;
  for (const reminder of plan.unscheduledReminders) {
    const paint = readPaint(reminder.colorId);
    await notifications.scheduleNotification({
      ...describeReorder(paint),
      id: getNotificationId(reminder),
      date: getDueTime(reminder.dueDate),
      path: paint ? `/color/${paint.id}` : '/reminders',
    });
  }
}
