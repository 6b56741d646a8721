import type { AppDriver } from '@/e2e/support/app-driver';
import {
  AGREEABLE_GRAY_ID,
  CAVERN_CLAY_ID,
  CELESTIAL_HEX,
  launchWithPlus,
  WINDY_BLUE_ID,
} from '@/e2e/support/discover-seeds';
import { expect, test } from '@/e2e/support/fixtures';
import { createScan } from '@/test/create-scan';

const DAILY_CARD = /^Today’s palette: /;

async function saveAsNewPalette(app: AppDriver) {
  await app.tapButton('Save as new palette');
  await expect.poll(() => app.readRows('palette')).toHaveLength(1);
  return (await app.readRows('palette'))[0];
}

async function readDailyCardLabel(app: AppDriver) {
  return (await app.getButton(DAILY_CARD).getAttribute('aria-label'))!;
}

test.describe('without Plus', () => {
  for (const [tool, button, path] of [
    ['Mood search', /^Describe a mood/, '/mood?phrase=calm'],
    ['The daily palette', DAILY_CARD, '/daily-palette'],
    ['Color harmony', /^Harmony/, `/harmony/${CAVERN_CLAY_ID}`],
    ['Light preview', /^Light preview/, `/light-preview/${CAVERN_CLAY_ID}`],
  ] as const) {
    test(`${tool} is locked on Discover and behind a link`, async ({ app, page }) => {
      await app.launch({ path: '/discover' });

      await app.tapButton(button);
      await expect(app.getButton('Start free trial')).toBeVisible();

      await page.goto(path);
      await expect(app.getText(`${tool} is part of Plus`)).toBeVisible();
    });
  }

  test('a purchase continues to the mood that was tapped', async ({ app, page }) => {
    await app.launch({ path: '/discover' });

    await app.tapButton('Cozy');
    await app.tapButton('Start free trial');

    await expect(page.getByRole('textbox')).toHaveValue('Cozy');
  });
});

