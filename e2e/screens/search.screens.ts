import { expect, test } from '@/e2e/support/fixtures';
import { createScan } from '@/test/create-scan';

test('search and color screens', async ({ app, page }) => {
  await app.launch({ path: '/search' });
  await expect(app.getText('Colors of the Year')).toBeVisible();
  await app.captureScreen('search-suggestions');

  await page.getByLabel('Paint name or code').fill('qqqzzz');
  await expect(app.getText('No paint found')).toBeVisible();
  await app.captureScreen('search-empty');

  await page.getByLabel('Paint name or code').fill('sycamore');
  await expect(app.getButton(/^Sycamore Stand/)).toBeVisible();
  await app.captureScreen('search-results');

  await app.tapButton(/^Sycamore Stand/);
  await expect(app.getButton('Order sample')).toBeVisible();
  await app.captureScreen('color-top');

  await app.getText('Closest in other brands').evaluate((element) => element.scrollIntoView());
  await app.captureScreen('color-matches');

  await app.getText('Approximate').scrollIntoViewIfNeeded();
  await app.captureScreen('color-codes');
});

test('paint picker', async ({ app }) => {
  await app.launch({
    path: '/search?mode=pick',
    records: { scan: [createScan({ hex: '#2C3D50', method: 'ambient', isCalibrated: false })] },
    values: { taste: { likedColorIds: ['sherwin-williams-sw-7757', 'benjamin-moore-hc-172'] } },
  });
  await expect(app.getText('Recent matches')).toBeVisible();
  await app.captureScreen('search-picker');
});
