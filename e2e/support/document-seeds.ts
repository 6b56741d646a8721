import type { Page } from '@playwright/test';
import type { AppDriver, LaunchOptions } from '@/e2e/support/app-driver';
import { expect } from '@/e2e/support/fixtures';
import { createLogoPng, pickPicture, PLUS_STATE } from '@/e2e/support/palette-seeds';
import { createPaletteRecord, createProjectRecord } from '@/test/create-palette';
import { createRoom } from '@/test/create-room';

export const PROJECT_RECORDS = {
  project: [createProjectRecord({ clientName: 'Smith & <Co>' })],
  palette: [createPaletteRecord({ projectId: 'maple' })],
  room: [createRoom({ projectId: 'maple' })],
};

export function launchExportSpec(app: AppDriver, options: LaunchOptions = {}) {
  return app.launch({
    path: '/export-spec/maple',
    dev: PLUS_STATE,
    ...options,
    records: { ...PROJECT_RECORDS, ...options.records },
  });
}

/** Starts on a project's screen. */
export async function addClientLogo(app: AppDriver, page: Page) {
  await pickPicture(app, page, 'Add logo', await createLogoPng('#2F3D4C'));
  await expect(app.getButton('Change logo')).toBeVisible();
}

export async function importFile(
  app: AppDriver,
  page: Page,
  content: string | Buffer,
  buttonName = 'Import backup',
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.tapButton(buttonName),
  ]);
  const buffer = Buffer.from(content);
  await chooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
}
