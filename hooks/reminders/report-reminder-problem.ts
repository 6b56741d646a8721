import type { CalendarOutcome } from '@/types/reminder.types';
import type { Services } from '@/types/services.types';

const CALENDAR_MESSAGES: Readonly<Record<CalendarOutcome, string>> = {
  added: 'It’s in your calendar.',
  denied:
    'Calendar access is off. Allow full access in Settings, then add the event from Reminders on the Rooms tab.',
  'no-calendar':
    'This phone has no calendar that accepts new events. Set one up, then add the event from Reminders on the Rooms tab.',
  failed: 'Your calendar couldn’t be updated. Try again from Reminders on the Rooms tab.',
};
const NOTIFICATIONS_OFF_MESSAGE =
  'Notifications are off, so Swatchlight can’t alert you on the day.';

interface ReminderProblem {
  readonly title: string;
  readonly calendarOutcome: CalendarOutcome;
  readonly areNotificationsOff?: boolean;
}

/** Explains what a saved reminder lacks, and offers the system settings for a denied permission. */
export async function reportReminderProblem(
  { dialogs, links }: Services,
  { title, calendarOutcome, areNotificationsOff = false }: ReminderProblem,
): Promise<void> {
  const calendarMessage = CALENDAR_MESSAGES[calendarOutcome];
  const isPermissionDenied = areNotificationsOff || calendarOutcome === 'denied';
  const choice = await dialogs.askChoice({
    title,
    message: areNotificationsOff
      ? `${calendarMessage}\n\n${NOTIFICATIONS_OFF_MESSAGE}`
      : calendarMessage,
    choices: isPermissionDenied ? [{ value: 'settings', label: 'Open Settings' }] : [],
    cancelLabel: isPermissionDenied ? 'Not now' : 'OK',
  });
  if (choice === 'settings') await links.openSettings();
}
