import { expect, test } from '@/e2e/support/fixtures';
import { CALENDAR_WITH_EVENT, DUE_YEAR, FUTURE_REMINDER } from '@/e2e/support/room-seeds';
import { createReminder } from '@/test/create-reminder';
import { createRoom } from '@/test/create-room';

test('no reminders', async ({ app }) => {
  await app.launch({ path: '/reminders' });
  await expect(app.getText('No reminders yet')).toBeVisible();
  await app.captureScreen('reminders-empty');
});

test('reminder list', async ({ app }) => {
  const reminder = [
    createReminder({ id: 'overdue', colorId: 'sherwin-williams-sw-7701', dueDate: '2026-06-01' }),
    FUTURE_REMINDER,
    createReminder({ id: 'unlisted', colorId: 'unlisted-paint', dueDate: `${DUE_YEAR}-11-30` }),
  ];
  const room = [createRoom({ name: 'The guest bedroom at the top of the stairs, facing north' })];
  await app.launch({
    path: '/reminders',
    records: { reminder, room },
    dev: { calendar: CALENDAR_WITH_EVENT },
  });
  await expect(app.getText('In your calendar')).toBeVisible();
  await app.captureScreen('reminders-full');
  await app.tapButton(/^Edit reminder: Mar 14/);
  await app.captureScreen('reminder-edit');
});

test('new reminder', async ({ app, page }) => {
  await app.launch({
    path: '/room/bedroom',
    records: { room: [createRoom()] },
    dev: { calendar: { permission: 'denied' } },
  });
  await app.tapButton('Remind me');
  await app.captureScreen('reminder-new');
  await page.getByLabel('Reminder date').fill('2020-01-01');
  await app.tapButton('Save reminder');
  await app.captureScreen('reminder-past-date');
  await page.getByRole('radio', { name: '2 years' }).click();
  await app.tapButton('Save reminder');
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await app.captureScreen('reminder-calendar-denied');
});
