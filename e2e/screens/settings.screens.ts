import { expect, test } from '@/e2e/support/fixtures';
import {
  createLifetimeRecord,
  createTrialState,
  launchWithBilling,
} from '@/e2e/support/plus-seeds';

test('settings and its pages on the free plan', async ({ app, page }) => {
  await app.launch({ path: '/settings' });
  await expect(app.getText('Free plan')).toBeVisible();
  await app.captureScreen('settings-free');

  await app.getText('Version').evaluate((element) => element.scrollIntoView());
  await app.captureScreen('settings-about');

  for (const [title, name] of [
    ['Privacy', 'privacy'],
    ['Terms', 'terms'],
    ['Data credits', 'credits'],
  ]) {
    await app.tapButton(new RegExp(`^${title}`));
    await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
    await app.captureScreen(`settings-${name}`);
    await app.tapButton('Back');
  }
});

test('settings in a trial with notifications off', async ({ app }) => {
  await launchWithBilling(app, '/settings', createTrialState());
  await expect(app.getButton('Turn on notifications')).toBeVisible();
  await app.captureScreen('settings-trial');
});

test('settings with lifetime beside a subscription', async ({ app }) => {
  await launchWithBilling(app, '/settings', { plan: 'lifetime', earlierPlan: 'monthly' });
  await expect(app.getText('still renews')).toBeVisible();
  await app.captureScreen('settings-lifetime');
});

test('settings with a paused plan and an unreadable record', async ({ app }) => {
  const values = { entitlement: createLifetimeRecord(8), 'torch-calibration': 'corrupt' };
  await launchWithBilling(app, '/settings', { connection: 'offline' }, { values });
  await expect(app.getText('Paused')).toBeVisible();
  await app.captureScreen('settings-paused');
});
