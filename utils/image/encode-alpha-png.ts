import { fromByteArray } from 'base64-js';
import { Deflate } from 'pako';
import type { Size } from '@/types/image.types';
import { processChunks } from '@/utils/time/run-in-slices';

const PNG_SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
const BIT_DEPTH = 8;
const INDEXED_COLOR_TYPE = 3;
const ZLIB_RUN_LENGTH_STRATEGY = 3;
const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let crc = byte;
  for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? 0xedb88320 ^ (crc >>> 1) : crc >>> 1;
  return crc;
});

/**
 * Encodes one alpha byte per pixel as a black, base64 PNG, in time slices. UPNG's encoder takes
 * only RGBA and cannot pause, so it would block for seconds at a photo's size.
 */
export async function encodeAlphaPng(
  alpha: Uint8ClampedArray,
  { width, height }: Size,
): Promise<string> {
  // Each row starts with its filter type, and 0 means none.
  const scanlines = new Uint8Array((width + 1) * height);
  for (let row = 0; row < height; row++) {
    scanlines.set(
      new Uint8Array(alpha.buffer, alpha.byteOffset + row * width, width),
      row * (width + 1) + 1,
    );
  }
  const deflate = new Deflate({ strategy: ZLIB_RUN_LENGTH_STRATEGY });
  await processChunks(scanlines.length, (start, end) => {
    deflate.push(scanlines.subarray(start, end), end === scanlines.length);
  });

  const header = Uint8Array.of(
    ...encodeUint32(width),
    ...encodeUint32(height),
    BIT_DEPTH,
    INDEXED_COLOR_TYPE,
    0,
    0,
    0,
  );
  const png = concatenateBytes([
    PNG_SIGNATURE,
    await createChunk('IHDR', header),
    await createChunk('PLTE', new Uint8Array(256 * 3)),
    await createChunk(
      'tRNS',
      Uint8Array.from({ length: 256 }, (_, index) => index),
    ),
    await createChunk('IDAT', deflate.result as Uint8Array),
    await createChunk('IEND', new Uint8Array()),
  ]);

  const base64Parts: string[] = [];
  await processChunks(Math.ceil(png.length / 3), (start, end) => {
    base64Parts.push(fromByteArray(png.subarray(start * 3, end * 3)));
  });
  return base64Parts.join('');
}

async function createChunk(type: string, data: Uint8Array): Promise<Uint8Array> {
  const body = concatenateBytes([Array.from(type, (character) => character.charCodeAt(0)), data]);
  let crc = -1;
  await processChunks(body.length, (start, end) => {
    for (let offset = start; offset < end; offset++)
      crc = CRC_TABLE[(crc ^ body[offset]) & 0xff] ^ (crc >>> 8);
  });
  return concatenateBytes([encodeUint32(data.length), body, encodeUint32(~crc)]);
}

function encodeUint32(value: number): number[] {
  return [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff);
}

function concatenateBytes(parts: readonly ArrayLike<number>[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}
