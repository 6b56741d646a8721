import { expect, test } from '@/e2e/support/fixtures';
import { launchPaywall, launchWithBilling, listNotificationDays } from '@/e2e/support/plus-seeds';

test('a trial schedules one notification, for day 5', async ({ app }) => {
  await launchPaywall(app);

  await app.tapButton('Start free trial');

  await expect(app.getText(/^Free until .*, then billed yearly$/)).toBeVisible();
  await expect.poll(() => listNotificationDays(app)).toEqual([5]);
});

test('a trial started with notifications denied says that no reminder will come', async ({
  app,
}) => {
  await launchPaywall(app, {}, { dev: { notifications: { permission: 'denied' } } });

  await app.tapButton('Start free trial');

  await expect(app.getText('We can’t send your trial reminder')).toBeVisible();
  await app.tapButton('Not now');
  await expect(app.getButton('Turn on notifications')).toBeVisible();
  expect(await listNotificationDays(app)).toEqual([]);
});

test('the timeline follows the store’s trial length and the chosen plan', async ({ app, page }) => {
  await launchPaywall(app, { trialDays: 14 });

  await page.getByRole('radio', { name: 'Monthly, $4.99, 14 days free' }).click();

  await expect(page.getByRole('listitem')).toHaveText([/Today/, /Day 12/, /Day 14\$4\.99/]);
  await expect(app.getText('Then $4.99 a month. Renews until you cancel.')).toBeVisible();
});

for (const [purchaseStatus, message] of [
  ['cancelled', 'Purchase canceled. You weren’t charged.'],
  ['failed', 'The purchase didn’t go through'],
] as const) {
  test(`a ${purchaseStatus} purchase is explained and leaves the free plan`, async ({ app }) => {
    await launchPaywall(app, { purchaseStatus });

    await app.tapButton('Start free trial');

    await expect(app.getText(message)).toBeVisible();
    await app.tapButton('Close');
    await expect(app.getText('Free plan')).toBeVisible();
  });
}

test('a pending purchase closes the paywall once it is approved', async ({ app }) => {
  await launchPaywall(app, { purchaseStatus: 'pending' });
  await app.tapButton('Start free trial');
  await expect(app.getText('Waiting for approval')).toBeVisible();

  await app.openDevControls(() => app.tapButton('Approve pending purchase'));

  await expect(app.getButton('Close')).toBeHidden();
  await expect(app.getText('Plus Yearly')).toBeVisible();
});

test('an unavailable store offers no purchase until a retry succeeds', async ({ app }) => {
  await launchPaywall(app, { connection: 'offline' });
  await expect(app.getText('The store isn’t available')).toBeVisible();
  await expect(app.getButton('Start free trial')).toBeHidden();

  await app.setDevControls({ 'Store connection': 'Online' });
  await app.tapButton('Try again');

  await expect(app.getButton('Start free trial')).toBeVisible();
});

test('Restore unlocks an earlier purchase and closes the paywall', async ({ app }) => {
  await launchPaywall(app, { plan: 'lifetime', isRestoreNeeded: true });

  await app.tapButton('Restore');

  await expect(app.getButton('Close')).toBeHidden();
  await expect(app.getText('Plus Lifetime')).toBeVisible();
});

test('Restore says when there is nothing to restore', async ({ app }) => {
  await launchPaywall(app);

  await app.tapButton('Restore');

  await expect(app.getText('Nothing to restore')).toBeVisible();
});

test('a subscriber who buys lifetime is told to cancel, before and after', async ({ app }) => {
  await launchWithBilling(app, '/settings', { plan: 'monthly' });
  await app.tapButton('Switch to lifetime');
  await expect(app.getText('Buying it doesn’t cancel your monthly plan')).toBeVisible();

  await app.tapButton('Buy lifetime');

  await expect(app.getText('Now cancel your monthly plan')).toBeVisible();
  await app.tapButton('Later');
  await expect(app.getButton('Close')).toBeHidden();
  await expect(app.getText('Your monthly plan still renews')).toBeVisible();
});

test('a link with an unknown feature sells nothing to a lifetime owner', async ({ app }) => {
  await launchWithBilling(app, '/paywall?feature=constructor', { plan: 'lifetime' });

  await expect(app.getText('You already have Plus')).toBeVisible();
  await expect(app.getButton('Done')).toBeVisible();
});

test('Terms opens in the app and returns to the chosen plan', async ({ app, page }) => {
  await launchPaywall(app);
  await page.getByRole('radio', { name: /^Lifetime/ }).click();

  await app.tapButton('Terms');

  await expect(app.getText('Monthly and yearly plans')).toBeVisible();
  await app.tapButton('Back');
  await expect(app.getButton('Buy lifetime')).toBeVisible();
});
