import type { Locator } from '@playwright/test';
import { expect, test } from '@/e2e/support/fixtures';
import { createRoom } from '@/test/create-room';
import { createScan } from '@/test/create-scan';

/** Delivers both taps to one control, as a phone does while its JavaScript thread is busy. */
function tapTwice(control: Locator) {
  return control.evaluate((element: HTMLElement) => {
    element.click();
    element.click();
  });
}

test.describe('from the Rooms tab', () => {
  test.beforeEach(({ app }) =>
    app.launch({
      path: '/rooms',
      records: { room: [createRoom()], scan: [createScan({ hex: '#AC6B53', method: 'ambient' })] },
    }),
  );

  test('a double tap opens one screen', async ({ app }) => {
    await tapTwice(app.getButton(/^Reminders/));

    await app.tapButton('Back');

    await expect(app.getButton('Create a room')).toBeVisible();
  });

  test('a double tap on Back closes one screen', async ({ app }) => {
    await app.tapButton(/^Bedroom/);
    await app.tapButton(/^Upward/);
    await expect(app.getButton('Order sample')).toBeVisible();

    await tapTwice(app.getButton('Back'));

    await expect(app.getButton('Change paint')).toBeVisible();
  });

  test('a double tap in the paint picker returns to the room', async ({ app }) => {
    await app.tapButton(/^Bedroom/);
    await app.tapButton('Change paint');

    await tapTwice(app.getButton(/^Cavern Clay/));

    await expect(app.getButton('Change paint')).toBeVisible();
  });

  test('the paint picker offers an unsaved match, with its label', async ({ app }) => {
    await app.tapButton(/^Bedroom/);
    await app.tapButton('Change paint');

    await app.tapButton(/^Cavern Clay.*Ambient estimate/);

    await expect
      .poll(() => app.readRows('room'))
      .toMatchObject([{ colorId: 'sherwin-williams-sw-7701' }]);
  });

  test('the second tap of a double tap does not dismiss the sheet that the first opened', async ({
    app,
  }) => {
    await app.tapButton(/^Bedroom/);

    await app.getButton('Room options').evaluate((button: HTMLElement) => {
      const { x, y, width, height } = button.getBoundingClientRect();
      new MutationObserver((_, observer) => {
        if (!document.querySelector('[role="dialog"]')) return;
        observer.disconnect();
        (document.elementFromPoint(x + width / 2, y + height / 2) as HTMLElement).click();
      }).observe(document.body, { childList: true, subtree: true });
      button.click();
    });

    await app.tapButton('Rename');
    await expect(app.getText('Rename room')).toBeVisible();
  });
});

test.describe('the toast after a save', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.launch({ path: '/color/sherwin-williams-sw-7701' });
    await app.tapButton('Save to palette');
    await page.getByLabel('Palette name').fill('Hall');
    await app.tapButton('Save as new palette');
  });

  test('is hidden by the next touch, which still lands', async ({ app, page }) => {
    await expect(app.getText('Saved to Hall')).toBeVisible();

    await app.tapButton('Save to palette');

    await expect(page.getByRole('dialog')).toBeVisible();
    expect(await app.getText('Saved to Hall').count()).toBe(0);
  });

  test('opens the palette', async ({ app, page }) => {
    await app.tapButton('View');

    await expect(page.getByRole('heading', { name: 'Hall' })).toBeVisible();
  });
});
