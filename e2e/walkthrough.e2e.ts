import { expect, test } from '@/e2e/support/fixtures';
import { calibrateWithPaper, openPermissionCard } from '@/e2e/support/scan-seeds';

const DENYING_INSTALL = { isFreshInstall: true, dev: { camera: { promptAnswer: 'denied' } } };

test('a newcomer goes from the walkthrough through calibration to the paint on the wall', async ({
  app,
  page,
}) => {
  await app.launch({ isFreshInstall: true });

  await openPermissionCard(app);
  await app.tapButton('Allow');
  await calibrateWithPaper(app);
  await app.tapButton('Capture');

  await expect(page.getByRole('heading', { name: 'Sycamore Stand' })).toBeVisible();
  await expect(app.getText(/^Standard$/)).toBeVisible();
  await expect(app.getText('Reading quality: Good')).toBeVisible();
  await expect(app.getText('Check a physical swatch')).toBeVisible();
});

test('Next slides to the following card when motion is not reduced', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await app.launch({ isFreshInstall: true });

  await app.tapButton('Next');

  await expect(app.getText('No daylight?')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('img', { name: 'Page 2 of 4' })).toBeVisible();
});

test('a swipe turns to the next card', async ({ app, page }) => {
  await app.launch({ isFreshInstall: true });

  await app.getText('Good light finds the right paint').hover();
  await page.mouse.wheel(390, 0);

  await expect(page.getByRole('img', { name: 'Page 2 of 4' })).toBeVisible();
});

test('acceptance check 1: denied camera access is explained on the Scan tab, with Open Settings', async ({
  app,
  page,
}) => {
  await app.launch(DENYING_INSTALL);

  await openPermissionCard(app);
  await app.tapButton('Allow');
  await app.tapButton('Continue without the camera');

  await expect(page.getByRole('tab', { name: 'Scan', selected: true })).toBeVisible();
  await expect(app.getText('needs the camera to read a wall’s color')).toBeVisible();
  await app.tapButton('Open Settings');
  await expect(page.getByRole('alertdialog', { name: 'System settings' })).toBeVisible();
});

test('the walkthrough ends when access is granted in the system settings', async ({ app }) => {
  await app.launch(DENYING_INSTALL);
  await openPermissionCard(app);
  await app.tapButton('Allow');
  await expect(app.getButton('Open Settings')).toBeVisible();

  await app.setAppState('background');
  await app.setDevControls({ 'Camera permission': 'Granted' });
  await app.setAppState('active');

  await expect(app.getButton('Capture')).toBeEnabled();
});
