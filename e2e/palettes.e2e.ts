import type { Page } from '@playwright/test';
import type { AppDriver } from '@/e2e/support/app-driver';
import { expect, test } from '@/e2e/support/fixtures';
import { PLUS_STATE } from '@/e2e/support/palette-seeds';
import { createPaletteRecord, PAINT_IDS } from '@/test/create-palette';
import { createScan } from '@/test/create-scan';
import type { Palette } from '@/types/palette.types';

function launchHall(app: AppDriver, overrides: Partial<Palette> = {}, dev = {}) {
  return app.launch({
    path: '/palette/hall',
    records: { palette: [createPaletteRecord(overrides)] },
    dev,
  });
}

/** Orders by position on the screen, since a drag moves swatches without moving their elements. */
function expectColorOrder(app: AppDriver, expectedNames: string[]) {
  const listNames = () =>
    app
      .getButton(/^Options for /)
      .evaluateAll((buttons) =>
        buttons
          .sort(
            (first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y,
          )
          .map((button) => button.ariaLabel!.replace('Options for ', '')),
      );
  return expect.poll(listNames).toEqual(expectedNames);
}

async function dragFirstColorToEnd(app: AppDriver, page: Page) {
  const handles = page.getByTestId('drag-handle');
  await handles.first().hover();
  const target = (await handles.last().boundingBox())!;
  // The grid ignores a press until it has measured its items, and a move until it has scaled one up.
  await expect(async () => {
    await page.mouse.up();
    await page.mouse.down();
    await expect
      .poll(async () => (await handles.first().boundingBox())!.x, { timeout: 3000 })
      .toBeGreaterThan(target.x);
  }).toPass();
  await page.mouse.move(target.x, target.y + target.height, { steps: 20 });
  await expectColorOrder(app, ['Alabaster', 'Naval', 'Evergreen Fog']);
  await page.mouse.up();
}

test('acceptance check 6: a match is saved to a new palette, which is renamed and deleted', async ({
  app,
  page,
}) => {
  await app.launch({ path: '/result/scan-1', records: { scan: [createScan()] } });

  await app.tapButton('Save to palette');
  await page.getByLabel('Palette name').fill('Hall');
  await app.tapButton('Save as new palette');
  await app.tapButton('Back');
  await app.openTab('Palettes');
  await app.tapButton('Hall 1 color');

  await app.tapButton('Palette options');
  await app.tapButton('Rename');
  await page.getByLabel('Palette name').fill('Front hall');
  await app.tapButton('Save');
  await expect(page.getByRole('heading', { name: 'Front hall' })).toBeVisible();

  await app.tapButton('Palette options');
  await app.tapButton('Delete palette');
  await app.tapButton('Delete');
  await expect(app.getText('No palettes yet')).toBeVisible();
  expect(await app.readRows('palette')).toEqual([]);
});

test('cancelling a deletion keeps the palette', async ({ app }) => {
  await launchHall(app);

  await app.tapButton('Palette options');
  await app.tapButton('Delete palette');
  await app.tapButton('Cancel');

  await expectColorOrder(app, ['Evergreen Fog', 'Alabaster', 'Naval']);
  expect(await app.readRows('palette')).toHaveLength(1);
});

test('saving a color twice makes no duplicate and says so', async ({ app }) => {
  await app.launch({
    path: `/color/${PAINT_IDS.upward}`,
    records: { palette: [createPaletteRecord({ colorIds: [] })] },
  });
  await app.tapButton('Save to palette');
  await app.tapButton(/^Hall/);

  await app.tapButton('Save to palette');
  await app.tapButton('Hall 1 color Saved');

  await expect(app.getText('Already in Hall')).toBeVisible();
  expect(await app.readRows('palette')).toMatchObject([{ colorIds: [PAINT_IDS.upward] }]);
});

test('a color picked in the search joins the palette and survives a relaunch', async ({
  app,
  page,
}) => {
  await launchHall(app);

  await app.tapButton('Add a color');
  await page.getByLabel('Paint name or code').fill('SW 7029');
  await app.tapButton(/^Agreeable Gray/);
  await expect(app.getText('Saved to Hall')).toBeVisible();
  await expectColorOrder(app, ['Evergreen Fog', 'Alabaster', 'Naval', 'Agreeable Gray']);
  await page.reload();

  await expectColorOrder(app, ['Evergreen Fog', 'Alabaster', 'Naval', 'Agreeable Gray']);
});

test('a full palette names its limit', async ({ app }) => {
  await launchHall(app, {
    colorIds: Array.from({ length: 60 }, (_, index) => `sherwin-williams-sw-${6001 + index}`),
  });

  await app.tapButton('Add a color');

  await expect(app.getText('A palette holds up to 60 colors.')).toBeVisible();
});

test('Undo returns a removed color to its position', async ({ app }) => {
  await launchHall(app);
  await app.tapButton('Options for Alabaster');
  await app.tapButton('Remove from palette');
  await expectColorOrder(app, ['Evergreen Fog', 'Naval']);

  await app.tapButton('Undo');

  await expectColorOrder(app, ['Evergreen Fog', 'Alabaster', 'Naval']);
});

test('the menu reorders colors without a drag', async ({ app }) => {
  await launchHall(app);

  await app.tapButton('Options for Naval');
  await app.tapButton('Move up');

  await expectColorOrder(app, ['Evergreen Fog', 'Naval', 'Alabaster']);
});

test('a drag saves the new order', async ({ app, page }) => {
  await launchHall(app);

  await dragFirstColorToEnd(app, page);

  await expect
    .poll(() => app.readRows('palette'))
    .toMatchObject([{ colorIds: [PAINT_IDS.alabaster, PAINT_IDS.naval, PAINT_IDS.evergreenFog] }]);
});

test('a drag that fails to save is reported and reverted', async ({ app, page }) => {
  await launchHall(app);
  await app.setDevControls({ Storage: 'Writes fail' });

  await dragFirstColorToEnd(app, page);

  await expect(app.getText('That didn’t save.')).toBeVisible();
  await expectColorOrder(app, ['Evergreen Fog', 'Alabaster', 'Naval']);
});

test('a swatch opens its color screen', async ({ app, page }) => {
  await launchHall(app);

  await app.tapButton(/^Naval/);

  await expect(page.getByRole('heading', { name: 'Naval' })).toBeVisible();
});

test('Harmony opens for a saved color with Plus', async ({ app, page }) => {
  await launchHall(app, {}, PLUS_STATE);

  await app.tapButton('Harmony for Naval');

  await expect(page).toHaveURL(`/harmony/${PAINT_IDS.naval}`);
});

test('Harmony opens the paywall without Plus', async ({ app, page }) => {
  await launchHall(app);

  await app.tapButton('Harmony for Naval');

  await expect(page).toHaveURL('/paywall?feature=harmony');
});

test('an edit keeps a paint that the catalog lacks', async ({ app }) => {
  await launchHall(app, { colorIds: ['retired-paint', PAINT_IDS.naval] });

  await app.tapButton('Options for Naval');
  await app.tapButton('Move up');

  await expectColorOrder(app, ['Naval', 'Unlisted paint']);
});

test('a link to an unknown palette says so', async ({ app }) => {
  await app.launch({ path: '/palette/no-such-palette' });

  await expect(app.getText('We can’t find this palette')).toBeVisible();
});
