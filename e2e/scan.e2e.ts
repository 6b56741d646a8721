import { expect, test } from '@/e2e/support/fixtures';
import { calibrateWithPaper, launchScan, openPermissionCard } from '@/e2e/support/scan-seeds';

test.describe('a fresh install, at a white wall under a 2700 K bulb', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch({
      isFreshInstall: true,
      dev: { camera: { paintHex: '#EDEAE0', light: 'bulb' } },
    });
    await openPermissionCard(app);
    await app.tapButton('Allow');
  });

  test('acceptance check 2: Capture is refused and both free scans remain', async ({
    app,
    page,
  }) => {
    await app.tapButton('Capture');

    await expect(page.getByRole('dialog', { name: 'This light is too warm' })).toBeVisible();
    await app.tapButton('Move to better light');
    await expect(app.getText('2 free scans left')).toBeVisible();
  });

  test('acceptance check 3: Verify with flash gives a result and uses one free scan', async ({
    app,
    page,
  }) => {
    await app.tapButton('Capture');
    await app.tapButton('Verify with flash');

    await expect(app.getText('Flash-verified')).toBeVisible();
    await expect(
      app.getText(/^(Nearly identical|Very close|Close)Difference ΔE \d\.\d$/),
    ).toBeVisible();
    await expect(app.getText(/^LRV \d+Light it reflects \(est\.\)$/)).toBeVisible();
    await app.tapButton('Back');
    await expect(app.getText('1 free scan left')).toBeVisible();
    await page.reload();
    await expect(app.getText('1 free scan left')).toBeVisible();
  });
});

for (const [name, paintHex] of Object.entries({ navy: '#2F3D4C', terracotta: '#AC6B53' })) {
  test(`calibrated ${name} in daylight is good light`, async ({ app }) => {
    await launchScan(app, { paintHex });

    await calibrateWithPaper(app);
    await expect(app.getText('Good light')).toBeVisible();
    await app.tapButton('Capture');

    await expect(app.getText(/^Standard$/)).toBeVisible();
  });
}

test('Capture tapped twice quickly makes one scan and uses one free scan', async ({ app }) => {
  await launchScan(app);
  await calibrateWithPaper(app);

  await app.getButton('Capture').dblclick();
  await app.tapButton('Back');

  await expect(app.getText('1 free scan left')).toBeVisible();
  expect(await app.readRows('scan')).toHaveLength(1);
});

test('scanning makes no network request', async ({ app, page }) => {
  await launchScan(app, { light: 'bulb' });
  await expect(app.getText(/^Warm$/)).toBeVisible();
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  page.on('websocket', (socket) => requestedUrls.push(socket.url()));

  await calibrateWithPaper(app);
  await app.tapButton('Capture');
  await app.tapButton('Verify with flash');

  await expect(app.getText('Flash-verified')).toBeVisible();
  expect(requestedUrls).toEqual([]);
});

test('the light chip follows the light and coaches', async ({ app, page }) => {
  await launchScan(app);
  await expect(page.getByRole('status')).toContainText('Good light');

  await app.setDevControls({ Light: 'Dim' });

  await expect(page.getByRole('status')).toContainText(/Dim.*Add light/);
});

test('a shadow offers flash and no ambient estimate', async ({ app }) => {
  await launchScan(app, { light: 'shadow' });

  await app.tapButton('Capture');

  await expect(app.getButton('Verify with flash')).toBeVisible();
  await expect(app.getButton('Use ambient estimate')).toBeHidden();
});

test('a phone without a torch gets a labelled ambient estimate in place of flash', async ({
  app,
}) => {
  await launchScan(app, { light: 'dim', phone: 'no-torch' });
  await calibrateWithPaper(app);
  await app.tapButton('Capture');
  await expect(app.getText('This light is too dim')).toBeVisible();
  await expect(app.getButton('Verify with flash')).toBeHidden();

  await app.tapButton('Use ambient estimate');

  await expect(app.getText(/^Ambient estimate$/)).toBeVisible();
  await expect(app.getText('This is only an estimate')).toBeVisible();
});

test('a torch frame no brighter than the ambient frame offers a retry and uses no scan', async ({
  app,
}) => {
  await launchScan(app, { light: 'bulb', phone: 'torch-fails' });
  await app.tapButton('Capture');
  await app.tapButton('Verify with flash');
  await expect(app.getText('The flash didn’t show')).toBeVisible();

  await app.setDevControls({ Phone: 'Complete' });
  await app.tapButton('Try flash again');

  await expect(app.getText('Flash-verified')).toBeVisible();
  expect(await app.readRows('scan-quota')).toEqual([{ freeScansLeft: 1 }]);
});

