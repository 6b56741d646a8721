import type { Page } from '@playwright/test';
import sharp from 'sharp';
import type { AppDriver } from '@/e2e/support/app-driver';

/** Five flat regions: Upward, Universal Khaki, Cavern Clay, Naval and Alabaster. */
const ROOM_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 400 300">
  <rect width="400" height="300" fill="#BFC9D0"/>
  <rect y="215" width="400" height="85" fill="#B8A992"/>
  <rect x="90" y="40" width="130" height="76" fill="#EDEAE0"/>
  <path d="M98 108 140 62 168 92 184 78 212 108Z" fill="#2F3D4C"/>
  <rect x="60" y="136" width="190" height="70" rx="18" fill="#AC6B53"/>
  <rect x="40" y="170" width="230" height="64" rx="14" fill="#AC6B53"/>
  <rect x="296" y="160" width="76" height="72" rx="4" fill="#2F3D4C"/>
  <path d="M318 96H350L360 132H338V160H330V132H308Z" fill="#EDEAE0"/>
</svg>`;

export const PLUS_STATE = { billing: { plan: 'lifetime' } };

export function createRoomPicture() {
  return sharp(Buffer.from(ROOM_SVG));
}

export function createLogoPng(hex: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="800" viewBox="0 0 100 100">
    <path d="M22 76V44L50 20 78 44V76H59V54H41V76Z" fill="${hex}"/></svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

export function createSolidPng(size: number, background: string) {
  return sharp({ create: { width: size, height: size, channels: 4, background } })
    .png()
    .toBuffer();
}

/** Taps the button that opens the photo picker, and picks a file with the content `buffer`. */
export async function pickPicture(
  app: AppDriver,
  page: Page,
  buttonName: string,
  buffer: Buffer,
  format = 'png',
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.tapButton(buttonName),
  ]);
  await chooser.setFiles({ name: `picture.${format}`, mimeType: `image/${format}`, buffer });
}
