import { expect, type Locator, type Page } from '@playwright/test';
import sharp from 'sharp';
import type { AppDriver, LaunchOptions } from '@/e2e/support/app-driver';
import { pickPicture } from '@/e2e/support/palette-seeds';
import { PAINT_IDS } from '@/test/create-palette';
import { createRoomPhoto } from '@/test/create-room-photo';
import type { PhotoPoint } from '@/types/wall-preview.types';

/** Points on the photo of `createRoomPng`. */
export const ROOM_POINTS = {
  backWall: { x: 0.56, y: 0.3 },
  sideWall: { x: 0.07, y: 0.4 },
  window: { x: 0.76, y: 0.38 },
  sofa: { x: 0.5, y: 0.78 },
};

const ANALYSIS_TIMEOUT_MS = 45_000;

function createRoomPng() {
  const { data, width, height } = createRoomPhoto(3, 'white-on-white', 480, 480).image;
  return sharp(data, { raw: { width, height, channels: 4 } })
    .png()
    .toBuffer();
}

/** Opens the preview of Naval, with Plus and the camera permission. */
export function launchWallPreview(app: AppDriver, { dev, ...options }: LaunchOptions = {}) {
  return app.launch({
    path: `/wall-preview?colorId=${PAINT_IDS.naval}`,
    dev: { billing: { plan: 'lifetime' }, camera: { permission: 'granted' }, ...dev },
    ...options,
  });
}

export function getPhoto(page: Page) {
  return page.getByRole('img', { name: /^Your photo/ });
}

export async function choosePhoto(app: AppDriver, page: Page, png?: Buffer) {
  await pickPicture(app, page, 'Choose photo', png ?? (await createRoomPng()));
  await expect(app.getText('Tap a wall to paint it.')).toBeVisible({
    timeout: ANALYSIS_TIMEOUT_MS,
  });
}

export async function tapPhoto(page: Page, { x, y }: PhotoPoint) {
  await expect(getPhoto(page)).toBeVisible();
  const { width, height } = (await getPhoto(page).boundingBox())!;
  await getPhoto(page).click({ position: { x: x * width, y: y * height } });
}

export function expectAreaCount(page: Page, count: number) {
  return expect(getPhoto(page)).toHaveAccessibleName(new RegExp(` ${count} areas? painted`));
}

export function selectOption(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true }).click();
}

/** Returns the rendered red, green and blue at `point` of `locator`. */
export async function readPixel(locator: Locator, { x, y }: PhotoPoint) {
  const { data, info } = await sharp(await locator.screenshot())
    .raw()
    .toBuffer({ resolveWithObject: true });
  const offset =
    (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * info.channels;
  return [...data.subarray(offset, offset + 3)];
}
