import type { Page } from '@playwright/test';
import { expect, test } from '@/e2e/support/fixtures';
import { pickPicture } from '@/e2e/support/palette-seeds';
import {
  choosePhoto,
  expectAreaCount,
  getPhoto,
  launchWallPreview,
  readPixel,
  ROOM_POINTS,
  selectOption,
  tapPhoto,
} from '@/e2e/support/wall-preview-seeds';
import { createPaletteRecord, PAINT_IDS } from '@/test/create-palette';
import type { PhotoPoint } from '@/types/wall-preview.types';

/** The red channel is above 120 on the photo's white walls, 47 in Naval and 172 in Cavern Clay. */
function pollRedLevel(page: Page, point: PhotoPoint) {
  return expect.poll(async () => (await readPixel(getPhoto(page), point))[0]);
}

async function paintBackWall(page: Page) {
  await tapPhoto(page, ROOM_POINTS.backWall);
  await pollRedLevel(page, ROOM_POINTS.backWall).toBeLessThan(80);
}

test.beforeEach(async ({ app, page }) => {
  await launchWallPreview(app, {
    records: { palette: [createPaletteRecord({ colorIds: [PAINT_IDS.cavernClay] })] },
  });
  await app.tapButton('Switch to photo');
  await choosePhoto(app, page);
});

test('a tap paints one wall and leaves the window, the sofa and the other wall', async ({
  page,
}) => {
  const readOtherPixels = async () => [
    await readPixel(getPhoto(page), ROOM_POINTS.window),
    await readPixel(getPhoto(page), ROOM_POINTS.sofa),
    await readPixel(getPhoto(page), ROOM_POINTS.sideWall),
  ];
  await pollRedLevel(page, ROOM_POINTS.sofa).toBeLessThan(200);
  const expected = await readOtherPixels();

  await paintBackWall(page);

  expect(await readOtherPixels()).toEqual(expected);
});

test('another color repaints the wall', async ({ page }) => {
  await paintBackWall(page);

  await selectOption(page, /^Cavern Clay/);

  const [red, , blue] = await readPixel(getPhoto(page), ROOM_POINTS.backWall);
  expect(red - blue).toBeGreaterThan(60);
});

test('gloss looks different from flat', async ({ page }) => {
  await paintBackWall(page);
  await selectOption(page, 'Flat');
  const flatPng = await getPhoto(page).screenshot();

  await selectOption(page, 'Gloss');

  expect(flatPng.equals(await getPhoto(page).screenshot())).toBe(false);
});

test('Undo removes only the last wall', async ({ app, page }) => {
  await paintBackWall(page);
  await tapPhoto(page, ROOM_POINTS.sideWall);
  await pollRedLevel(page, ROOM_POINTS.sideWall).toBeLessThan(80);

  await app.tapButton('Undo');

  await pollRedLevel(page, ROOM_POINTS.sideWall).toBeGreaterThan(100);
  await pollRedLevel(page, ROOM_POINTS.backWall).toBeLessThan(80);
});

test('Original hides the paint until it is switched off', async ({ page }) => {
  await paintBackWall(page);

  await page.getByRole('switch', { name: 'Original' }).click();
  await pollRedLevel(page, ROOM_POINTS.backWall).toBeGreaterThan(120);
  await page.getByRole('switch', { name: 'Original' }).click();

  await pollRedLevel(page, ROOM_POINTS.backWall).toBeLessThan(80);
});

test('Find wall paints and describes each wall without a tap on the photo', async ({
  app,
  page,
}) => {
  await app.tapButton('Find wall');
  await expectAreaCount(page, 1);
  await app.tapButton('Find wall');

  await expect(getPhoto(page)).toHaveAccessibleName(/2 areas painted. The latest is on the left/);
});

test('the painted photo survives a switch to the live view', async ({ app, page }) => {
  await paintBackWall(page);

  await app.tapButton('Switch to AR');
  await app.tapButton('Switch to photo');

  await pollRedLevel(page, ROOM_POINTS.backWall).toBeLessThan(80);
});

test('an unreadable file is reported, and the painted photo stays', async ({ app, page }) => {
  await paintBackWall(page);

  await app.tapButton('New photo');
  await pickPicture(app, page, 'Choose photo', Buffer.from('not a picture'));

  await expect(app.getText('We couldn’t open that picture')).toBeVisible();
  await expectAreaCount(page, 1);
});

test('a new photo starts unpainted', async ({ app, page }) => {
  await paintBackWall(page);

  await app.tapButton('New photo');
  await choosePhoto(app, page);

  await expect(app.getButton('Undo')).toBeDisabled();
});
