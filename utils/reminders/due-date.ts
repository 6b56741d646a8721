import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/**
 * The moment at which a reminder is due: 09:00 in the device's time zone. An all-day event would
 * need UTC midnight on Android and local midnight on iOS, and lands on the wrong day otherwise.
 */
export function getDueTime(dueDate: string): Date {
  return parseISO(`${dueDate}T09:00`);
}

/** Returns the local calendar day of `date` as `YYYY-MM-DD`. */
export function convertToDueDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

/** Returns "Mar 14, 2027". */
export function formatDueDate(dueDate: string): string {
  return format(getDueTime(dueDate), 'MMM d, yyyy');
}
