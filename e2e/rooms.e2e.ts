import { expect, test } from '@/e2e/support/fixtures';
import { fillSize, FUTURE_REMINDER, METRIC_SETTINGS } from '@/e2e/support/room-seeds';
import { createRoom } from '@/test/create-room';

const IMPERIAL_BEDROOM = { path: '/room/bedroom', records: { room: [createRoom()] } };
const METRIC_BEDROOM = { ...IMPERIAL_BEDROOM, values: METRIC_SETTINGS };

test('acceptance check 7: two walls and a door give 15.7 m² and 3.25 L', async ({ app, page }) => {
  await app.launch({ path: '/rooms', values: METRIC_SETTINGS });
  await app.tapButton('New room');
  await app.tapButton(/Enter measurements/);
  await page.getByRole('textbox', { name: 'Room name' }).fill('Study');
  await app.tapButton('Continue');

  await fillSize(page, '4', '2.5');
  await app.tapButton('Add wall');
  await expect(app.getText('So far: 1 wall')).toBeVisible();
  await fillSize(page, '3', '2,5');
  await app.tapButton('Add wall');
  await expect(app.getText('So far: 2 walls')).toBeVisible();
  await page.getByRole('radio', { name: 'Door' }).click();
  await fillSize(page, '0.9', '2');
  await app.tapButton('Done');

  await expect(app.getText(/^15\.7 m²$/)).toBeVisible();
  await expect(app.getText(/^3\.25 L$/)).toBeVisible();
  await expect(app.getText('Paint for 2 coats')).toBeVisible();
  await expect(app.getText('10 m²/L')).toBeVisible();
});

test('four walls and a door need three typed lengths', async ({ app, page }) => {
  await app.launch({
    path: '/room/bedroom',
    records: { room: [createRoom({ walls: [], openings: [] })] },
  });
  await app.tapButton('Add a wall');

  await fillSize(page, '12.5', '8');
  await expect(app.getText('= 12′ 6″')).toBeVisible();
  await app.tapButton('Add wall');
  await expect(page.getByRole('textbox', { name: 'Width' })).toBeFocused();
  await page.keyboard.type('10');
  await app.tapButton('Add wall');
  for (const wallNumber of [1, 2]) {
    await expect(app.getText(`So far: ${wallNumber + 1} walls`)).toBeVisible();
    await app.tapButton(`Same as wall ${wallNumber}`);
    await app.tapButton('Add wall');
  }
  await expect(app.getText('So far: 4 walls')).toBeVisible();
  await page.getByRole('radio', { name: 'Door' }).click();
  await app.tapButton('Standard');
  await app.tapButton('Done');

  await expect(app.getText('342 sq ft')).toBeVisible();
  await expect(app.getText('1 gal 3 qt')).toBeVisible();
});

test('an unreadable length gets a message at its field and is not discarded silently', async ({
  app,
  page,
}) => {
  await app.launch(METRIC_BEDROOM);
  await app.tapButton('Add a wall or opening');

  await fillSize(page, '2..5', '250');
  await app.tapButton('Done');
  await app.tapButton('Dismiss');
  await app.tapButton('Keep editing');

  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText([
    /Enter one length/,
    /over 100 m/,
  ]);
  expect(await app.readRows('room')).toEqual([createRoom()]);
});

test('a door width of 36 asks for its unit, which can be typed after it', async ({ app, page }) => {
  await app.launch(IMPERIAL_BEDROOM);
  await app.tapButton(/^Door/);
  const widthField = page.getByRole('textbox', { name: 'Width' });
  await widthField.click();
  // The prefilled size is selected a moment after the focus.
  await expect.poll(() => page.evaluate(() => String(getSelection()))).not.toBe('');
  await page.keyboard.type('36');
  await app.tapButton('Save');
  await expect(app.getText('Is that 36 ft or 36 in?')).toBeVisible();
  await expect(widthField).toBeFocused();

  await page.keyboard.type(' in');

  await expect(app.getText('= 3′')).toBeVisible();
});

test('editing a width in imperial units changes no other stored size', async ({ app, page }) => {
  await app.launch(IMPERIAL_BEDROOM);

  await app.tapButton(/^Wall 1/);
  await fillSize(page, '12’6”');
  await app.tapButton('Save');

  await expect
    .poll(() => app.readRows('room'))
    .toEqual([
      createRoom({
        walls: [
          { widthM: 3.81, heightM: 2.5 },
          { widthM: 3, heightM: 2.5 },
        ],
      }),
    ]);
});

