import { expect, test } from '@/e2e/support/fixtures';
import { launchWallPreview, readPixel, selectOption } from '@/e2e/support/wall-preview-seeds';
import { createPaletteRecord, PAINT_IDS } from '@/test/create-palette';
import { createRoom } from '@/test/create-room';

const WALL_POINT = { x: 0.48, y: 0.4 };
const FROM_ROOM = {
  path: '/wall-preview?roomId=bedroom',
  records: { room: [createRoom({ sheen: 'satin' })], palette: [createPaletteRecord()] },
};

test('a link is locked without Plus', async ({ app }) => {
  await app.launch({ path: `/wall-preview?colorId=${PAINT_IDS.naval}` });

  await expect(app.getButton('See Plus plans')).toBeVisible();
});

for (const [parameter, subject] of [
  ['colorId', 'paint'],
  ['roomId', 'room'],
]) {
  test(`an unknown ${parameter} shows Not found`, async ({ app }) => {
    await launchWallPreview(app, { path: `/wall-preview?${parameter}=unknown` });

    await expect(app.getText(`We can’t find this ${subject}`)).toBeVisible();
  });
}

test('the live view asks for the camera, then paints the walls', async ({ app }) => {
  await launchWallPreview(app, { dev: { camera: { permission: 'undetermined' } } });

  await app.tapButton('Start camera');

  await expect(app.getText('2 walls painted')).toBeVisible();
});

test('each glossier sheen brightens the highlight in the live view', async ({ app, page }) => {
  await launchWallPreview(app);
  await expect(app.getText('2 walls painted')).toBeVisible();

  const redLevels: number[] = [];
  for (const sheen of ['Flat', 'Eggshell', 'Satin', 'Semi-gloss', 'Gloss']) {
    await selectOption(page, sheen);
    redLevels.push((await readPixel(page.getByTestId('fake-wall-ar'), WALL_POINT))[0]);
  }

  const steps = redLevels.slice(1).map((level, index) => level - redLevels[index]);
  expect(Math.min(...steps)).toBeGreaterThan(8);
});

test('a searched paint joins the switcher, and the session pauses meanwhile', async ({
  app,
  page,
}) => {
  await launchWallPreview(app);
  await expect(app.getText('2 walls painted')).toBeVisible();

  await app.tapButton('Search paints');
  await expect.poll(() => app.readDevState('wall-ar')).toMatchObject({ isSessionRunning: false });
  await page.getByLabel('Paint name or code').fill('SW 7701');
  await page.getByRole('button', { name: /Cavern Clay/ }).click();

  await expect(page.getByRole('radio', { name: /Cavern Clay/ })).toBeChecked();
  await expect(page.getByRole('radio', { name: /^Naval/ })).toBeVisible();
  await expect.poll(() => app.readDevState('wall-ar')).toMatchObject({ isSessionRunning: true });
});

test('the session pauses in the background', async ({ app }) => {
  await launchWallPreview(app);
  await expect(app.getText('2 walls painted')).toBeVisible();

  await app.setAppState('background');

  await expect.poll(() => app.readDevState('wall-ar')).toMatchObject({ isSessionRunning: false });
});

for (const [text, dev] of [
  ['Camera access is off', { camera: { permission: 'denied' } }],
  ['Looking for a wall…', { 'wall-ar': { outcome: 'no-walls' } }],
  ['The AR preview stopped', { 'wall-ar': { outcome: 'fails' } }],
] as const) {
  test(`“${text}” leads to the photo preview`, async ({ app }) => {
    await launchWallPreview(app, { dev });
    await expect(app.getText(text)).toBeVisible();

    await app.tapButton('Use a photo');

    await expect(app.getButton('Choose photo')).toBeVisible();
  });
}

test('a failed session can be restarted', async ({ app }) => {
  await launchWallPreview(app, { dev: { 'wall-ar': { outcome: 'fails' } } });
  await expect(app.getText('The AR preview stopped')).toBeVisible();
  await app.setDevControls({ 'AR session': 'Finds walls' });

  await app.tapButton('Try again');

  await expect(app.getText('2 walls painted')).toBeVisible();
});

test('a device without AR offers only the photo preview', async ({ app }) => {
  await launchWallPreview(app, { dev: { 'wall-ar': { outcome: 'unsupported' } } });

  await expect(app.getButton('Choose photo')).toBeVisible();
  await expect(app.getButton('Switch to AR')).toBeHidden();
});

test('a room starts with its own paint and sheen', async ({ app, page }) => {
  await launchWallPreview(app, FROM_ROOM);

  await expect(page.getByRole('radio', { name: /^Upward/ })).toBeChecked();
  await expect(page.getByRole('radio', { name: 'Satin', exact: true })).toBeChecked();
});

test('a room keeps the chosen paint and sheen', async ({ app, page }) => {
  await launchWallPreview(app, FROM_ROOM);
  await selectOption(page, /^Evergreen Fog/);
  await selectOption(page, 'Gloss');

  await app.tapButton('Use in room');

  await expect(app.getText('Paint and sheen saved to the room')).toBeVisible();
  expect(await app.readRows('room')).toMatchObject([
    { colorId: PAINT_IDS.evergreenFog, sheen: 'gloss' },
  ]);
});

test('a failed save is shown and can be retried', async ({ app, page }) => {
  await launchWallPreview(app, FROM_ROOM);
  await selectOption(page, 'Gloss');
  await app.setDevControls({ Storage: 'Writes fail' });

  await app.tapButton('Use in room');

  await expect(app.getText(/That didn’t save/)).toBeVisible();
  await expect(app.getButton('Use in room')).toBeVisible();
});

test('a room whose paint left the catalog starts with a saved color', async ({ app, page }) => {
  const records = { ...FROM_ROOM.records, room: [createRoom({ colorId: 'retired' })] };

  await launchWallPreview(app, { ...FROM_ROOM, records });

  await expect(page.getByRole('radio', { name: /^Evergreen Fog/ })).toBeChecked();
  expect(await app.readRows('room')).toMatchObject([{ colorId: 'retired' }]);
});
