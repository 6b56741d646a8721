import { expect, test } from '@/e2e/support/fixtures';
import { fillSize, METRIC_SETTINGS } from '@/e2e/support/room-seeds';

test('a scanned room is corrected and saved', async ({ app, page }) => {
  await app.launch({ path: '/rooms', values: METRIC_SETTINGS });
  await app.tapButton('New room');
  await app.tapButton(/^Scan the room/);
  await app.tapButton('Start scan');
  await expect(app.getText('34.4 m²')).toBeVisible();

  await app.tapButton(/^Wall 1/);
  await fillSize(page, '5.87');
  await app.tapButton('Save');
  await app.tapButton('Save room');
  await app.tapButton('Living room');
  await app.tapButton('Save');
  await expect(app.getButton('Remind me')).toBeVisible();
  await app.tapButton('Back');

  await expect(app.getButton('Living room, 36.9 m² · 7.5 L of paint')).toBeVisible();
});

test('leaving an unsaved scan asks first', async ({ app }) => {
  await app.launch({ path: '/rooms' });
  await app.tapButton('New room');
  await app.tapButton(/^Scan the room/);
  await app.tapButton('Start scan');
  await expect(app.getButton('Save room')).toBeVisible();

  await app.tapButton('Back');
  await app.tapButton('Discard');

  await expect(app.getButton('New room')).toBeVisible();
});

for (const [outcome, message] of [
  ['cancelled', 'Scan canceled'],
  ['tracking-lost', 'The scan lost its place'],
  ['no-walls', 'No walls were found'],
]) {
  test(`a scan that ends with ${outcome} explains it and offers manual entry`, async ({
    app,
    page,
  }) => {
    await app.launch({ path: '/room-scan', dev: { 'depth-scanner': { outcome } } });

    await app.tapButton('Start scan');
    await expect(app.getText(message)).toBeVisible();
    await app.tapButton('Enter measurements');
    await app.tapButton('Kitchen');
    await app.tapButton('Continue');

    await expect(page.getByRole('dialog', { name: 'Wall 1' })).toBeVisible();
  });
}

test('a phone without the sensor goes straight to manual entry', async ({ app, page }) => {
  await app.launch({ path: '/rooms', dev: { 'depth-scanner': { outcome: 'unsupported' } } });

  await app.tapButton('New room');

  await expect(page.getByRole('textbox', { name: 'Room name' })).toBeVisible();
});
