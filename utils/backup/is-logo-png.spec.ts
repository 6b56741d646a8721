import { createLargeLogo, LOGO_PNG_BASE64 } from '@/test/create-backup';
import { isLogoPng } from '@/utils/backup/is-logo-png';

function createLogoWithWidth(widthPx) {
  const png = Buffer.from(LOGO_PNG_BASE64, 'base64');
  png.writeUInt32BE(widthPx, 16);
  return png.toString('base64');
}

it.each([300, 301, 302, 512 * 512 * 8])('accepts a PNG with %i bytes of data', (byteCount) => {
  expect(isLogoPng(createLargeLogo(byteCount))).toBe(true);
});

it.each([
  ['empty text', ''],
  ['an SVG', btoa('<svg xmlns="http://www.w3.org/2000/svg"></svg>')],
  ['markup inside a PNG', `${LOGO_PNG_BASE64.slice(0, 40)}"><b${LOGO_PNG_BASE64.slice(40)}`],
  ['a truncated PNG', LOGO_PNG_BASE64.slice(0, 80)],
  ['a width of 0 px', createLogoWithWidth(0)],
  ['a width of 60,000 px', createLogoWithWidth(60_000)],
  ['a PNG of 3 MB', createLargeLogo(3_000_000)],
])('rejects %s', (_, base64) => {
  expect(isLogoPng(base64)).toBe(false);
});
