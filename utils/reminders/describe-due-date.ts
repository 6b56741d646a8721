import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDueTime } from '@/utils/reminders/due-date';
import { formatCount } from '@/utils/text/format-count';

const DAYS_PER_MONTH = 30.44;
const MAX_DAY_COUNT = 45;
const MAX_MONTH_COUNT = 23;

/** Returns "Overdue", "Due today", "Tomorrow", "In 12 days", "In 18 months" or "In 2 years". */
export function describeDueDate(dueDate: string, now: Date): { label: string; isDue: boolean } {
  const dayCount = differenceInCalendarDays(getDueTime(dueDate), now);
  if (dayCount <= 0) return { label: dayCount === 0 ? 'Due today' : 'Overdue', isDue: true };
  return { label: dayCount === 1 ? 'Tomorrow' : `In ${formatDuration(dayCount)}`, isDue: false };
}

function formatDuration(dayCount: number): string {
  if (dayCount <= MAX_DAY_COUNT) return formatCount(dayCount, 'day');
  const monthCount = Math.round(dayCount / DAYS_PER_MONTH);
  if (monthCount <= MAX_MONTH_COUNT && monthCount !== 12) return formatCount(monthCount, 'month');
  return formatCount(Math.round(monthCount / 12), 'year');
}
