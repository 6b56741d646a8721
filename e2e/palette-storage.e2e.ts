import { expect, test } from '@/e2e/support/fixtures';
import { createPaletteRecord, createPaletteRecords, PAINT_IDS } from '@/test/create-palette';

const COLOR_PATH = `/color/${PAINT_IDS.urbaneBronze}`;

test('a failed save is reported, keeps the name, and can be retried', async ({ app, page }) => {
  await app.launch({ path: COLOR_PATH });
  await app.setDevControls({ Storage: 'Writes fail' });
  await app.tapButton('Save to palette');
  await page.getByLabel('Palette name').fill('Hall');

  await app.tapButton('Save as new palette');
  await expect(app.getText('That didn’t save.')).toBeVisible();
  await expect(app.getButton(/^Hall/)).toHaveCount(0);
  await app.setDevControls({ Storage: 'Working' });
  await app.tapButton('Save as new palette');

  await expect(app.getText('Saved to Hall')).toBeVisible();
  expect(await app.readRows('palette')).toMatchObject([{ name: 'Hall' }]);
});

test('one unreadable palette loses no other, and stays in storage', async ({ app, page }) => {
  const truncatedRow = '{"version":1,"data":{"id":"palette-2","na';
  await app.launch({ path: '/palettes', records: { palette: createPaletteRecords(3) } });
  await page.evaluate((row) => localStorage.setItem('palette/palette-2', row), truncatedRow);

  await page.reload();
  await app.tapButton('Create');
  await app.tapButton(/^New palette/);
  await page.getByLabel('Palette name').fill('Palette 4');
  await app.tapButton('Create palette');
  await app.tapButton('Back');

  await expect(app.getButton(/^Palette [134] /)).toHaveCount(3);
  expect(await page.evaluate(() => localStorage.getItem('palette/palette-2'))).toBe(truncatedRow);
});

test('a failed read offers a retry, after which every palette is there', async ({ app, page }) => {
  await app.launch({ path: '/palettes', records: { palette: [createPaletteRecord()] } });
  await app.setDevControls({ Storage: 'Reads fail' });
  await page.reload();
  await expect(app.getText('We couldn’t open your saved work')).toBeVisible();

  await app.setDevControls({ Storage: 'Working' });
  await app.tapButton('Try again');

  await expect(app.getButton('Hall 3 colors')).toBeVisible();
});

test.describe('with 2,000 palettes', () => {
  const records = { palette: createPaletteRecords(2000) };

  test('the list mounts only the cards near the viewport', async ({ app, page }) => {
    await app.launch({ path: '/palettes', records });
    await app.getButton(/^Palette 2000/).hover();

    await expect(async () => {
      await page.mouse.wheel(0, 1500);
      await expect(app.getButton(/^Palette 18\d\d /)).not.toHaveCount(0, { timeout: 200 });
    }).toPass({ intervals: [0] });

    await expect.poll(() => app.getButton(/^Palette \d+ /).count()).toBeLessThan(60);
  });

  test('Add from photo is on the first screen', async ({ app }) => {
    await app.launch({ path: '/palettes', records });

    await expect(app.getButton(/^Add from photo/)).toBeInViewport();
  });

  test('the filter finds an old palette', async ({ app, page }) => {
    await app.launch({ path: '/palettes', records });

    await page.getByLabel('Find a palette').pressSequentially('palette 7');

    await expect(app.getButton('Palette 7 5 colors')).toBeInViewport();
  });

  test('the save sheet lists the recent palettes and finds the oldest by name', async ({
    app,
    page,
  }) => {
    await app.launch({ path: COLOR_PATH, records });
    await app.tapButton('Save to palette');
    await expect(app.getButton(/^Palette \d+ /)).toHaveCount(4);

    await page.getByLabel('Palette name').pressSequentially('palette 1');
    await app.tapButton('Palette 1 5 colors');

    await expect(app.getText(/^Saved to Palette 1$/)).toBeVisible();
  });
});
