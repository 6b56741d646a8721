import { addMinutes } from 'date-fns/addMinutes';
import type { CalendarEvent } from '@/types/calendar.types';
import type { CatalogColor } from '@/types/catalog.types';
import type { Reminder } from '@/types/reminder.types';
import { describeReorder } from '@/utils/reminders/describe-reorder';
import { getDueTime } from '@/utils/reminders/due-date';

const EVENT_DURATION_MINUTES = 30;

/** The event names only the paint: a calendar may sync to a server, and rooms stay on the device. */
export function createReminderEvent(reminder: Reminder, paint: CatalogColor | null): CalendarEvent {
  const { title, body } = describeReorder(paint);
  const startDate = getDueTime(reminder.dueDate);
  return { title, notes: body, startDate, endDate: addMinutes(startDate, EVENT_DURATION_MINUTES) };
}
