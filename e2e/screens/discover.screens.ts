import {
  AGREEABLE_GRAY_ID,
  CAVERN_CLAY_ID,
  CELESTIAL_HEX,
  launchWithPlus,
  WINDY_BLUE_ID,
} from '@/e2e/support/discover-seeds';
import { expect, test } from '@/e2e/support/fixtures';
import { createScan } from '@/test/create-scan';

test('Discover for a free user', async ({ app, page }) => {
  await app.launch({ path: '/discover' });
  await expect(app.getButton('Calm')).toBeVisible();
  await app.captureScreen('discover-locked');

  await app.getButton(/Light preview/).evaluate((row) => row.scrollIntoView());
  await app.captureScreen('discover-locked-tools');

  await app.tapButton('See all Colors of the Year');
  await expect(page.getByRole('heading', { name: '2027' })).toBeVisible();
  await app.captureScreen('colors-of-year');

  await page.getByRole('radio', { name: 'Benjamin Moore' }).click();
  await app.captureScreen('colors-of-year-brand');
});

test('Discover and the daily palette with Plus', async ({ app }) => {
  await launchWithPlus(app, '/discover', {
    values: { taste: { likedColorIds: [CAVERN_CLAY_ID] } },
  });
  await expect(app.getText('Tuned to the colors you like')).toBeVisible();
  await app.captureScreen('discover');

  await app.tapButton(/^Today’s palette/);
  await expect(app.getButton('Save palette')).toBeVisible();
  await app.captureScreen('daily-palette');
});

test('mood search', async ({ app, page }) => {
  await launchWithPlus(app, '/mood');
  await expect(app.getText('Try a phrase')).toBeVisible();
  await app.captureScreen('mood-empty');

  await page.getByRole('textbox').fill('spreadsheet');
  await expect(app.getText('Try words like calm, cozy, bold')).toBeVisible();
  await app.captureScreen('mood-no-results');

  await page.getByRole('textbox').fill('dark moody green');
  await expect(app.getButton(/^Main/).first()).toBeVisible();
  await app.captureScreen('mood-results');
});

test('harmony', async ({ app, page }) => {
  await launchWithPlus(app, `/harmony/${CAVERN_CLAY_ID}`);
  for (const name of ['Complementary', 'Analogous', 'Triadic']) {
    await page.getByRole('radio', { name }).click();
    await app.captureScreen(`harmony-${name.toLowerCase()}`);
  }
});

test('harmony for a near-neutral', async ({ app, page }) => {
  await launchWithPlus(app, `/harmony/${AGREEABLE_GRAY_ID}`);
  await expect(app.getText('hue means little')).toBeVisible();
  await app.captureScreen('harmony-neutral');

  await page.getByRole('radio', { name: /^Cool/ }).click();
  await app.captureScreen('harmony-neutral-accents');
});

for (const [name, path] of Object.entries({
  white: 'sherwin-williams-sw-7757',
  warning: CAVERN_CLAY_ID,
  scan: `${WINDY_BLUE_ID}?scanId=scan-1`,
})) {
  test(`light preview: ${name}`, async ({ app }) => {
    const scan = createScan({ hex: CELESTIAL_HEX, method: 'ambient', isCalibrated: false });
    await launchWithPlus(app, `/light-preview/${path}`, { records: { scan: [scan] } });
    await expect(app.getText('2700 K')).toBeVisible();
    await app.captureScreen(`light-preview-${name}`);
  });
}
