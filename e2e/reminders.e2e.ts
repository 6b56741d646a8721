import type { AppDriver } from '@/e2e/support/app-driver';
import { expect, test } from '@/e2e/support/fixtures';
import { CALENDAR_WITH_EVENT, DUE_YEAR, FUTURE_REMINDER } from '@/e2e/support/room-seeds';
import { createRoom } from '@/test/create-room';

const BEDROOM = { path: '/room/bedroom', records: { room: [createRoom()] } };

function launchWithReminder(app: AppDriver, calendar: object, notificationPermission = 'granted') {
  return app.launch({
    path: '/reminders',
    records: { reminder: [FUTURE_REMINDER] },
    dev: { calendar, notifications: { permission: notificationPermission } },
  });
}

async function deleteReminder(app: AppDriver) {
  await app.tapButton(/^Edit reminder/);
  await app.tapButton('Delete reminder');
  await app.tapButton('Delete');
}

// 09:00 in Los Angeles, the tests' time zone, is on the same day in UTC.
async function listEventDays(app: AppDriver) {
  const { events } = await app.readDevState('calendar');
  return events.map(({ startDate }: { startDate: string }) => startDate.slice(0, 10));
}

async function listNotificationDays(app: AppDriver) {
  const { scheduled = [] } = await app.readDevState('notifications');
  return scheduled.map(({ date }: { date: string }) => date.slice(0, 10));
}

test('acceptance check 11: a reminder adds an event on its due date, and deleting it removes the event', async ({
  app,
  page,
}) => {
  await app.launch(BEDROOM);

  await app.tapButton('Remind me');
  await page.getByLabel('Reminder date').fill(`${DUE_YEAR}-03-14`);
  await app.tapButton('Save reminder');
  await app.tapButton(/^Reminders/);

  await expect(app.getText('In your calendar')).toBeVisible();
  expect(await listEventDays(app)).toEqual([`${DUE_YEAR}-03-14`]);
  expect(await listNotificationDays(app)).toEqual([`${DUE_YEAR}-03-14`]);

  await deleteReminder(app);

  await expect(app.getText('No reminders yet')).toBeVisible();
  await expect.poll(() => listEventDays(app)).toEqual([]);
  await expect.poll(() => listNotificationDays(app)).toEqual([]);
});

test('the notification of a reminder for a searched paint opens that paint', async ({
  app,
  page,
}) => {
  await app.launch({ path: '/reminders' });
  await app.tapButton('New reminder');
  await page.getByRole('textbox').fill('SW 7029');
  await app.tapButton(/^Agreeable Gray/);
  await page.getByRole('radio', { name: '6 months' }).click();
  await app.tapButton('Save reminder');
  await expect(app.getButton(/In 6 months/)).toBeVisible();

  await app.openDevControls(() => app.tapButton(/^Reorder Agreeable Gray/));

  await expect(page).toHaveURL('/color/sherwin-williams-sw-7029');
});

test('Remind me in a room without a paint asks for the paint first', async ({ app, page }) => {
  await app.launch({
    path: '/room/bedroom',
    records: { room: [createRoom({ colorId: undefined })] },
  });

  await app.tapButton('Remind me');
  await page.getByRole('textbox').fill('SW 7029');
  await app.tapButton(/^Agreeable Gray/);

  await expect(page.getByRole('dialog', { name: 'Touch-up reminder' })).toContainText(
    'Agreeable Gray',
  );
  expect(await app.readRows('room')).toMatchObject([{ colorId: 'sherwin-williams-sw-7029' }]);
});

test('a new date moves the event and the notification', async ({ app, page }) => {
  await launchWithReminder(app, CALENDAR_WITH_EVENT);

  await app.tapButton(/^Edit reminder/);
  await page.getByLabel('Reminder date').fill(`${DUE_YEAR}-03-15`);
  await app.tapButton('Save reminder');

  await expect.poll(() => listEventDays(app)).toEqual([`${DUE_YEAR}-03-15`]);
  await expect.poll(() => listNotificationDays(app)).toEqual([`${DUE_YEAR}-03-15`]);
});

test('a past date is refused at the field', async ({ app, page }) => {
  await app.launch(BEDROOM);
  await app.tapButton('Remind me');

  await page.getByLabel('Reminder date').fill('2020-03-14');
  await app.tapButton('Save reminder');

  await expect(app.getText('Choose a later one')).toBeVisible();
  expect(await app.readRows('reminder')).toEqual([]);
});

for (const [calendar, message] of [
  [{ permission: 'denied' }, 'Calendar access is off'],
  [{ availability: 'read-only' }, 'no calendar that accepts new events'],
  [{ availability: 'failing' }, 'calendar couldn’t be updated'],
] as const) {
  test(`after “${message}” the reminder is kept and its event can be added later`, async ({
    app,
    page,
  }) => {
    await app.launch({ ...BEDROOM, dev: { calendar } });
    await app.tapButton('Remind me');
    await app.tapButton('Save reminder');
    await expect(page.getByRole('alertdialog', { name: 'Reminder saved' })).toContainText(message);
    await app.tapButton(/^(Not now|OK)$/);

    await app.setDevControls({ 'Calendar permission': 'Granted', Calendars: 'Writable' });
    await app.tapButton(/^Reminders/);
    await app.tapButton('Add event');

    await expect(app.getText('In your calendar')).toBeVisible();
    expect(await listEventDays(app)).toHaveLength(1);
  });
}

test('a reminder whose event was deleted in the calendar still deletes', async ({ app }) => {
  await launchWithReminder(app, { permission: 'granted', events: [] });
  await expect(app.getText('No calendar event')).toBeVisible();

  await deleteReminder(app);

  await expect(app.getText('No reminders yet')).toBeVisible();
});

test('deleting a reminder without calendar access says that the event remains', async ({
  app,
  page,
}) => {
  await launchWithReminder(app, { ...CALENDAR_WITH_EVENT, permission: 'denied' });

  await deleteReminder(app);

  await expect(page.getByRole('alertdialog', { name: 'Reminder deleted' })).toContainText(
    'delete the event in your calendar app',
  );
  expect(await app.readRows('reminder')).toEqual([]);
});

test('notifications allowed later in Settings are scheduled on return', async ({ app }) => {
  await launchWithReminder(app, CALENDAR_WITH_EVENT, 'denied');
  await expect(app.getText('Notifications are off')).toBeVisible();

  await app.setAppState('background');
  await app.setDevControls({ 'Notification permission': 'Granted' });
  await app.setAppState('active');

  await expect(app.getText('Notifications are off')).toBeHidden();
  await expect.poll(() => listNotificationDays(app)).toEqual([`${DUE_YEAR}-03-14`]);
});
