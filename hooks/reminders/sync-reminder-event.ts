import { Mutex } from 'async-mutex';
import { readEventStatus } from '@/hooks/reminders/read-event-status';
import { readPaint } from '@/hooks/reminders/read-paint';
import { reminderStore } from '@/store/reminder-store';
import type { Calendar } from '@/types/calendar.types';
import type { CalendarOutcome } from '@/types/reminder.types';
import { createReminderEvent } from '@/utils/reminders/create-reminder-event';

const mutex = new Mutex();

/** Gives a stored reminder exactly one event, on its due date. Never rejects. */
export function syncReminderEvent(
  calendar: Calendar,
  reminderId: string,
): Promise<CalendarOutcome> {
  return mutex
    .runExclusive(() => replaceEvent(calendar, reminderId))
    .catch((error: unknown) => {
      console.warn(`Syncing the calendar event of reminder ${reminderId} failed`, error);
      return 'failed';
    });
}

async function replaceEvent(calendar: Calendar, reminderId: string): Promise<CalendarOutcome> {
  if (!(await calendar.requestPermission())) return 'denied';
  const reminder = reminderStore.getRecord(reminderId);
  if (!reminder) return 'failed';
  if ((await readEventStatus(calendar, reminder)) === 'current') return 'added';

  if (reminder.calendarEventId) await calendar.deleteEvent(reminder.calendarEventId);
  const calendarEventId = await calendar.createEvent(
    createReminderEvent(reminder, readPaint(reminder.colorId)),
  );
  if (!calendarEventId) return 'no-calendar';
  try {
    await reminderStore.updateRecord(reminderId, (current) => ({ ...current, calendarEventId }));
    return 'added';
  } finally {
    // The app could never delete an event whose id it did not store.
    const isStored = reminderStore.getRecord(reminderId)?.calendarEventId === calendarEventId;
    if (!isStored) await calendar.deleteEvent(calendarEventId);
  }
}
