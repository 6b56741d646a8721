import { expect, test } from '@/e2e/support/fixtures';
import {
  createTrialState,
  launchWithBilling,
  listNotificationDays,
} from '@/e2e/support/plus-seeds';
import { calibrateWithPaper, launchScan } from '@/e2e/support/scan-seeds';

test('the free plan shows the scans left', async ({ app }) => {
  await app.launch({ path: '/settings', values: { 'scan-quota': { freeScansLeft: 1 } } });

  await expect(app.getText('1 free scan left')).toBeVisible();
});

test('cancelling a trial under Manage subscription removes its reminder', async ({ app }) => {
  await launchWithBilling(app, '/settings', createTrialState());
  await app.tapButton('Turn on notifications');
  await expect.poll(() => listNotificationDays(app)).toEqual([5]);

  await app.tapButton('Manage subscription');
  await app.tapButton('Cancel subscription');

  await expect(app.getText(/^Ends on .*You won’t be charged/)).toBeVisible();
  await expect.poll(() => listNotificationDays(app)).toEqual([]);
});

test('an offline restore reports the connection, not a missing purchase', async ({ app }) => {
  await launchWithBilling(app, '/settings', { connection: 'offline' });

  await app.tapButton('Restore purchases');

  await expect(app.getText('We couldn’t reach the store')).toBeVisible();
});

test('the choice of units survives a relaunch', async ({ app, page }) => {
  await app.launch({ path: '/settings' });
  await page.getByRole('radio', { name: 'Metric' }).click();
  await expect(app.getText('Meters and liters')).toBeVisible();

  await page.reload();

  await expect(page.getByRole('radio', { name: 'Metric' })).toBeChecked();
});

test('Reset calibration clears the saved calibration after a confirmation', async ({ app }) => {
  await launchScan(app);
  await calibrateWithPaper(app);
  await app.openTab('Settings');
  await expect(app.getText('A flash calibration is saved')).toBeVisible();

  await app.tapButton(/^Reset calibration/);
  await app.tapButton('Reset');

  await expect(app.getText('No calibration is saved')).toBeVisible();
  expect(await app.readRows('torch-calibration')).toEqual([null]);
});

test('unreadable records are reported', async ({ app }) => {
  await app.launch({
    path: '/settings',
    records: { palette: [{ id: 'first' }, { id: 'second' }] },
  });

  await expect(app.getText('We couldn’t open 2 saved items')).toBeVisible();
});

test('each row opens its screen', async ({ app, page }) => {
  await app.launch({ path: '/settings' });

  for (const [title, path] of [
    ['Recent scans', '/scans'],
    ['Sample orders', '/orders'],
    ['Reminders', '/reminders'],
    ['Backup', '/backup'],
    ['Privacy', '/privacy'],
    ['Terms', '/terms'],
    ['Data credits', '/credits'],
  ]) {
    await app.tapButton(new RegExp(`^${title}`));
    await expect(page).toHaveURL(path);
    await app.tapButton('Back');
  }
});
