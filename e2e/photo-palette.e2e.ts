import { expect, test } from '@/e2e/support/fixtures';
import {
  createLogoPng,
  createRoomPicture,
  createSolidPng,
  pickPicture,
  PLUS_STATE,
} from '@/e2e/support/palette-seeds';
import { PAINT_IDS } from '@/test/create-palette';

test('acceptance check 9: a photo gives five distinct paints, which can be saved', async ({
  app,
  page,
}) => {
  await app.launch({ path: '/palettes', dev: PLUS_STATE });

  await app.tapButton(/^Add from photo/);
  await pickPicture(app, page, 'Choose photo', await createRoomPicture().png().toBuffer());
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(5);
  expect(new Set(await page.getByRole('checkbox').allTextContents()).size).toBe(5);
  await expect(page.getByLabel('Your photo')).toBeVisible();
  await app.tapButton('Save 5 paints');
  await app.tapButton('Save as new palette');

  await expect(app.getButton(/^Options for /)).toHaveCount(5);
  await app.tapButton('Back');
  await expect(app.getButton('Photo palette 5 colors · From a photo')).toBeVisible();
});

test('Add from photo opens the paywall without Plus', async ({ app, page }) => {
  await app.launch({ path: '/palettes' });

  await app.tapButton(/^Add from photo/);

  await expect(page).toHaveURL('/paywall?feature=photo');
});

test.describe('with Plus', () => {
  test.beforeEach(({ app }) => app.launch({ path: '/photo-palette', dev: PLUS_STATE }));

  test('discarded paints are not saved', async ({ app, page }) => {
    await pickPicture(app, page, 'Choose photo', await createSolidPng(1, '#AC6B53'));

    for (const index of [1, 2, 3, 4]) await page.getByRole('checkbox').nth(index).click();
    await app.tapButton('Save 1 paint');
    await app.tapButton('Save as new palette');

    await expect
      .poll(() => app.readRows('palette'))
      .toMatchObject([{ colorIds: [PAINT_IDS.cavernClay], source: 'photo' }]);
  });

  test('a 48-megapixel picture gives a palette', async ({ app, page }) => {
    const picture = await createRoomPicture().resize(8000, 6000).jpeg().toBuffer();

    await pickPicture(app, page, 'Choose photo', picture, 'jpeg');

    await expect(page.getByRole('checkbox')).toHaveCount(5, { timeout: 70_000 });
  });

  test('the same picture gives the same palette again', async ({ app, page }) => {
    const picture = await createRoomPicture().jpeg().toBuffer();
    await pickPicture(app, page, 'Choose photo', picture, 'jpeg');
    await expect(page.getByRole('checkbox')).toHaveCount(5);
    const expected = await page.getByRole('checkbox').allTextContents();

    await app.tapButton('New photo');
    await pickPicture(app, page, 'Choose photo', picture, 'jpeg');

    await expect(page.getByRole('checkbox')).toHaveText(expected);
  });

  test('a transparent background adds no color', async ({ app, page }) => {
    await pickPicture(app, page, 'Choose photo', await createLogoPng('#AC6B53'));

    await expect(page.getByRole('checkbox').first()).toContainText('Cavern Clay');
  });

  test('a fully transparent picture gets a message', async ({ app, page }) => {
    await pickPicture(app, page, 'Choose photo', await createSolidPng(64, '#00000000'));

    await expect(page.getByRole('alert')).toContainText('It’s completely transparent.');
  });

  test('a damaged picture gets a message and keeps the previous paints', async ({ app, page }) => {
    await pickPicture(app, page, 'Choose photo', await createSolidPng(64, '#FFFFFF'));

    await app.tapButton('New photo');
    await pickPicture(app, page, 'Choose photo', Buffer.from('not a picture'));

    await expect(page.getByRole('alert')).toContainText('We couldn’t open that picture');
    await expect(page.getByRole('checkbox')).toHaveCount(5);
  });
});
