import { expect, test } from '@/e2e/support/fixtures';
import {
  createLogoPng,
  createRoomPicture,
  createSolidPng,
  pickPicture,
  PLUS_STATE,
} from '@/e2e/support/palette-seeds';
import {
  createPaletteRecord,
  createPaletteRecords,
  createProjectRecord,
  PAINT_IDS,
} from '@/test/create-palette';
import { createRoom } from '@/test/create-room';

const {
  agreeableGray,
  alabaster,
  cavernClay,
  evergreenFog,
  naval,
  redendPoint,
  seaSalt,
  universalKhaki,
  upward,
  urbaneBronze,
} = PAINT_IDS;
const LONG_NAME = 'The upstairs guest bedroom and its adjoining reading corner';
const LIBRARY = {
  palette: [
    createPaletteRecord({
      colorIds: [evergreenFog, alabaster, agreeableGray, urbaneBronze],
      projectId: 'maple',
      createdAt: '2026-03-03T10:00:00.000Z',
    }),
    createPaletteRecord({
      id: 'kitchen',
      name: 'Kitchen',
      colorIds: [cavernClay, redendPoint, universalKhaki, alabaster, naval],
      source: 'photo',
      createdAt: '2026-03-02T10:00:00.000Z',
    }),
    createPaletteRecord({
      id: 'nursery',
      name: 'Nursery',
      colorIds: [upward, seaSalt, alabaster],
      projectId: 'maple',
    }),
  ],
  project: [
    createProjectRecord({ clientName: 'Smith & Co', createdAt: '2026-03-02T10:00:00.000Z' }),
    createProjectRecord({ id: 'long', name: LONG_NAME }),
  ],
  room: [createRoom({ name: 'Bedroom', projectId: 'maple', colorId: upward })],
};

test('empty palettes and projects', async ({ app, page }) => {
  await app.launch({ path: '/palettes' });
  await expect(app.getText('No palettes yet')).toBeVisible();
  await app.captureScreen('palettes-empty');
  await page.getByRole('radio', { name: 'Projects' }).click();
  await app.captureScreen('projects-empty');
  await app.tapButton('Create');
  await app.captureScreen('palettes-create-menu');
  await app.tapButton(/^New palette/);
  await app.tapButton('Create palette');
  await expect(app.getText('Enter a name.')).toBeVisible();
  await app.captureScreen('palettes-name-error');
  await page.getByLabel('Palette name').fill(LONG_NAME);
  await app.tapButton('Create palette');
  await expect(app.getButton('Add a color')).toBeVisible();
  await app.captureScreen('palette-empty');
});

test('saved palettes', async ({ app }) => {
  await app.launch({ path: '/palettes', records: LIBRARY });
  await expect(app.getButton(/^Hall/)).toBeVisible();
  await app.captureScreen('palettes-list');
  await app.tapButton(/^Hall/);
  await expect(app.getButton('Options for Alabaster')).toBeVisible();
  await app.captureScreen('palette-detail');
  await app.tapButton('Options for Agreeable Gray');
  await app.captureScreen('palette-color-menu');
  await app.tapButton('Dismiss');
  await app.tapButton(/^Project/);
  await app.captureScreen('palette-project-picker');
});

test('a palette with an unlisted paint', async ({ app }) => {
  const palette = createPaletteRecord({ colorIds: [cavernClay, 'retired-paint'] });
  await app.launch({ path: '/palette/hall', records: { palette: [palette] }, dev: PLUS_STATE });
  await expect(app.getText('Unlisted paint')).toBeVisible();
  await app.captureScreen('palette-unlisted-paint');
});

test('a large library', async ({ app, page }) => {
  await app.launch({ path: '/palettes', records: { palette: createPaletteRecords(2000) } });
  await expect(app.getButton(/^Palette 2000/)).toBeVisible();
  await app.captureScreen('palettes-large');
  await page.getByLabel('Find a palette').fill('attic');
  await app.captureScreen('palettes-no-match');
  await page.goto(`/color/${alabaster}`);
  await app.tapButton('Save to palette');
  await app.captureScreen('palettes-save-sheet');
});

test('projects', async ({ app, page }) => {
  await app.launch({ path: '/palettes', records: LIBRARY });
  await page.getByRole('radio', { name: 'Projects' }).click();
  await app.tapButton(/^Maple Street/);
  await pickPicture(app, page, 'Add logo', await createLogoPng('#2F3D4C'));
  await expect(page.getByLabel('Client logo').last()).toBeVisible();
  await app.captureScreen('project-detail');
  await app.tapButton('Add or remove palettes');
  await app.captureScreen('project-choose-palettes');
  await app.tapButton('Done');
  await app.tapButton('Back');
  await app.captureScreen('projects-list');
  await app.tapButton(/^The upstairs/);
  await app.captureScreen('project-empty');
  await app.tapButton(/^Add rooms/);
  await app.captureScreen('project-choose-rooms');
  await app.tapButton('Done');
  await app.tapButton(/Add a client$/);
  await page.getByLabel('Client name').fill('Harbor Café');
  await app.captureScreen('project-second-client');
});

test('add from photo', async ({ app, page }) => {
  await app.launch({ path: '/photo-palette', records: LIBRARY, dev: PLUS_STATE });
  await expect(app.getButton('Choose photo')).toBeVisible();
  await app.captureScreen('photo-intro');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.tapButton('Choose photo'),
  ]);
  await app.captureScreen('photo-loading');
  await chooser.setFiles({
    name: 'clear.png',
    mimeType: 'image/png',
    buffer: await createSolidPng(8, '#00000000'),
  });
  await expect(app.getText('That picture has no color')).toBeVisible();
  await app.captureScreen('photo-transparent');
  await pickPicture(app, page, 'Choose photo', await createRoomPicture().png().toBuffer());
  await page.getByRole('checkbox').nth(1).click();
  await app.captureScreen('photo-paints');
  await app.tapButton('Save 4 paints');
  await app.captureScreen('photo-save-sheet');
});

test('add from photo without Plus', async ({ app }) => {
  await app.launch({ path: '/photo-palette' });
  await expect(app.getButton('See Plus plans')).toBeVisible();
  await app.captureScreen('photo-locked');
});
