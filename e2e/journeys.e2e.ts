import type { Page } from '@playwright/test';
import type { AppDriver } from '@/e2e/support/app-driver';
import { expect, test } from '@/e2e/support/fixtures';
import { test as testWithServer } from '@/e2e/support/order-fixtures';
import { fillSize } from '@/e2e/support/room-seeds';
import { calibrateWithPaper, openPermissionCard } from '@/e2e/support/scan-seeds';

test.describe.configure({ timeout: 240_000 });

const CLIENT_PROJECTS = [
  {
    projectName: 'Maple Street',
    clientName: 'The Okafors',
    paletteName: 'Living room',
    paintNames: ['Evergreen Fog', 'Agreeable Gray'],
  },
  {
    projectName: 'Lake House',
    clientName: 'Renée Laurent',
    paletteName: 'Kitchen',
    paintNames: ['Cavern Clay', 'Universal Khaki'],
  },
];

type ClientProject = (typeof CLIENT_PROJECTS)[number];

function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name }).fill(text);
}

async function finishWalkthrough(app: AppDriver) {
  await openPermissionCard(app);
  await app.tapButton('Allow');
}

async function submitProjectForm(app: AppDriver, page: Page, project: ClientProject) {
  await app.tapButton('Create');
  await page.getByRole('dialog').getByRole('button', { name: 'New project' }).click();
  await fillField(page, 'Project name', project.projectName);
  await fillField(page, 'Client name', project.clientName);
  await app.tapButton('Create project');
}

/** Starts on the project's screen and ends on the list of projects. */
async function addProjectPalette(app: AppDriver, page: Page, project: ClientProject) {
  await app.tapButton(/^Add palettes/);
  // With no palette to choose from, the form opens directly.
  if (project !== CLIENT_PROJECTS[0]) await app.tapButton('New palette');
  await fillField(page, 'Palette name', project.paletteName);
  await app.tapButton('Create palette');
  for (const paintName of project.paintNames) {
    await app.tapButton('Add a color');
    await fillField(page, 'Paint name or code', paintName);
    await app.tapButton(new RegExp(`^${paintName} Sherwin`));
    await expect(app.getButton(`Options for ${paintName}`)).toBeVisible();
  }
  await app.tapButton('Back');
  await expect(app.getButton('Export spec')).toBeVisible();
  await app.tapButton('Back');
}

testWithServer(
  'a homeowner goes from an evening scan to a reminder',
  async ({ app, page, form }) => {
    await app.launch({ isFreshInstall: true, dev: { camera: { light: 'bulb' } } });
    await finishWalkthrough(app);

    const paintName = await test.step('match the wall', async () => {
      await calibrateWithPaper(app);
      await app.tapButton('Capture');
      await app.tapButton('Verify with flash');
      await expect(app.getText('Flash-verified')).toBeVisible();
      return page.getByRole('heading').nth(1).innerText();
    });

    await test.step('save the match', async () => {
      await app.tapButton('Save to palette');
      await fillField(page, 'Palette name', 'Hall');
      await app.tapButton('Save as new palette');
      await expect(app.getText('Saved to Hall')).toBeVisible();
      await app.tapButton('Back');
    });

    await test.step('estimate the room', async () => {
      await app.openTab('Rooms');
      await app.tapButton('New room');
      await app.tapButton(/^Enter measurements/);
      await app.tapButton('Bedroom');
      await app.tapButton('Continue');
      await fillSize(page, '12', '8');
      await app.tapButton('Add wall');
      await expect(app.getText('So far: 1 wall')).toBeVisible();
      await fillSize(page, '10');
      await app.tapButton('Done');
      await app.tapButton(/^Choose a paint/);
      await app.tapButton(new RegExp(`^${paintName}.*Flash-verified`));
      await expect(app.getText(/^176\s/)).toBeVisible();
    });

    await test.step('order a sample', async () => {
      await expect(app.getButton('Change paint')).toBeVisible();
      await app.tapButton(new RegExp(`^${paintName}`));
      await app.tapButton('Order sample');
      await form.fillContact();
      await form.tapPay();
      await app.tapButton('Done');
      await expect(app.getButton('Order sample')).toBeVisible();
      await app.tapButton('Back');
    });

    await test.step('set a reminder', async () => {
      await app.tapButton('Remind me');
      await app.tapButton('Save reminder');
      await expect(app.getText('Reminder set for')).toBeVisible();
    });

    const [{ id: roomId, colorId }] = await app.readRows('room');
    expect(await app.readRows('palette')).toMatchObject([{ name: 'Hall', colorIds: [colorId] }]);
    expect(await app.readRows('order')).toMatchObject([{ status: 'paid', colorId }]);
    expect(await app.readRows('reminder')).toMatchObject([{ roomId, colorId }]);
    expect(await app.readRows('scan-quota')).toEqual([{ freeScansLeft: 1 }]);
  },
);

test('a designer builds palettes for two clients and exports both PDFs', async ({ app, page }) => {
  const [firstProject, secondProject] = CLIENT_PROJECTS;
  await app.launch({ isFreshInstall: true });
  await finishWalkthrough(app);
  await app.openTab('Palettes');

  await submitProjectForm(app, page, firstProject);
  await addProjectPalette(app, page, firstProject);
  await submitProjectForm(app, page, secondProject);
  await app.tapButton('Start free trial');
  await addProjectPalette(app, page, secondProject);

  for (const project of CLIENT_PROJECTS) {
    await app.tapButton(new RegExp(`^${project.projectName}`));
    await app.tapButton('Export spec');
    if (project === firstProject) await fillField(page, 'Studio name', 'North Light');
    await app.tapButton('Share PDF');

    const body = page.getByTitle('Print preview').contentFrame().locator('body');
    for (const text of ['North Light', project.clientName, ...project.paintNames]) {
      await expect(body).toContainText(text);
    }
    await app.tapButton('Close preview');
    await app.tapButton('Back');
    await expect(app.getButton('Export spec')).toBeVisible();
    await app.tapButton('Back');
  }
});

test('a browsing user goes from Discover to a saved palette without Plus', async ({
  app,
  page,
}) => {
  await app.launch({ isFreshInstall: true });
  await finishWalkthrough(app);

  await app.openTab('Discover');
  await app.tapButton('Save Universal Khaki');
  await app.tapButton('Save as new palette');
  await app.tapButton('See all Colors of the Year');
  await app.tapButton(/^Hidden Gem, Behr/);
  await app.tapButton('Save to palette');
  await app.tapButton(/^Colors of the Year/);
  await app.tapButton('Back');
  await expect(page.getByRole('radio', { name: 'All brands' })).toBeVisible();
  await app.tapButton('Back');
  await app.openTab('Palettes');
  await app.tapButton(/^Colors of the Year/);

  await expect(app.getButton('Options for Universal Khaki')).toBeVisible();
  await expect(app.getButton('Options for Hidden Gem')).toBeVisible();
});
