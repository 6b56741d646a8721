import { expect, test } from '@/e2e/support/fixtures';
import { createScan } from '@/test/create-scan';

const scans = [
  createScan({ id: 'flash', hex: '#93A08E', method: 'flash', lightState: 'warm' }),
  createScan({ id: 'ambient', hex: '#AE6A50', method: 'ambient', lightState: 'warm' }),
  createScan({
    id: 'rough',
    hex: '#2C3D50',
    method: 'ambient',
    lightState: 'dim',
    isCalibrated: false,
  }),
  createScan({ id: 'white', hex: '#F3F1EA' }),
];

for (const { id } of scans) {
  test(`result: ${id}`, async ({ app }) => {
    await app.launch({ path: `/result/${id}`, records: { scan: scans } });
    await expect(app.getText('Best match')).toBeVisible();
    await app.captureScreen(`result-${id}`);
  });
}

test('result: matches, tools and share card', async ({ app }) => {
  await app.launch({ path: '/result/rough', records: { scan: scans } });
  await app.getText('Closest paints').evaluate((element) => element.scrollIntoView());
  await app.captureScreen('result-matches');
  await app.getText('Nearest color codes').evaluate((element) => element.scrollIntoView());
  await app.captureScreen('result-tools');
  await app.tapButton('Share card');
  await expect(app.getText('Share this match')).toBeInViewport();
  await app.captureScreen('result-share');
});

test('recent scans', async ({ app }) => {
  await app.launch({ path: '/scans', records: { scan: scans } });
  await expect(app.getText('Rough match')).toBeVisible();
  await app.captureScreen('scans-full');
});

test('no recent scans', async ({ app }) => {
  await app.launch({ path: '/scans' });
  await expect(app.getText('No scans yet')).toBeVisible();
  await app.captureScreen('scans-empty');
});
