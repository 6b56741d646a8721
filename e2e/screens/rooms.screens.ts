import { expect, test } from '@/e2e/support/fixtures';
import { fillSize, FUTURE_REMINDER, METRIC_SETTINGS } from '@/e2e/support/room-seeds';
import { createRoom } from '@/test/create-room';

function createWalls(widthsM: number[], heightM = 2.4384) {
  return widthsM.map((widthM) => ({ widthM, heightM }));
}

const DOOR = { kind: 'door', widthM: 0.8128, heightM: 2.032 } as const;
const WINDOW = { kind: 'window', widthM: 1.2192, heightM: 1.2192 } as const;

const ROOMS = [
  createRoom({
    id: 'one-wall',
    name: 'Accent wall',
    walls: createWalls([3.81]),
    openings: [WINDOW],
    colorId: 'sherwin-williams-sw-6244',
  }),
  createRoom({
    id: 'twelve-walls',
    name: 'Open-plan kitchen, dining room and the hall by the back door',
    walls: createWalls([5.2, 3.1, 1.2, 0.4, 2.6, 4.4, 3.66, 1.8, 2.2, 0.9, 6.1, 3.3]),
    openings: [DOOR, DOOR, WINDOW, WINDOW, WINDOW],
    colorId: 'sherwin-williams-sw-7701',
  }),
  createRoom({
    id: 'long-wall',
    name: 'Corridor',
    walls: createWalls([42, 1.5]),
    openings: [DOOR, DOOR, DOOR],
    colorId: 'sherwin-williams-sw-7005',
  }),
  createRoom({
    id: 'covered',
    name: 'Closet',
    walls: createWalls([0.6]),
    openings: [DOOR],
    colorId: 'unlisted-paint',
  }),
  createRoom({ id: 'no-walls', name: 'Attic', walls: [], openings: [], colorId: undefined }),
];

test('rooms tab and manual entry', async ({ app, page }) => {
  await app.launch({ path: '/rooms' });
  await expect(app.getButton('New room')).toBeVisible();
  await app.captureScreen('rooms-empty');
  await app.tapButton('New room');
  await app.captureScreen('rooms-method');
  await app.tapButton(/Enter measurements/);
  await app.tapButton('Bedroom');
  await app.captureScreen('rooms-name');
  await app.tapButton('Continue');
  await fillSize(page, '12.5', '8');
  await app.tapButton('Add wall');
  await expect(app.getText('So far: 1 wall')).toBeVisible();
  await fillSize(page, `10' 6 1/2"`);
  await app.captureScreen('room-add-wall');
  await page.getByRole('radio', { name: 'Door' }).click();
  await fillSize(page, '36', '1,234');
  await app.tapButton('Add door');
  await app.captureScreen('room-add-errors');
});

test('rooms list and room detail', async ({ app }) => {
  await app.launch({
    path: '/rooms',
    records: {
      room: [...ROOMS, createRoom({ createdAt: '2026-02-01T10:00:00.000Z' })],
      reminder: [FUTURE_REMINDER],
    },
    values: METRIC_SETTINGS,
  });
  await expect(app.getButton(/^Bedroom/)).toBeVisible();
  await app.captureScreen('rooms-full');
  await app.tapButton(/^Bedroom/);
  await expect(app.getText('Net wall area')).toBeVisible();
  await app.captureScreen('room-detail');
  await app.getButton(/Next on/).scrollIntoViewIfNeeded();
  await app.captureScreen('room-detail-end');
  for (const [name, button] of [
    ['sheen', /^Sheen/],
    ['coverage', /^Coverage/],
    ['edit-wall', /^Wall 1/],
    ['menu', 'Room options'],
  ] as const) {
    await app.tapButton(button);
    await app.captureScreen(`room-${name}`);
    await app.tapButton('Dismiss');
  }
});

for (const room of ROOMS) {
  test(`room detail: ${room.id}`, async ({ app }) => {
    await app.launch({ path: `/room/${room.id}`, records: { room: [room] } });
    await expect(app.getButton('Remind me')).toBeVisible();
    await app.captureScreen(`room-${room.id}`);
  });
}

test('room scan', async ({ app }) => {
  await app.launch({ path: '/room-scan', dev: { 'depth-scanner': { outcome: 'camera-denied' } } });
  await expect(app.getButton('Start scan')).toBeVisible();
  await app.captureScreen('room-scan-guide');
  await app.tapButton('Start scan');
  await expect(app.getText('Camera access is off')).toBeVisible();
  await app.captureScreen('room-scan-failed');
  await app.setDevControls({ 'Room scan': 'Succeeds' });
  await app.tapButton('Scan again');
  await expect(app.getButton('Save room')).toBeVisible();
  await app.captureScreen('room-scan-review');
});
