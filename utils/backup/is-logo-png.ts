import { toByteArray } from 'base64-js';
import { MAX_IMPORTED_LOGO_SIDE_PX, MAX_LOGO_CHARACTER_COUNT } from '@/constants/backup';

/** The PNG signature, then the length and type of the IHDR chunk. Width and height follow. */
const PNG_START = '\x89PNG\r\n\x1a\n\0\0\0\rIHDR';
/** The type and CRC of the IEND chunk. */
const PNG_END = 'IEND\xaeB`\x82';
const DECODED_CHARACTER_COUNT = 32;

/** Checks the encoding, both ends and the dimensions. It does not decompress the pixels. */
export function isLogoPng(base64: string): boolean {
  if (base64.length > MAX_LOGO_CHARACTER_COUNT || !isBase64(base64)) return false;
  const head = toByteArray(base64.slice(0, DECODED_CHARACTER_COUNT));
  const tail = toByteArray(base64.slice(-DECODED_CHARACTER_COUNT));
  if (!String.fromCharCode(...head).startsWith(PNG_START)) return false;
  if (!String.fromCharCode(...tail).endsWith(PNG_END)) return false;

  const view = new DataView(head.buffer, PNG_START.length);
  return [view.getUint32(0), view.getUint32(4)].every(
    (sidePx) => sidePx > 0 && sidePx <= MAX_IMPORTED_LOGO_SIDE_PX,
  );
}

/** Searches for one character, because a quantifier over megabytes needs a backtracking stack. */
function isBase64(text: string): boolean {
  const paddingIndex = text.search(/[^A-Za-z0-9+/]/);
  return text.length % 4 === 0 && (paddingIndex < 0 || /^==?$/.test(text.slice(paddingIndex)));
}