test('a failed save keeps the typed size', async ({ app, page }) => {
  await app.launch(METRIC_BEDROOM);
  await app.setDevControls({ Storage: 'Writes fail' });
  await app.tapButton('Add a wall or opening');

  await fillSize(page, '5');
  await app.tapButton('Add wall');

  await expect(app.getText('That didn’t save')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Width' })).toHaveValue('5');
});

test('a room with 100 walls refuses another', async ({ app, page }) => {
  await app.launch({
    ...METRIC_BEDROOM,
    records: { room: [createRoom({ walls: Array(100).fill({ widthM: 3, heightM: 2.5 }) })] },
  });
  await app.tapButton('Add a wall or opening');

  await fillSize(page, '5');
  await app.tapButton('Add wall');

  await expect(app.getText('A room holds up to 100 walls')).toBeVisible();
});

test('openings larger than the walls give zero and a message', async ({ app, page }) => {
  await app.launch(METRIC_BEDROOM);

  await app.tapButton(/^Door/);
  await fillSize(page, '9 m');
  await app.tapButton('Save');

  await expect(app.getText(/^0 m²$/)).toBeVisible();
  await expect(app.getText('Nothing left to paint')).toBeVisible();
});

test('Undo restores a removed wall', async ({ app }) => {
  await app.launch(METRIC_BEDROOM);
  await app.tapButton(/^Wall 1/);
  await app.tapButton('Remove wall');

  await app.tapButton('Undo');

  await expect.poll(() => app.readRows('room')).toEqual([createRoom()]);
});

test('coats, coverage and sheen are kept after a relaunch', async ({ app, page }) => {
  await app.launch(METRIC_BEDROOM);

  await page.getByRole('radio', { name: '3' }).click();
  await app.tapButton(/^Sheen/);
  await page.getByRole('radio', { name: /^Satin/ }).click();
  await app.tapButton(/^Coverage/);
  await page.getByRole('textbox', { name: 'Square meters per liter' }).fill('8');
  await app.tapButton('Save');
  await expect(app.getText(/^6 L$/)).toBeVisible();
  await page.reload();

  await expect(app.getText(/^6 L$/)).toBeVisible();
  await expect(app.getButton(/^Sheen/)).toContainText('Satin');
});

test('a room can be renamed and added to a project', async ({ app, page }) => {
  const project = { id: 'maple', name: 'Maple Street', createdAt: '2026-01-05T10:00:00.000Z' };
  await app.launch({
    path: '/room/bedroom',
    records: { room: [createRoom()], project: [project] },
  });

  await app.tapButton('Room options');
  await app.tapButton('Rename');
  await page.getByRole('textbox', { name: 'Room name' }).fill('Nursery');
  await app.tapButton('Save');
  await app.tapButton(/^Add to a project/);
  await page.getByRole('radio', { name: 'Maple Street' }).click();

  await expect
    .poll(() => app.readRows('room'))
    .toEqual([createRoom({ name: 'Nursery', projectId: 'maple' })]);
});

test('deleting a room keeps its reminders', async ({ app }) => {
  await app.launch({
    path: '/rooms',
    records: { room: [createRoom()], reminder: [FUTURE_REMINDER] },
  });
  await app.tapButton(/^Bedroom/);

  await app.tapButton('Room options');
  await app.tapButton('Delete room');
  await app.tapButton('Delete');

  await expect(app.getButton('New room')).toBeVisible();
  await app.tapButton(/^Reminders/);
  await expect(app.getButton(/^Edit reminder: Mar 14/)).toBeVisible();
});

test('the wall preview opens the paywall without Plus', async ({ app, page }) => {
  await app.launch(METRIC_BEDROOM);

  await app.tapButton('Preview in AR');

  await expect(page).toHaveURL(/\/paywall/);
});

test('the wall preview opens for the room with Plus', async ({ app, page }) => {
  await app.launch({ ...METRIC_BEDROOM, dev: { billing: { plan: 'lifetime' } } });

  await app.tapButton('Preview in AR');

  await expect(page).toHaveURL('/wall-preview?roomId=bedroom');
});

test('a link to an unknown room says so', async ({ app }) => {
  await app.launch({ path: '/room/unknown' });

  await expect(app.getText('We can’t find this room')).toBeVisible();
});

test('a phone without AR is not offered an AR preview', async ({ app }) => {
  await app.launch({ ...IMPERIAL_BEDROOM, dev: { 'wall-ar': { outcome: 'unsupported' } } });

  await app.tapButton('Wall preview');

  await expect(app.getText('Wall preview is part of Plus')).toBeVisible();
  await expect(app.getText(/\bAR\b/)).toHaveCount(0);
});
