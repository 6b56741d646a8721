import { addDays } from 'date-fns/addDays';
import { addYears } from 'date-fns/addYears';
import { z } from 'zod';
import { convertToDueDate, getDueTime } from '@/utils/reminders/due-date';
import { reminderSchema } from '@/utils/reminders/reminder-schema';

const MAX_YEARS_AHEAD = 15;

export interface DueDateFormValues {
  readonly dueDate: string;
}

/** The first and last due times that a user can choose at `now`. */
export function getDueTimeRange(now: Date): { minimumDate: Date; maximumDate: Date } {
  const todayDueTime = getDueTime(convertToDueDate(now));
  return {
    minimumDate: todayDueTime > now ? todayDueTime : addDays(todayDueTime, 1),
    maximumDate: addYears(todayDueTime, MAX_YEARS_AHEAD),
  };
}

/** Calls `getNow` on each validation, since a form can stay open past the date that it shows. */
export function createDueDateFormSchema(
  getNow: () => Date,
): z.ZodType<DueDateFormValues, DueDateFormValues> {
  return z.object({
    dueDate: reminderSchema.shape.dueDate
      .refine(
        (dueDate) => getDueTime(dueDate) >= getDueTimeRange(getNow()).minimumDate,
        'It’s too late for that date. Choose a later one.',
      )
      .refine(
        (dueDate) => getDueTime(dueDate) <= getDueTimeRange(getNow()).maximumDate,
        `Choose a date within ${MAX_YEARS_AHEAD} years.`,
      ),
  });
}
