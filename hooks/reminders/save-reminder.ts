import { reportReminderProblem } from '@/hooks/reminders/report-reminder-problem';
import { syncNotifications } from '@/hooks/reminders/sync-notifications';
import { syncReminderEvent } from '@/hooks/reminders/sync-reminder-event';
import { showToast } from '@/hooks/show-toast';
import { reminderStore } from '@/store/reminder-store';
import type { Reminder } from '@/types/reminder.types';
import type { Services } from '@/types/services.types';
import { formatDueDate } from '@/utils/reminders/due-date';

/**
 * Stores `reminder`, then adds its event and notification and tells the user the outcome.
 * Rejects only if the store does, so no later failure can lose the reminder.
 */
export async function saveReminder(services: Services, reminder: Reminder): Promise<void> {
  await reminderStore.saveRecord(reminder);

  const calendarOutcome = await syncReminderEvent(services.calendar, reminder.id);
  const areNotificationsOff = !(await services.notifications
    .requestPermission()
    .catch(() => false));
  await syncNotifications(services);

  if (calendarOutcome !== 'added' || areNotificationsOff) {
    void reportReminderProblem(services, {
      title: 'Reminder saved',
      calendarOutcome,
      areNotificationsOff,
    });
    return;
  }
  services.haptics.playFeedback('success');
  showToast('success', `Reminder set for ${formatDueDate(reminder.dueDate)}`);
}
