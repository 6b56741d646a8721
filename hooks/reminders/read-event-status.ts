import type { Calendar } from '@/types/calendar.types';
import type { Reminder, ReminderEventStatus } from '@/types/reminder.types';
import { getDueTime } from '@/utils/reminders/due-date';

/** Less than a day with a daylight saving change, so that travel alone does not outdate an event. */
const MAX_START_OFFSET_MS = 22 * 60 * 60 * 1000;

/** Never prompts for the permission, and never rejects. */
export async function readEventStatus(
  calendar: Calendar,
  { calendarEventId, dueDate }: Reminder,
): Promise<ReminderEventStatus> {
  if (!calendarEventId) return 'missing';
  try {
    if (!(await calendar.hasPermission())) return 'unknown';
    const startDate = await calendar.getEventStartDate(calendarEventId);
    if (!startDate) return 'missing';
    const offsetMs = Math.abs(startDate.getTime() - getDueTime(dueDate).getTime());
    return offsetMs <= MAX_START_OFFSET_MS ? 'current' : 'outdated';
  } catch (error) {
    console.warn(`Reading calendar event ${calendarEventId} failed`, error);
    return 'unknown';
  }
}
