import type { Page } from '@playwright/test';
import type { AppDriver } from '@/e2e/support/app-driver';
import { expect, test } from '@/e2e/support/fixtures';
import { createLogoPng, pickPicture, PLUS_STATE } from '@/e2e/support/palette-seeds';
import { createPaletteRecord, createProjectRecord } from '@/test/create-palette';
import { createRoom } from '@/test/create-room';

const records = {
  project: [createProjectRecord({ clientName: 'Smith & Co' })],
  palette: [
    createPaletteRecord({ projectId: 'maple' }),
    createPaletteRecord({ id: 'kitchen', name: 'Kitchen' }),
  ],
  room: [
    createRoom({ id: 'bedroom', name: 'Bedroom', projectId: 'maple' }),
    createRoom({ id: 'study', name: 'Study' }),
  ],
};

async function submitNewProject(app: AppDriver, page: Page, clientName: string) {
  await app.launch({ path: '/palettes', records });
  await app.tapButton('Create');
  await app.tapButton(/^New project/);
  await page.getByLabel('Project name').fill('Lake house');
  await page.getByLabel('Client name').fill(clientName);
  await app.tapButton('Create project');
}

async function openDeletionQuestion(app: AppDriver, page: Page) {
  await page.getByRole('radio', { name: 'Projects' }).click();
  await app.tapButton(/^Maple Street/);
  await app.tapButton('Project options');
  await app.tapButton('Delete project');
}

function listLogoKeys(page: Page) {
  return page.evaluate(() =>
    Object.keys(localStorage).filter((key) => key.startsWith('dev/file/logo-')),
  );
}

test('a free user creates another project for the same client', async ({ app, page }) => {
  await submitNewProject(app, page, ' smith &  co');

  await expect(app.getButton('Lake house For smith & co')).toBeVisible();
});

test('a second client opens the paywall, and closing it keeps what was typed', async ({
  app,
  page,
}) => {
  await submitNewProject(app, page, 'Harbor Café');

  await app.tapButton('Close');

  await expect(page.getByLabel('Project name')).toHaveValue('Lake house');
  await expect(page.getByLabel('Client name')).toHaveValue('Harbor Café');
  expect(await app.readRows('project')).toHaveLength(1);
});

test('a purchase saves the second client', async ({ app, page }) => {
  await submitNewProject(app, page, 'Harbor Café');

  await app.tapButton('Start free trial');

  await expect(app.getButton('Lake house For Harbor Café')).toBeVisible();
});

test('without Plus, a project of a second client stays editable', async ({ app, page }) => {
  const lakeHouse = createProjectRecord({ id: 'lake', name: 'Lake house', clientName: 'Harbr' });
  await app.launch({
    path: '/project/lake',
    records: { project: [...records.project, lakeHouse] },
  });

  await app.tapButton(/^Lake house/);
  await page.getByLabel('Client name').fill('Harbor Café');
  await app.tapButton('Save');

  await expect(app.getButton('Lake house For Harbor Café')).toBeVisible();
});

for (const { kind, addedName, removedName } of [
  { kind: 'palettes', addedName: /^Kitchen/, removedName: /^Hall/ },
  { kind: 'rooms', addedName: /^Study/, removedName: /^Bedroom/ },
]) {
  test(`the project screen adds and removes ${kind}`, async ({ app, page }) => {
    await app.launch({ path: '/project/maple', records });

    await app.tapButton(`Add or remove ${kind}`);
    await page.getByRole('checkbox', { name: addedName, checked: false }).click();
    await page.getByRole('checkbox', { name: removedName, checked: true }).click();
    await app.tapButton('Done');

    await expect(app.getButton(addedName)).toBeVisible();
    await expect(app.getButton(removedName)).toHaveCount(0);
  });
}

test('a palette moves to a project created from its picker', async ({ app, page }) => {
  await app.launch({ path: '/palette/hall', records });

  await app.tapButton('Project Maple Street');
  await app.tapButton('New project');
  await page.getByLabel('Project name').fill('Lake house');
  await app.tapButton('Create project');

  await expect(app.getButton('Project Lake house')).toBeVisible();
});

test('a replaced logo survives a relaunch and leaves one file', async ({ app, page }) => {
  await app.launch({ path: '/project/maple', records });
  await pickPicture(app, page, 'Add logo', await createLogoPng('#2F3D4C'));
  await app.tapButton('Change logo');
  const [firstKey] = await listLogoKeys(page);

  await pickPicture(app, page, 'Replace logo', await createLogoPng('#AC6B53'));
  await expect.poll(() => listLogoKeys(page)).not.toContain(firstKey);
  await page.reload();

  await expect(page.getByLabel('Client logo')).toBeVisible();
  const [{ clientLogoUri }] = await app.readRows('project');
  expect(await listLogoKeys(page)).toEqual([`dev/file/${clientLogoUri}`]);
});

for (const { choice, expectedCount } of [
  { choice: 'Delete, keep palettes', expectedCount: 2 },
  { choice: 'Delete with palettes', expectedCount: 1 },
]) {
  test(`"${choice}" leaves ${expectedCount} of 2 palettes and every room`, async ({
    app,
    page,
  }) => {
    await app.launch({ path: '/palettes', records });
    await openDeletionQuestion(app, page);

    await app.tapButton(choice);

    await expect(app.getText('No projects yet')).toBeVisible();
    expect(await app.readRows('palette')).toHaveLength(expectedCount);
    expect(await app.readRows('room')).toHaveLength(2);
  });
}

test('a failed deletion is reported and changes nothing', async ({ app, page }) => {
  await app.launch({ path: '/palettes', records });
  await app.setDevControls({ Storage: 'Writes fail' });
  await openDeletionQuestion(app, page);

  await app.tapButton('Delete with palettes');

  await expect(app.getText('We couldn’t delete this project')).toBeVisible();
  await expect(app.getButton('Hall 3 colors')).toBeVisible();
});

for (const { plan, dev, expectedUrl } of [
  { plan: 'without Plus', dev: {}, expectedUrl: '/paywall?feature=spec' },
  { plan: 'with Plus', dev: PLUS_STATE, expectedUrl: '/export-spec/maple' },
]) {
  test(`Export spec ${plan} opens ${expectedUrl}`, async ({ app, page }) => {
    await app.launch({ path: '/project/maple', records, dev });

    await app.tapButton('Export spec');

    await expect(page).toHaveURL(expectedUrl);
  });
}

test('a room created from a project belongs to it, and Back returns there', async ({ app }) => {
  await app.launch({ path: '/project/maple', records: { project: [createProjectRecord()] } });
  await app.tapButton(/^Add rooms/);
  await app.tapButton('Kitchen');
  await app.tapButton('Continue');
  await app.tapButton('Done');

  await app.tapButton('Back');

  await expect(app.getButton('Add or remove rooms')).toBeVisible();
  expect(await app.readRows('room')).toMatchObject([{ name: 'Kitchen', projectId: 'maple' }]);
});
