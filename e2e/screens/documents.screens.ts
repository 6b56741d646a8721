import {
  addClientLogo,
  importFile,
  launchExportSpec,
  PROJECT_RECORDS,
} from '@/e2e/support/document-seeds';
import { expect, test } from '@/e2e/support/fixtures';
import { readSampleBackup } from '@/test/create-backup';
import { createPaletteRecords, createProjectRecord } from '@/test/create-palette';

const LONG_NAME = 'The Wolfeschlegelsteinhausen-Bergerdorff lakeside residence';

test('export spec', async ({ app, page }) => {
  const palette = createPaletteRecords(2).map((record, index) => ({
    ...record,
    name: ['Upstairs', 'Ground floor'][index],
    projectId: 'maple',
  }));
  await launchExportSpec(app, {
    path: '/project/maple',
    records: { palette, project: [createProjectRecord({ clientName: 'Smith & Co' })] },
    values: { settings: { studioName: 'North Light Interiors' } },
  });
  await addClientLogo(app, page);
  await page.goto('/export-spec/maple');
  await expect(page.getByRole('img', { name: 'Client logo' })).toBeAttached();
  await app.captureScreen('spec-export');

  await app.tapButton('Share PDF');
  await expect(page.frameLocator('iframe').getByText('Schedule by room')).toBeVisible();
  await app.captureScreen('spec-print-preview');
});

test('export spec with long names and no rooms', async ({ app, page }) => {
  const project = [createProjectRecord({ name: LONG_NAME, clientName: LONG_NAME })];
  const palette = [{ ...PROJECT_RECORDS.palette[0], name: LONG_NAME }];
  await launchExportSpec(app, { records: { project, palette, room: [] } });
  await page.getByRole('textbox', { name: 'Studio name' }).fill(`${LONG_NAME} studio`);
  await expect(app.getText('Use 60 characters or fewer.')).toBeVisible();
  await app.captureScreen('spec-long-names');
});

test('export spec of an empty project', async ({ app }) => {
  await launchExportSpec(app, { records: { palette: [], room: [] } });
  await expect(app.getText('Nothing to print yet')).toBeVisible();
  await app.captureScreen('spec-empty');
});

test('export spec without Plus', async ({ app }) => {
  await launchExportSpec(app, { dev: {} });
  await expect(app.getButton('See Plus plans')).toBeVisible();
  await app.captureScreen('spec-locked');
});

test('backup', async ({ app, page }) => {
  const text = readSampleBackup();
  await app.launch({ path: '/backup' });
  await expect(app.getText('Nothing to back up yet')).toBeVisible();
  await app.captureScreen('backup-empty');

  await importFile(app, page, text);
  await expect(app.getText('Backup imported')).toBeVisible();
  await app.captureScreen('backup-imported');

  await app.tapButton('Done');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await app.captureScreen('backup-full');

  const editedText = text
    .replace('"coats":2', '"coats":3')
    .replace('"partCount":1', '"partCount":2');
  await importFile(app, page, editedText);
  await expect(app.getText('Nothing new to add')).toBeVisible();
  await app.captureScreen('backup-unchanged');

  await app.tapButton('Done');
  await importFile(app, page, text.slice(0, 900));
  await expect(app.getText('This backup is incomplete')).toBeVisible();
  await app.captureScreen('backup-refused');
});
