import { expect } from '@/e2e/support/fixtures';
import { test } from '@/e2e/support/order-fixtures';
import { createCatalogUpdate } from '@/test/create-catalog-update';
import { createPaletteRecord } from '@/test/create-palette';

const CATALOG_URL_PATTERN = /\/catalog$/;

async function refreshWithDownload(app, page, body: string) {
  await page.route(CATALOG_URL_PATTERN, (route) => route.fulfill({ body }));
  await app.launch({ path: '/discover', records: { palette: [createPaletteRecord()] } });
  await expect.poll(() => app.readRows('catalog-check')).toHaveLength(1);
}

test('an unchanged catalog is downloaded once, then revalidated once a day', async ({
  app,
  page,
}) => {
  const statuses: number[] = [];
  page.on('response', (response) => {
    if (CATALOG_URL_PATTERN.test(response.url())) statuses.push(response.status());
  });
  await app.launch({ path: '/discover' });
  await expect.poll(() => app.readRows('catalog-check')).toHaveLength(1);

  await page.reload();
  await app.openTab('Palettes');
  await app.setDevControls({ Date: 'In 6 days' });
  expect(statuses).toEqual([200]);
  await app.openTab('Discover');

  await expect.poll(() => statuses).toEqual([200, 304]);
});

test('a newer catalog outlasts a relaunch, and a saved palette keeps its colors', async ({
  app,
  page,
}) => {
  await refreshWithDownload(app, page, createCatalogUpdate());

  await page.goto('/palette/hall');

  for (const name of ['Evergreen Fog', 'Alabaster', 'Naval Reissue']) {
    await expect(app.getText(name)).toBeVisible();
  }
});

test('a catalog that lacks a saved color is ignored silently', async ({ app, page }) => {
  await refreshWithDownload(app, page, createCatalogUpdate({ navalId: 'another-id' }));

  await app.openTab('Palettes');
  await app.tapButton(/^Hall/);

  await expect(app.getText(/^Naval$/)).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});
