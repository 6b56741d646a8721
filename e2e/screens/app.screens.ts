import { expect, test } from '@/e2e/support/fixtures';

test('unknown link', async ({ app }) => {
  await app.launch({ path: '/no-such-page' });
  await expect(app.getButton('Go back')).toBeVisible();
  await app.captureScreen('app-not-found');
});

test('unreadable storage', async ({ app }) => {
  await app.launch({ dev: { device: { storageFault: 'read' } } });
  await expect(app.getButton('Try again')).toBeVisible();
  await app.captureScreen('app-storage-failure');
});
