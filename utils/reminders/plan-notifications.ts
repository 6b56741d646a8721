import type { Reminder } from '@/types/reminder.types';
import { getDueTimeRange } from '@/utils/reminders/create-due-date-form-schema';
import { convertToDueDate, getDueTime } from '@/utils/reminders/due-date';
import { sortByDueDate } from '@/utils/reminders/sort-by-due-date';

/** iOS keeps 64 pending notifications for an app, and the trial reminder needs one. */
const MAX_SCHEDULED_COUNT = 60;
const ID_PREFIX = 'touch-up/';

interface NotificationPlan {
  readonly staleIds: readonly string[];
  readonly unscheduledReminders: readonly Reminder[];
}

/** The id changes with the paint, the date and the time zone, which makes the old one stale. */
export function getNotificationId({ id, colorId, dueDate }: Reminder): string {
  return `${ID_PREFIX}${id}/${colorId}/${getDueTime(dueDate).getTime()}`;
}

/** Compares the nearest future reminders with `scheduledIds`. Other features' ids are ignored. */
export function planNotifications(
  reminders: readonly Reminder[],
  scheduledIds: readonly string[],
  now: Date,
): NotificationPlan {
  const today = convertToDueDate(now);
  const firstFutureDate = convertToDueDate(getDueTimeRange(now).minimumDate);
  const nearestReminders = sortByDueDate(
    reminders.filter(({ dueDate }) => dueDate >= firstFutureDate),
  ).slice(0, MAX_SCHEDULED_COUNT);
  // Android's inexact alarms fire late, so one that was due this morning may still be pending.
  const lateReminders = reminders.filter(
    ({ dueDate }) => dueDate === today && dueDate < firstFutureDate,
  );
  const retainedIds = new Set([...nearestReminders, ...lateReminders].map(getNotificationId));
  return {
    staleIds: scheduledIds.filter((id) => id.startsWith(ID_PREFIX) && !retainedIds.has(id)),
    unscheduledReminders: nearestReminders.filter(
      (reminder) => !scheduledIds.includes(getNotificationId(reminder)),
    ),
  };
}
