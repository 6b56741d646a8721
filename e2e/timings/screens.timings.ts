import { test } from '@/e2e/support/fixtures';
import { createRoomPicture } from '@/e2e/support/palette-seeds';
import { calibrateWithPaper, launchScan } from '@/e2e/support/scan-seeds';
import { choosePhoto, getPhoto } from '@/e2e/support/wall-preview-seeds';
import { createStopwatch } from '@/e2e/timings/create-stopwatch';
import { createPaletteRecords, createProjectRecord } from '@/test/create-palette';
import { createReminder } from '@/test/create-reminder';
import { createRoom } from '@/test/create-room';
import { createScan } from '@/test/create-scan';
import { loadBundledCatalog } from '@/utils/catalog/load-bundled-catalog';
import { convertRgbToHex } from '@/utils/color/convert-hex';
import { createRandom } from '@/utils/math/create-random';

/** At `scale` 1: 30 palettes of 5 colors, 20 scans, 8 rooms and 8 reminders, in random colors. */
function createRecords(scale: number) {
  const getRandom = createRandom(scale);
  const { ids } = loadBundledCatalog().paints;
  const pickColorId = () => ids[Math.floor(getRandom() * ids.length)];
  const pickByte = () => Math.floor(getRandom() * 256);
  const createMany = (count, create) =>
    Array.from({ length: count * scale }, (_, index) => create(`record-${index}`));
  return {
    project: [createProjectRecord()],
    palette: createPaletteRecords(30 * scale).map((palette) => ({
      ...palette,
      projectId: 'maple',
      colorIds: [...new Set(Array.from({ length: 5 * scale }, pickColorId))],
    })),
    scan: createMany(20, (id) =>
      createScan({ id, hex: convertRgbToHex({ r: pickByte(), g: pickByte(), b: pickByte() }) }),
    ),
    room: createMany(8, (id) => createRoom({ id, colorId: pickColorId() })),
    reminder: createMany(8, (id) => createReminder({ id, colorId: pickColorId() })),
  };
}

for (const scale of [1, 10]) {
  test(`screen timings at ${scale} times the usual size`, async ({ app, page }) => {
    const { rows, measureAction, measureTap } = await createStopwatch(page);
    const { getButton, getText } = app;
    const getTab = (name: string) => page.getByRole('tab', { name });
    await launchScan(
      app,
      {},
      {
        records: createRecords(scale),
        dev: { billing: { plan: 'lifetime' }, 'wall-ar': { outcome: 'unsupported' } },
      },
    );

    await calibrateWithPaper(app);
    await measureTap('Capture to Result', getButton('Capture'), getText('Your match'));
    await measureTap('Brand filter', page.getByRole('radio', { name: 'Behr' }), getText('Behr'));
    await measureTap('Color screen', getButton(/ΔE/), getText('Screen color'));
    await measureTap('Harmony', getButton(/^Harmony/), getText('Triadic'));
    await app.tapButton('Back');
    await measureTap('Light preview', getButton(/^Light preview/), getText('Warm bulb'));
    await measureTap('Save sheet', getButton('Save to palette'), getText('Palette name'));
    await measureTap('Save a color', getButton(/^Palette \d/), getText('Saved to'));
    await measureTap('Order form', getButton('Order sample'), getText('Ship to'));

    await page.goto('/');
    await measureTap('Recent scans', getButton('Recent scans'), getText('Standard'));
    await app.tapButton('Back');
    await measureTap('Open search', getButton('Search paints'), getText('Colors of the Year'));
    await measureAction('Search keystroke', () => page.keyboard.press('s'), getButton(/^S/));
    await app.tapButton('Back');
    await measureTap('Palettes tab', getTab('Palettes'), getButton(/^Palette \d/));
    await measureTap('Palette', getButton(/^Palette \d/), getButton('Add a color'));
    await app.tapButton('Back');
    await measureTap('Discover tab', getTab('Discover'), getText('Colors of the Year'));
    await measureTap('Mood search', getButton('Calm'), getText('Trim'));
    await app.tapButton('Back');
    await measureTap('Rooms tab', getTab('Rooms'), getButton(/^Bedroom/));
    await measureTap('Reminders', getButton(/^Reminders/), getText('Mar 14'));
    await app.tapButton('Back');
    await measureTap('Room', getButton(/^Bedroom/), getText('Net wall area'));

    // Opening a photo and printing are not timed: a phone does that work natively.
    await page.goto('/wall-preview?roomId=record-0');
    await choosePhoto(app, page, await createRoomPicture().resize(800).png().toBuffer());
    await measureTap('Paint a wall', getPhoto(page), page.getByRole('img', { name: /1 area/ }));

    await page.goto('/backup');
    const download = page.waitForEvent('download');
    await measureTap('Export backup', getButton('Export backup'), getButton('Export backup'));
    const backupPath = await (await download).path();
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      app.tapButton('Import backup'),
    ]);
    await measureAction(
      'Import backup',
      () => chooser.setFiles(backupPath),
      getText('Nothing new'),
    );

    console.table(rows);
  });
}
