import { expect, test } from '@/e2e/support/fixtures';
import { calibrateWithPaper, launchScan } from '@/e2e/support/scan-seeds';

test('walkthrough', async ({ app }) => {
  await app.launch({ isFreshInstall: true, dev: { camera: { promptAnswer: 'denied' } } });
  for (const [name, title] of [
    ['light', 'Good light finds'],
    ['flash', 'No daylight?'],
    ['swatches', 'Try a swatch'],
  ]) {
    await expect(app.getText(title)).toBeInViewport({ ratio: 1 });
    await app.captureScreen(`walkthrough-${name}`);
    await app.tapButton('Next');
  }
  await expect(app.getText('Let the camera read')).toBeInViewport({ ratio: 1 });
  await app.captureScreen('walkthrough-permission');
  await app.tapButton('Allow');
  await expect(app.getButton('Open Settings')).toBeVisible();
  await app.captureScreen('walkthrough-denied');
  await app.tapButton('Continue without the camera');
  await expect(app.getButton('Search paints')).toBeVisible();
  await app.captureScreen('scan-denied');
});

test('scan in good light', async ({ app }) => {
  await launchScan(app);
  await expect(app.getText('Good light')).toBeVisible();
  await app.captureScreen('scan-start');
  await app.tapButton('Capture');
  await expect(app.getButton('Scan without it')).toBeInViewport();
  await app.captureScreen('scan-calibration-offer');
  await app.tapButton('Calibrate');
  await app.getButton('Read the paper').click({ trial: true });
  await app.captureScreen('scan-calibrate');
  await app.tapButton('Read the paper');
  await expect(app.getText('Good light')).toBeVisible();
  await app.captureScreen('scan-calibrated');
  await app.setDevControls({ 'White paper': 'In' });
  await app.tapButton('Capture');
  await expect(app.getButton('My wall is this white')).toBeInViewport();
  await app.captureScreen('scan-paper-question');
});

test('light changed since calibration', async ({ app }) => {
  await launchScan(app);
  await calibrateWithPaper(app);
  await app.setDevControls({ Light: '2700 K bulb' });
  await app.tapButton('Capture');
  await expect(app.getButton('The light is the same')).toBeInViewport();
  await app.captureScreen('scan-light-question');
});

for (const light of ['bulb', 'dim', 'shadow'] as const) {
  test(`refusal: ${light}`, async ({ app }) => {
    await launchScan(app, { light });
    await app.tapButton('Capture');
    await expect(app.getText('No free scan was used')).toBeInViewport();
    await app.captureScreen(`scan-refusal-${light}`);
  });
}

test('coaching', async ({ app }) => {
  await launchScan(app, { light: 'bulb', distanceCm: 160, surface: 'plaster' });
  await app.tapButton('Capture');
  await app.tapButton('Verify with flash');
  await expect(app.getButton('Try flash again')).toBeInViewport();
  await app.captureScreen('scan-too-far');
  await app.setDevControls({
    Light: 'Daylight',
    Distance: '20 cm',
    'White paper': 'Half in',
    Surface: 'Patterned',
  });
  await app.tapButton('Calibrate');
  await app.tapButton('Read the paper');
  await expect(app.getButton('Aim again')).toBeInViewport();
  await app.captureScreen('scan-paper-rejected');
});

test('retake', async ({ app }) => {
  await launchScan(app, { paintHex: '#AC6B53' });
  await app.tapButton('Capture');
  await app.tapButton('Scan without it');
  await app.tapButton('Retake with white paper');
  await app.tapButton('Read the paper');
  await expect(app.getText('Good light')).toBeVisible();
  await app.setDevControls({ Light: 'Shadow' });
  await expect(app.getText('Step aside')).toBeVisible();
  await app.captureScreen('scan-retake-shadow');
});

test('no free scans, on a white wall', async ({ app }) => {
  await launchScan(
    app,
    { paintHex: '#EDEAE0' },
    { values: { 'scan-quota': { freeScansLeft: 0 } } },
  );
  await expect(app.getText('Good light')).toBeVisible();
  await app.captureScreen('scan-locked');
});

for (const [phone, title] of [
  ['no-exposure-tags', 'This camera can’t measure color'],
  ['preview-fails', 'The camera didn’t start'],
] as const) {
  test(`unusable camera: ${phone}`, async ({ app }) => {
    await launchScan(app, { phone });
    await expect(app.getText(title)).toBeVisible();
    await app.captureScreen(`scan-${phone}`);
  });
}
