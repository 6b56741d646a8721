import { expect, test } from '@/e2e/support/fixtures';
import { createLifetimeRecord, launchWithBilling } from '@/e2e/support/plus-seeds';
import { launchScan } from '@/e2e/support/scan-seeds';

const DAILY_PALETTE_TEXT = 'A new palette arrives tomorrow';

test('acceptance check 4: Capture with no free scans opens the paywall with the trial timeline', async ({
  app,
  page,
}) => {
  await launchScan(app, {}, { values: { 'scan-quota': { freeScansLeft: 0 } } });

  await app.tapButton('Capture');

  await expect(page.getByRole('heading', { name: 'Swatchlight Plus' })).toBeVisible();
  await expect(app.getText('You’ve used your free scans')).toBeVisible();
  await expect(page.getByRole('list', { name: 'Trial timeline' }).getByRole('listitem')).toHaveText(
    [/Today.*free/, /Day 5.*remind/, /Day 7.*\$29\.99 is charged/],
  );
});

test('acceptance check 10: Plus features still open after an offline relaunch', async ({
  app,
  page,
}) => {
  await launchWithBilling(app, '/settings', { plan: 'yearly' });
  await expect(app.getText('Plus Yearly')).toBeVisible();
  await app.setDevControls({ 'Store connection': 'Offline' });

  await page.reload();
  await app.openTab('Discover');
  await app.tapButton(/^Today’s palette/);

  await expect(app.getText(DAILY_PALETTE_TEXT)).toBeVisible();
  expect(await app.readDevState('billing')).toMatchObject({ connection: 'offline' });
});

test('Plus pauses after 7 days offline, and setting the clock back does not resume it', async ({
  app,
  page,
}) => {
  const values = { entitlement: createLifetimeRecord(0) };
  await launchWithBilling(
    app,
    '/daily-palette',
    { connection: 'offline' },
    { values, dev: { device: { clockOffsetDays: 8 } } },
  );
  await expect(app.getText('Plus is paused')).toBeVisible();

  await app.setDevControls({ Date: 'Today' });
  await page.reload();

  await expect(app.getText('Plus is paused')).toBeVisible();
});

test('a paused plan resumes when the connection returns', async ({ app }) => {
  const values = { entitlement: createLifetimeRecord(8) };
  await launchWithBilling(
    app,
    '/daily-palette',
    { plan: 'lifetime', connection: 'offline' },
    { values },
  );
  await expect(app.getText('Plus is paused')).toBeVisible();

  await app.setDevControls({ 'Store connection': 'Online' });

  await expect(app.getText(DAILY_PALETTE_TEXT)).toBeVisible();
});

test('a buyer back after a month has Plus while the store is still answering', async ({ app }) => {
  const values = { entitlement: createLifetimeRecord(30) };

  await launchWithBilling(app, '/daily-palette', { connection: 'stalled' }, { values });

  await expect(app.getText(DAILY_PALETTE_TEXT)).toBeVisible();
});

test('a purchase continues to the locked feature, and Back skips the paywall', async ({
  app,
  page,
}) => {
  await app.launch({ path: '/discover' });
  await app.tapButton(/^Today’s palette/);
  await expect(app.getText('The daily palette is part of Plus')).toBeVisible();

  await app.tapButton('Start free trial');

  await expect(app.getText(DAILY_PALETTE_TEXT)).toBeVisible();
  await app.tapButton('Back');
  await expect(page.getByRole('heading', { name: 'Discover' })).toBeVisible();
});

test('a deep link stays locked until a purchase', async ({ app }) => {
  await app.launch({ path: '/daily-palette' });
  await app.tapButton('See Plus plans');
  await app.tapButton('Close');
  await expect(app.getText(DAILY_PALETTE_TEXT)).toBeHidden();

  await app.tapButton('See Plus plans');
  await app.tapButton('Start free trial');

  await expect(app.getText(DAILY_PALETTE_TEXT)).toBeVisible();
});

test('an expired trial locks the open feature, and no second trial is offered', async ({
  app,
  page,
}) => {
  await app.launch({ path: '/daily-palette' });
  await app.openDevControls(() => app.tapButton('Start a trial'));
  await expect(app.getText(DAILY_PALETTE_TEXT)).toBeVisible();

  await app.openDevControls(() => app.tapButton('Expire the trial'));
  await app.tapButton('See Plus plans');

  await expect(app.getButton('Subscribe')).toBeVisible();
  await expect(page.getByRole('list', { name: 'Trial timeline' })).toBeHidden();
});