test('a camera without exposure tags is explained, uses no scan and offers paint search', async ({
  app,
  page,
}) => {
  await launchScan(app, { phone: 'no-exposure-tags' });
  await expect(app.getText('This camera can’t measure color')).toBeVisible();

  await app.tapButton('Search paints');

  await expect(page).toHaveURL(/\/search$/);
  expect(await app.readRows('scan-quota')).toEqual([]);
});

test('a preview that failed to start can be retried', async ({ app }) => {
  await launchScan(app, { phone: 'preview-fails' });
  await expect(app.getText('The camera didn’t start')).toBeVisible();

  await app.setDevControls({ Phone: 'Complete' });
  await app.tapButton('Try again');

  await expect(app.getText('Good light')).toBeVisible();
});

test('access granted in the system settings starts the camera on return', async ({ app }) => {
  await launchScan(app, { permission: 'denied' });
  await expect(app.getButton('Open Settings')).toBeVisible();

  await app.setAppState('background');
  await app.setDevControls({ 'Camera permission': 'Granted' });
  await app.setAppState('active');

  await expect(app.getText('Good light')).toBeVisible();
});

test('Calibrate keeps the same camera preview mounted', async ({ app, page }) => {
  await launchScan(app);
  const preview = await page.getByTestId('camera-preview').elementHandle();

  await calibrateWithPaper(app);

  expect(await preview!.evaluate((element) => element.isConnected)).toBe(true);
});

test('leaving Scan stops the camera and ends the calibration', async ({ app, page }) => {
  await launchScan(app);
  await calibrateWithPaper(app);

  await app.openTab('Settings');
  await expect(page.getByTestId('camera-preview')).toHaveCount(0);
  await app.openTab('Scan');

  await expect(app.getText('Get white paper and tap Calibrate.')).toBeVisible();
  await expect(app.getButton('Capture')).toBeEnabled();
});

test('Move to better light ends the calibration', async ({ app }) => {
  await launchScan(app, { light: 'bulb' });
  await calibrateWithPaper(app);

  await app.tapButton('Capture');
  await app.tapButton('Move to better light');

  await expect(app.getText('Get white paper and tap Calibrate.')).toBeVisible();
});

test('backgrounding stops the camera and ends the calibration', async ({ app, page }) => {
  await launchScan(app);
  await calibrateWithPaper(app);

  await app.setAppState('background');
  await expect(page.getByTestId('camera-preview')).toHaveCount(0);
  await app.setAppState('active');

  await expect(app.getText('Get white paper and tap Calibrate.')).toBeVisible();
  await expect(app.getButton('Capture')).toBeEnabled();
});

test('a calibration ends after a minute, even with the clock set back', async ({ app, page }) => {
  await page.clock.install();
  await launchScan(app);
  await calibrateWithPaper(app);

  await page.clock.setSystemTime(Date.now() - 3_600_000);
  await page.clock.fastForward(61_000);

  await expect(app.getText('A minute passed. Calibrate again.')).toBeVisible();
});

test('a wall as white as the paper gives a result after one question', async ({ app, page }) => {
  await launchScan(app, { paintHex: '#EDEDF3' });
  await calibrateWithPaper(app);
  await app.tapButton('Capture');
  await expect(page.getByRole('dialog', { name: 'Is the paper still there?' })).toBeVisible();
  expect(await app.readRows('scan')).toEqual([]);

  await app.tapButton('My wall is this white');

  await expect(page.getByRole('heading', { name: 'Your match' })).toBeVisible();
});

test('a failed save is shown and uses no free scan', async ({ app }) => {
  await launchScan(app, {}, { dev: { device: { storageFault: 'write' } } });

  await app.tapButton('Capture');
  await app.tapButton('Scan without it');

  await expect(app.getText('That scan didn’t save')).toBeVisible();
  await expect(app.getText('2 free scans left')).toBeVisible();
});

test('the retake of a rough match replaces it, with flash and no free scans left', async ({
  app,
  page,
}) => {
  await launchScan(app, { light: 'bulb' }, { values: { 'scan-quota': { freeScansLeft: 1 } } });
  await app.tapButton('Capture');
  await app.tapButton('Verify with flash');
  await expect(page.getByRole('heading', { name: 'Rough match' })).toBeVisible();

  await app.tapButton('Retake with white paper');
  await app.tapButton('Read the paper');
  await app.tapButton('Capture');
  await app.tapButton('Verify with flash');

  await expect(page.getByRole('heading', { name: 'Your match' })).toBeVisible();
  expect(await app.readRows('scan')).toMatchObject([{ method: 'flash', isCalibrated: true }]);
  await app.tapButton('Back');
  await app.tapButton('Capture');
  await expect(page).toHaveURL(/\/paywall/);
});
