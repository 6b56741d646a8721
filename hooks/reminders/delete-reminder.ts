import { showToast } from '@/hooks/show-toast';
import { reminderStore } from '@/store/reminder-store';
import type { Calendar } from '@/types/calendar.types';
import type { Reminder } from '@/types/reminder.types';
import type { Services } from '@/types/services.types';

/** Deletes `reminder`, then its event, and tells the user the outcome. Rejects only if the store does. */
export async function deleteReminder(
  { calendar, dialogs }: Services,
  { id, calendarEventId }: Reminder,
): Promise<void> {
  await reminderStore.deleteRecords([id]);
  if (!calendarEventId || (await tryDeleteEvent(calendar, calendarEventId))) {
    showToast('success', 'Reminder deleted');
    return;
  }
  void dialogs.askChoice({
    title: 'Reminder deleted',
    message: 'Swatchlight can’t reach your calendar, so delete the event in your calendar app.',
    choices: [],
    cancelLabel: 'OK',
  });
}

async function tryDeleteEvent(calendar: Calendar, eventId: string): Promise<boolean> {
  try {
    // Android revokes the permissions of an app that is unused for some months.
    if (!(await calendar.requestPermission())) return false;
    await calendar.deleteEvent(eventId);
    return true;
  } catch (error) {
    console.warn(`Deleting calendar event ${eventId} failed`, error);
    return false;
  }
}
