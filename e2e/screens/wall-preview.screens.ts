import { expect, test } from '@/e2e/support/fixtures';
import { pickPicture } from '@/e2e/support/palette-seeds';
import {
  choosePhoto,
  expectAreaCount,
  launchWallPreview,
  ROOM_POINTS,
  selectOption,
  tapPhoto,
} from '@/e2e/support/wall-preview-seeds';
import { createPaletteRecord, PAINT_IDS } from '@/test/create-palette';
import { createRoom } from '@/test/create-room';

const records = {
  room: [createRoom()],
  palette: [createPaletteRecord({ colorIds: Object.values(PAINT_IDS) })],
};

test('live view', async ({ app, page }) => {
  await launchWallPreview(app, {
    path: '/wall-preview?roomId=bedroom',
    records,
    dev: { camera: { permission: 'undetermined' } },
  });
  await expect(app.getButton('Start camera')).toBeVisible();
  await app.captureScreen('wall-live-intro');

  await app.tapButton('Start camera');
  await selectOption(page, /^Cavern Clay/);
  await selectOption(page, 'Semi-gloss');
  await expect(app.getText('2 walls painted')).toBeVisible();
  await app.captureScreen('wall-live');

  await app.setDevControls({ 'AR session': 'Finds no wall' });
  await expect(app.getText('Looking for a wall…')).toBeVisible();
  await app.captureScreen('wall-live-searching');

  await app.setDevControls({ 'AR session': 'Fails' });
  await expect(app.getButton('Try again')).toBeVisible();
  await app.captureScreen('wall-live-failed');
});

test('camera denied', async ({ app }) => {
  await launchWallPreview(app, {
    path: '/wall-preview',
    dev: { camera: { permission: 'denied' } },
  });
  await expect(app.getButton('Open Settings')).toBeVisible();
  await app.captureScreen('wall-live-denied');
});

test('locked', async ({ app }) => {
  await app.launch({ path: '/wall-preview' });
  await expect(app.getButton('See Plus plans')).toBeVisible();
  await app.captureScreen('wall-locked');
});

test('photo', async ({ app, page }) => {
  await launchWallPreview(app, { records, dev: { 'wall-ar': { outcome: 'unsupported' } } });
  await expect(app.getButton('Choose photo')).toBeVisible();
  await app.captureScreen('wall-photo-intro');

  await pickPicture(app, page, 'Choose photo', Buffer.from('not a picture'));
  await expect(app.getText('We couldn’t open that picture')).toBeVisible();
  await app.captureScreen('wall-photo-unreadable');

  await choosePhoto(app, page);
  await app.captureScreen('wall-photo-unpainted');

  await selectOption(page, /^Evergreen Fog/);
  await tapPhoto(page, ROOM_POINTS.backWall);
  await expectAreaCount(page, 1);
  await tapPhoto(page, ROOM_POINTS.sideWall);
  await expectAreaCount(page, 2);
  await selectOption(page, 'Satin');
  await app.captureScreen('wall-photo-painted');

  await app.tapButton('New photo');
  await Promise.all([page.waitForEvent('filechooser'), app.tapButton('Choose photo')]);
  await app.captureScreen('wall-photo-loading');
});
