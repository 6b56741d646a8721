import { expect, test } from '@/e2e/support/fixtures';
import { createLifetimeRecord, launchPaywall, launchWithBilling } from '@/e2e/support/plus-seeds';

test('paywall offers', async ({ app, page }) => {
  await launchWithBilling(app, '/paywall?feature=scans');
  await expect(app.getButton('Start free trial')).toBeVisible();
  await app.captureScreen('paywall-trial');

  await page.getByRole('radio', { name: /^Lifetime/ }).click();
  await app.captureScreen('paywall-lifetime');

  await app.getText('Multiple clients').scrollIntoViewIfNeeded();
  await app.captureScreen('paywall-features');
});

test('paywall without a trial, in a currency with long prices', async ({ app }) => {
  const displayPrices = { monthly: 'Rp 79.000', yearly: 'Rp 499.000', lifetime: 'Rp 1.199.000' };
  await launchWithBilling(app, '/paywall?feature=clients', { trialDays: 0, displayPrices });
  await expect(app.getButton('Subscribe')).toBeVisible();
  await app.captureScreen('paywall-no-trial');
});

test('paywall without the store', async ({ app }) => {
  await launchWithBilling(app, '/paywall', { connection: 'stalled' });
  await expect(app.getText('Getting prices')).toBeVisible();
  await app.captureScreen('paywall-loading');

  await app.setDevControls({ 'Store connection': 'Offline' });
  await expect(app.getButton('Try again')).toBeVisible();
  await app.captureScreen('paywall-unavailable');
});

for (const [purchaseStatus, message] of [
  ['cancelled', 'Purchase canceled'],
  ['pending', 'Waiting for approval'],
  ['failed', 'didn’t go through'],
] as const) {
  test(`paywall after a ${purchaseStatus} purchase`, async ({ app }) => {
    await launchPaywall(app, { purchaseStatus });
    await app.tapButton('Start free trial');
    await expect(app.getText(message)).toBeVisible();
    await app.captureScreen(`paywall-${purchaseStatus}`);
  });
}

for (const [plan, button] of [
  ['yearly', 'Buy lifetime'],
  ['lifetime', 'Done'],
] as const) {
  test(`paywall with the ${plan} plan`, async ({ app }) => {
    await launchWithBilling(app, '/paywall', { plan });
    await expect(app.getButton(button)).toBeVisible();
    await app.captureScreen(`paywall-owned-${plan}`);
  });
}

test('a locked deep link after the offline allowance', async ({ app }) => {
  const values = { entitlement: createLifetimeRecord(8) };
  await launchWithBilling(app, '/mood', { connection: 'offline' }, { values });
  await expect(app.getText('Plus is paused')).toBeVisible();
  await app.captureScreen('plus-gate-paused');

  await app.setDevControls({ 'Store connection': 'Online' });
  await expect(app.getText('Mood search is part of Plus')).toBeVisible();
  await app.captureScreen('plus-gate-locked');
});