test.describe('mood search', () => {
  test('saves a palette for a typed phrase', async ({ app, page }) => {
    await launchWithPlus(app, '/discover');
    await app.tapButton('Describe a mood');

    await page.getByRole('textbox').fill('Navy & mustard');
    await app.tapButton('Save Navy and mustard');

    const palette = await saveAsNewPalette(app);
    expect(palette).toMatchObject({ name: 'Navy and mustard', source: 'mood' });
    expect(palette.colorIds).toHaveLength(5);
  });

  test('suggests words when nothing matches', async ({ app }) => {
    await launchWithPlus(app, '/mood?phrase=spreadsheet');
    await expect(app.getText('Try words like calm, cozy, bold')).toBeVisible();

    await app.tapButton('Calm');

    await expect(app.getButton(/^Main: /)).toHaveCount(4);
  });

  test('opens the color screen of a paint', async ({ app, page }) => {
    await launchWithPlus(app, '/mood?phrase=calm');

    await app
      .getButton(/^Trim: /)
      .first()
      .click();

    await expect(page).toHaveURL(/\/color\//);
  });
});

test.describe('the daily palette', () => {
  test('saves as a palette', async ({ app }) => {
    await launchWithPlus(app, '/discover');

    await app.tapButton(DAILY_CARD);
    await app.tapButton('Save palette');

    const [{ name, colorIds }] = await app.readRows('daily-palette');
    expect(await saveAsNewPalette(app)).toMatchObject({ name, colorIds, source: 'daily' });
  });

  test('stays for the local day when taste changes', async ({ app, page }) => {
    await page.clock.install({ time: '2027-03-10T09:00:00-08:00' });
    await launchWithPlus(app, '/discover');
    const morningLabel = await readDailyCardLabel(app);
    await page.goto(`/harmony/${CAVERN_CLAY_ID}`);
    await page.getByRole('radio', { name: 'Analogous' }).click();
    await app.tapButton('Save palette');
    await saveAsNewPalette(app);

    // The next day in UTC.
    await page.clock.setSystemTime('2027-03-10T22:00:00-08:00');
    await page.goto('/discover');
    expect(await readDailyCardLabel(app)).toBe(morningLabel);

    // Control: without the stored palette, the new likes give another one.
    await page.evaluate(() => localStorage.removeItem('daily-palette/value'));
    await page.reload();
    expect(await readDailyCardLabel(app)).not.toBe(morningLabel);
  });

  test('turns over at local midnight while it is open', async ({ app, page }) => {
    await page.clock.install({ time: '2027-03-14T23:50:00-07:00' });
    await launchWithPlus(app, '/daily-palette');
    await expect(app.getText('Mar 14')).toBeVisible();

    await page.clock.fastForward('10:00');

    await expect(app.getText('Mar 15')).toBeVisible();
  });

  test('turns over on return to the foreground the next day', async ({ app, page }) => {
    await page.clock.install({ time: '2027-03-10T09:00:00-08:00' });
    await launchWithPlus(app, '/discover');
    const previousLabel = await readDailyCardLabel(app);

    await app.setAppState('background');
    await page.clock.setSystemTime('2027-03-11T09:00:00-08:00');
    await app.setAppState('active');

    await expect(app.getButton(DAILY_CARD)).not.toHaveAccessibleName(previousLabel);
  });
});

test.describe('harmony', () => {
  test('opens from a result and saves a triadic scheme', async ({ app, page }) => {
    await launchWithPlus(app, '/result/scan-1', {
      records: { scan: [createScan({ hex: '#AC6B53' })] },
    });
    await app.tapButton(/^Harmony/);

    await page.getByRole('radio', { name: 'Triadic' }).click();
    await page.getByRole('radio', { name: 'Sherwin-Williams only' }).click();
    await app.tapButton('Save palette');

    const sameBrandId = expect.stringMatching(/^sherwin-williams/);
    expect((await saveAsNewPalette(app)).colorIds).toEqual([
      CAVERN_CLAY_ID,
      sameBrandId,
      sameBrandId,
    ]);
  });

  test('offers tones for a near-neutral picked from Discover', async ({ app, page }) => {
    await launchWithPlus(app, '/discover');
    await app.tapButton(/^Harmony/);

    await page.getByRole('textbox').fill('SW 7029');
    await app.tapButton(/^Agreeable Gray/);

    await expect(app.getText('its hue means little')).toBeVisible();
    await expect(page.getByRole('radio', { name: 'Tone on tone' })).toBeChecked();
  });

  test('reports an unknown paint', async ({ app }) => {
    await launchWithPlus(app, '/harmony/removed');

    await expect(app.getText('We can’t find this paint')).toBeVisible();
  });
});

test.describe('light preview', () => {
  test('shows a labeled scan under each light and warns of metamerism', async ({ app }) => {
    const scan = createScan({ hex: CELESTIAL_HEX, method: 'ambient' });

    await launchWithPlus(app, `/light-preview/${WINDY_BLUE_ID}?scanId=${scan.id}`, {
      records: { scan: [scan] },
    });

    await expect(app.getText(/^Your scan$/)).toHaveCount(3);
    await expect(app.getText('Ambient estimate')).toBeVisible();
    await expect(app.getText('This match depends on the light')).toBeVisible();
  });

  test('warns about a paint that shifts, without a scan', async ({ app }) => {
    await launchWithPlus(app, `/color/${CAVERN_CLAY_ID}`);

    await app.tapButton(/^Light preview/);

    await expect(app.getText('This color changes with the light')).toBeVisible();
  });

  test('still advises a sample when there is no warning', async ({ app }) => {
    await launchWithPlus(app, `/light-preview/${AGREEABLE_GRAY_ID}?scanId=removed`);

    await expect(app.getText('Any paint can shift under lamps')).toBeVisible();
    await expect(app.getText('metamerism')).toHaveCount(0);
  });
});
