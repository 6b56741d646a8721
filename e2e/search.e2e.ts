import { expect, test } from '@/e2e/support/fixtures';

const AGREEABLE_GRAY_PATH = '/color/sherwin-williams-sw-7029';

test('a code typed without its space opens that paint', async ({ app, page }) => {
  await app.launch({ path: '/search' });

  await page.getByLabel('Paint name or code').fill('sw7029');
  await app.tapButton(/^Agreeable Gray/);

  await expect(page.getByRole('heading', { name: 'Agreeable Gray' })).toBeVisible();
  await expect(app.getText('LRV 60').first()).toBeVisible();
});

test('a search with no hit suggests a code', async ({ app, page }) => {
  await app.launch({ path: '/search' });

  await page.getByLabel('Paint name or code').fill('qqqzzz');

  await expect(app.getText('Try the code from the can or chip')).toBeVisible();
});

test('the color screen lists a paint from each of the other 11 brands', async ({ app }) => {
  await app.launch({ path: AGREEABLE_GRAY_PATH });

  await expect(app.getButton(/ΔE/)).toHaveCount(11);
  await expect(app.getButton(/Sherwin-Williams.*ΔE/)).toHaveCount(0);
});

test('the color screen gives Pantone, RAL and NCS codes', async ({ app }) => {
  await app.launch({ path: AGREEABLE_GRAY_PATH });

  await expect(app.getText(/^\d\d-\d{4} TCX$|^RAL \d|^NCS S /)).toHaveCount(4);
});

test('a link to an unknown paint leads back to Scan', async ({ app, page }) => {
  await app.launch({ path: '/color/no-such-paint' });

  await app.tapButton('Go back');

  await expect(page.getByRole('tab', { name: 'Scan', selected: true })).toBeVisible();
});
