import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

/** A month's length depends on `start`. */
export function countPeriodDays(period: Duration, start: Date): number {
  return differenceInCalendarDays(add(start, period), start);
}
