import type { Page } from '@playwright/test';
import { expect, test } from '@/e2e/support/fixtures';

const NAVAL_PICK = { brand: 'Sherwin-Williams', year: 2099, colorId: 'sherwin-williams-sw-6244' };
const NAVAL_CAPTION = 'Sherwin-Williams · 2099';
const ENDPOINT_PATTERN = /:3000\/colors-of-year$/;

function mockEndpoint(page: Page, response: { status?: number; json: unknown }) {
  return page.route(ENDPOINT_PATTERN, (route) => route.fulfill(response));
}

test('a free user browses the picks by brand, offline, and opens one', async ({ app, page }) => {
  await app.launch({ path: '/discover' });
  await app.tapButton('See all Colors of the Year');

  await page.getByRole('radio', { name: 'Behr' }).click();
  await expect(app.getButton(/, Sherwin-Williams, /)).toHaveCount(0);
  await app.tapButton('Rumors, Behr, 2025');

  await expect(page).toHaveURL('/color/behr-mq1-15');
});

test('a free user saves a pick to a palette', async ({ app }) => {
  await app.launch({ path: '/discover', values: { 'colors-of-year': [NAVAL_PICK] } });

  await app.tapButton('Save Naval');
  await app.tapButton('Save as new palette');

  await expect
    .poll(() => app.readRows('palette'))
    .toMatchObject([{ colorIds: [NAVAL_PICK.colorId] }]);
});

test('a downloaded pick appears, and stays after an offline relaunch', async ({ app, page }) => {
  await mockEndpoint(page, { json: [NAVAL_PICK] });
  await app.launch({ path: '/discover' });
  await expect(app.getText(NAVAL_CAPTION)).toBeVisible();

  await page.unroute(ENDPOINT_PATTERN);
  await page.reload();

  await expect(app.getText(NAVAL_CAPTION)).toBeVisible();
});

for (const [fault, response] of Object.entries({
  'a server error': { status: 503, json: {} },
  'an empty list': { json: [] },
  'a malformed list': { json: [{ year: 'soon' }] },
  'an unknown color id': { json: [{ ...NAVAL_PICK, colorId: 'removed' }] },
})) {
  test(`${fault} silently keeps the last good picks`, async ({ app, page }) => {
    await mockEndpoint(page, response);
    const responsePromise = page.waitForResponse(ENDPOINT_PATTERN);
    await app.launch({ path: '/discover', values: { 'colors-of-year': [NAVAL_PICK] } });
    await responsePromise;

    await app.tapButton('See all Colors of the Year');

    await expect(app.getButton('Naval, Sherwin-Williams, 2099')).toBeVisible();
    await expect(page.getByRole('alert')).toHaveCount(0);
  });
}
