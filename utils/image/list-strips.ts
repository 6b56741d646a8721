import type { Rect, Size } from '@/types/image.types';

/** `decodePng` takes a fraction of the 100 ms budget for this many pixels, even at 16 bits. */
const MAX_STRIP_PIXEL_COUNT = 8192;

/** Divides an image into full-width strips that are small enough to decode in one step. */
export function listStrips({ width, height }: Size): Rect[] {
  const stripHeight = Math.max(1, Math.floor(MAX_STRIP_PIXEL_COUNT / width));
  return Array.from({ length: Math.ceil(height / stripHeight) }, (_, index) => {
    const y = index * stripHeight;
    return { x: 0, y, width, height: Math.min(stripHeight, height - y) };
  });
}
