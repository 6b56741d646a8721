import type { Page } from '@playwright/test';
import { addClientLogo, launchExportSpec } from '@/e2e/support/document-seeds';
import { expect, test } from '@/e2e/support/fixtures';
import { createPaletteRecord } from '@/test/create-palette';

function getDocument(page: Page) {
  return page.getByTitle('Print preview').contentFrame();
}

function getStudioField(page: Page) {
  return page.getByRole('textbox', { name: 'Studio name' });
}

test('shares a PDF with the studio, client, logo, paints and schedule', async ({ app, page }) => {
  await launchExportSpec(app, { path: '/project/maple' });
  await addClientLogo(app, page);
  await app.tapButton('Export spec');
  await getStudioField(page).fill('North Light');

  await app.tapButton('Share PDF');

  for (const text of ['North Light', 'Smith & <Co>', 'Evergreen Fog', 'Eggshell', '1 gal']) {
    await expect(getDocument(page).getByText(text, { exact: true })).toBeVisible();
  }
  await expect(getDocument(page).getByAltText('Client logo')).toHaveJSProperty('naturalWidth', 512);
});

test('remembers a studio name that was typed but never shared', async ({ app, page }) => {
  await launchExportSpec(app);
  await getStudioField(page).pressSequentially(' North  Light ');

  await page.reload();

  await expect(getStudioField(page)).toHaveValue('North Light');
});

test('refuses a studio name of 61 characters at the field', async ({ app, page }) => {
  await launchExportSpec(app);
  await getStudioField(page).fill('x'.repeat(61));

  await app.tapButton('Share PDF');

  await expect(app.getText('Use 60 characters or fewer.')).toBeVisible();
  await expect(page.getByTitle('Print preview')).toHaveCount(0);
});

test('reports a studio name that was not saved, and still prints it', async ({ app, page }) => {
  await launchExportSpec(app);
  await app.setDevControls({ Storage: 'Writes fail' });
  await getStudioField(page).fill('North Light');
  await expect(app.getText('We couldn’t save your studio name')).toBeVisible();

  await app.tapButton('Share PDF');

  await expect(getDocument(page).getByText('North Light')).toBeVisible();
});

test('a project with only an empty palette says what to add', async ({ app, page }) => {
  const palette = [createPaletteRecord({ projectId: 'maple', colorIds: [] })];
  await launchExportSpec(app, { records: { palette, room: [] } });
  await expect(app.getText('Add a palette with at least one color')).toBeVisible();

  await app.tapButton('Go to the project');

  await expect(page).toHaveURL('/project/maple');
});

test('a deep link is locked without Plus', async ({ app }) => {
  await launchExportSpec(app, { dev: {} });

  await expect(app.getButton('See Plus plans')).toBeVisible();
  await expect(app.getButton('Share PDF')).toHaveCount(0);
});

test('a deep link to an unknown project says so', async ({ app }) => {
  await launchExportSpec(app, { path: '/export-spec/unknown' });

  await expect(app.getText('We can’t find this project')).toBeVisible();
});

test.describe('in Germany', () => {
  test.use({ locale: 'de-DE' });

  test('uses A4 and metric units', async ({ app, page }) => {
    await launchExportSpec(app);
    await expect(app.getText('A4')).toBeVisible();

    await app.tapButton('Share PDF');

    await expect(getDocument(page).getByText('3.25 L')).toBeVisible();
  });
});
