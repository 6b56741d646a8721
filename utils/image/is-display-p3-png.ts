import { inflate } from 'pako';

const PNG_SIGNATURE_LENGTH = 8;
/** The length, type and CRC fields around a chunk's data. */
const CHUNK_OVERHEAD_LENGTH = 12;
/** SMPTE EG 432-1 in the ColourPrimaries table of ITU-T H.273. */
const CICP_P3_PRIMARIES = 12;
const ICC_TAG_COUNT_OFFSET = 128;
const ICC_TAG_ENTRY_LENGTH = 12;
/** X of the red colorant, adapted to D50. It is 0.436 in sRGB. */
const P3_RED_X = 0.515;

/** Reads the color space from the PNG's `cICP` chunk, or else from its ICC profile. */
export function isDisplayP3Png(png: Uint8Array): boolean {
  const cicp = findChunk(png, 'cICP');
  if (cicp) return cicp[0] === CICP_P3_PRIMARIES;
  const iccp = findChunk(png, 'iCCP');
  if (!iccp) return false;
  // The profile follows its null-terminated name and a compression method byte.
  const redX = readRedColorantX(inflate(iccp.subarray(iccp.indexOf(0) + 2)));
  return redX !== null && Math.abs(redX - P3_RED_X) < 0.01;
}

function findChunk(png: Uint8Array, type: string): Uint8Array | null {
  const view = createView(png);
  let offset = PNG_SIGNATURE_LENGTH;
  while (offset + CHUNK_OVERHEAD_LENGTH <= png.length) {
    const length = view.getUint32(offset);
    if (readSignature(png, offset + 4) === type)
      return png.subarray(offset + 8, offset + 8 + length);
    offset += length + CHUNK_OVERHEAD_LENGTH;
  }
  return null;
}

function readRedColorantX(profile: Uint8Array): number | null {
  const view = createView(profile);
  for (let index = 0; index < view.getUint32(ICC_TAG_COUNT_OFFSET); index++) {
    const entryOffset = ICC_TAG_COUNT_OFFSET + 4 + index * ICC_TAG_ENTRY_LENGTH;
    if (readSignature(profile, entryOffset) === 'rXYZ') {
      // An XYZ tag has an 8-byte header, then 16.16 fixed-point numbers.
      return view.getInt32(view.getUint32(entryOffset + 4) + 8) / 0x10000;
    }
  }
  return null;
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function readSignature(bytes: Uint8Array, offset: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + 4));
}
