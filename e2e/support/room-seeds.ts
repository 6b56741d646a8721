import type { Page } from '@playwright/test';
import { createReminder } from '@/test/create-reminder';

export const METRIC_SETTINGS = { settings: { unitSystem: 'metric' } };

export const DUE_YEAR = new Date().getFullYear() + 2;

export const FUTURE_REMINDER = createReminder({
  dueDate: `${DUE_YEAR}-03-14`,
  roomId: 'bedroom',
  calendarEventId: 'event-1',
});

/** The fake calendar's state with the event of `FUTURE_REMINDER`. */
export const CALENDAR_WITH_EVENT = {
  permission: 'granted',
  events: [
    { id: 'event-1', title: 'Reorder Upward', notes: '', startDate: `${DUE_YEAR}-03-14T09:00` },
  ],
};

export async function fillSize(page: Page, width: string, height?: string) {
  await page.getByRole('textbox', { name: 'Width' }).fill(width);
  if (height !== undefined) await page.getByRole('textbox', { name: 'Height' }).fill(height);
}
