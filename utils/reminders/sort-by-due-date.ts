import type { Reminder } from '@/types/reminder.types';

/** Earliest first. */
export function sortByDueDate(reminders: readonly Reminder[]): Reminder[] {
  return [...reminders].sort(
    (first, second) =>
      Number(first.dueDate > second.dueDate) - Number(first.dueDate < second.dueDate),
  );
}
