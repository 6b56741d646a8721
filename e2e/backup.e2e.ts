import { readFile, writeFile } from 'node:fs/promises';
import { addClientLogo, importFile, PROJECT_RECORDS } from '@/e2e/support/document-seeds';
import { expect, test } from '@/e2e/support/fixtures';
import { readSampleBackup } from '@/test/create-backup';
import { createPaletteRecord } from '@/test/create-palette';

const SAMPLE_TEXT = readSampleBackup();

test('a free user moves a project and its logo to an empty phone', async ({ app, page }) => {
  await app.launch({ path: '/project/maple', records: PROJECT_RECORDS });
  await addClientLogo(app, page);
  await page.goto('/backup');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.tapButton('Export backup'),
  ]);
  const content = await readFile(await download.path());
  await page.evaluate(() => {
    const keys = Object.keys(localStorage).filter((key) => key !== 'settings/value');
    for (const key of keys) localStorage.removeItem(key);
  });
  await page.reload();
  await expect(app.getText('Nothing to back up yet')).toBeVisible();

  await importFile(app, page, content);

  await expect(app.getText('1 project added')).toBeVisible();
  await page.goto('/project/maple');
  await expect(app.getButton('Change logo').locator('img')).toHaveJSProperty('naturalWidth', 512);
  await expect(app.getText('Hall')).toBeVisible();
  await expect(app.getText('Bedroom')).toBeVisible();
});

test('a second import has nothing to add', async ({ app, page }) => {
  await app.launch({ path: '/backup' });
  await importFile(app, page, SAMPLE_TEXT);
  await app.tapButton('Done');

  await importFile(app, page, SAMPLE_TEXT);

  await expect(app.getText('Nothing new to add')).toBeVisible();
  expect(await app.readRows('palette')).toHaveLength(2);
});

test('each kind of bad file is named and changes nothing', async ({ app, page }) => {
  await app.launch({ path: '/backup', records: PROJECT_RECORDS });

  for (const [title, content] of [
    ['This backup is incomplete', SAMPLE_TEXT.slice(0, 900)],
    ['This backup is damaged', SAMPLE_TEXT.replace('"coats":2', '"coats":9')],
    ['This isn’t a Swatchlight backup', '{"recipes": []}'],
    ['This backup is from a newer version', SAMPLE_TEXT.replace('"version":1', '"version":2')],
    ['This file is nested too deeply', '['.repeat(50_000)],
  ]) {
    await importFile(app, page, content);
    await expect(page.getByRole('dialog', { name: title })).toContainText('Nothing was changed');
    await app.tapButton('Close');
  }

  expect(await app.readRows('palette')).toEqual(PROJECT_RECORDS.palette);
});

test('a file over 50 MB is refused', async ({ app, page }) => {
  const path = test.info().outputPath('large.json');
  await writeFile(path, SAMPLE_TEXT.padEnd(50_000_001));
  await app.launch({ path: '/backup' });
  page.once('filechooser', (chooser) => chooser.setFiles(path));

  await app.tapButton('Import backup');

  await expect(app.getText('This file is too large')).toBeVisible();
});

test('another file can be chosen after a refusal', async ({ app, page }) => {
  await app.launch({ path: '/backup' });
  await importFile(app, page, 'Shopping list');

  await importFile(app, page, SAMPLE_TEXT, 'Choose another file');

  await expect(app.getText('2 palettes added')).toBeVisible();
});

test('a failed write is reported, and the import can be retried', async ({ app, page }) => {
  await app.launch({ path: '/backup' });
  await app.setDevControls({ Storage: 'Writes fail' });
  await importFile(app, page, SAMPLE_TEXT);
  await expect(app.getText('The import didn’t finish. Nothing was lost.')).toBeVisible();
  await app.setDevControls({ Storage: 'Working' });

  await importFile(app, page, SAMPLE_TEXT);

  await expect(app.getText('2 palettes added')).toBeVisible();
});

test('a newer palette replaces the stored one after a question', async ({ app, page }) => {
  const palette = createPaletteRecord({ name: 'Entry', updatedAt: '2026-02-01T00:00:00.000Z' });
  await app.launch({ path: '/backup', records: { palette: [palette] } });
  await importFile(app, page, SAMPLE_TEXT);
  await expect(app.getText('The backup has a newer version of “Entry”.')).toBeVisible();

  await app.tapButton('Replace');

  await expect(app.getText('1 item updated')).toBeVisible();
});

test('an imported rough match offers no retake and returns no free scan', async ({ app, page }) => {
  await app.launch({ path: '/backup', values: { 'scan-quota': { freeScansLeft: 0 } } });
  await importFile(app, page, SAMPLE_TEXT);
  await app.tapButton('Done');

  await page.goto('/result/scan-2');

  await expect(page.getByRole('heading', { name: 'Rough match' })).toBeVisible();
  await expect(app.getText(/retake/i)).toHaveCount(0);
  expect(await app.readRows('scan-quota')).toEqual([{ freeScansLeft: 0 }]);
});

test('records open although their project or room is missing', async ({ app, page }) => {
  await app.launch({ path: '/backup' });
  await importFile(app, page, SAMPLE_TEXT.replace(/"(projectId|roomId)":"\w+"/g, '"$1":"gone"'));
  await app.tapButton('Done');

  for (const [path, text] of [
    ['/palettes', 'Hall'],
    ['/room/bedroom', '3.25 L'],
    ['/reminders', 'Upward'],
  ]) {
    await page.goto(path);
    await expect(app.getText(text).first()).toBeVisible();
  }
});
