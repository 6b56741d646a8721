import { toByteArray } from 'base64-js';
import UPNG from 'upng-js';
import type { PixelImage } from '@/types/image.types';
import { convertP3PixelsToSrgb } from '@/utils/image/convert-p3-pixels-to-srgb';
import { isDisplayP3Png } from '@/utils/image/is-display-p3-png';

/** Decodes an sRGB or Display P3 PNG, the two kinds that the image manipulator writes, to sRGB. */
export function decodePng(base64: string): PixelImage {
  const png = toByteArray(base64);
  const image = UPNG.decode(png.buffer as ArrayBuffer);
  const data = new Uint8Array(UPNG.toRGBA8(image)[0]);
  if (isDisplayP3Png(png)) convertP3PixelsToSrgb(data);
  return { width: image.width, height: image.height, data };
}
