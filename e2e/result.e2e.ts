import { readFile } from 'node:fs/promises';
import { expect, test } from '@/e2e/support/fixtures';
import { launchScan } from '@/e2e/support/scan-seeds';
import { createScan } from '@/test/create-scan';
import { decodePng } from '@/utils/image/decode-png';

const roughEstimate = createScan({ method: 'ambient', lightState: 'warm', isCalibrated: false });

test('acceptance check 5: a brand chip lists only that brand, ranked by ΔE', async ({
  app,
  page,
}) => {
  await app.launch({ path: '/result/scan-1', records: { scan: [createScan()] } });
  const rows = page.getByRole('group', { name: 'Closest paints' }).getByRole('button');

  await page.getByRole('radio', { name: 'Behr' }).click();

  await expect(rows).toHaveText(Array(10).fill(/Behr/));
  const deltaEs = (await rows.allInnerTexts()).map((text) => Number(/ΔE ([\d.]+)/.exec(text)![1]));
  expect(deltaEs).toEqual([...deltaEs].sort((first, second) => first - second));
});

test('the share card carries the scan’s labels and is shared as a picture of its color', async ({
  app,
  page,
}, testInfo) => {
  await app.launch({ path: '/result/scan-1', records: { scan: [roughEstimate] } });
  await app.tapButton('Share card');
  await expect(page.getByRole('dialog')).toContainText(
    /Rough match.*Ambient estimate.*physical swatch/,
  );
  const downloadEvent = page.waitForEvent('download');

  await app.tapButton('Share');

  const imagePath = testInfo.outputPath('card.png');
  await (await downloadEvent).saveAs(imagePath);
  const { width, data } = decodePng(await readFile(imagePath, 'base64'));
  const swatchOffset = 4 * (90 * width + 60);
  expect([...data.slice(swatchOffset, swatchOffset + 3)]).toEqual([0x95, 0xa0, 0x8f]);
});

test('reopening a recent scan keeps its labels and uses no free scan', async ({ app, page }) => {
  await launchScan(
    app,
    {},
    { records: { scan: [roughEstimate] }, values: { 'scan-quota': { freeScansLeft: 1 } } },
  );

  await app.tapButton('Recent scans');
  await app.tapButton(/Rough match.*Ambient estimate/);

  await expect(page.getByRole('heading', { name: 'Rough match' })).toBeVisible();
  expect(await app.readRows('scan-quota')).toEqual([{ freeScansLeft: 1 }]);
});

test('deleting the last scan empties the list', async ({ app }) => {
  await app.launch({ path: '/scans', records: { scan: [createScan()] } });

  await app.tapButton(/^Delete the scan of/);
  await app.tapButton('Delete');

  await expect(app.getText('No scans yet')).toBeVisible();
  expect(await app.readRows('scan')).toEqual([]);
});

test('a list of 2,000 scans renders only the rows near the viewport', async ({ app }) => {
  const scans = Array.from({ length: 2000 }, (_, index) => createScan({ id: `scan-${index}` }));

  await app.launch({ path: '/scans', records: { scan: scans } });

  const deleteButtons = app.getButton(/^Delete the scan of/);
  await expect(deleteButtons.first()).toBeVisible();
  expect(await deleteButtons.count()).toBeLessThan(60);
});

test('a link to an unknown scan says so', async ({ app }) => {
  await app.launch({ path: '/result/unknown' });

  await expect(app.getText('We can’t find this scan')).toBeVisible();
});
