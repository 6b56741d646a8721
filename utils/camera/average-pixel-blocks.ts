import type { PixelImage } from '@/types/image.types';
import { encodeSrgbChannel, LINEAR_BY_SRGB_BYTE } from '@/utils/color/convert-srgb';

/**
 * Reduces a square image to a `gridSide` × `gridSide` grid of RGB bytes, averaging in linear
 * light. The image's side must be a multiple of `gridSide`.
 */
export function averagePixelBlocks({ width, data }: PixelImage, gridSide: number): Uint8Array {
  const blockSide = width / gridSide;
  const sums = new Float64Array(gridSide * gridSide * 3);
  for (let y = 0; y < width; y++) {
    for (let x = 0; x < width; x++) {
      const pixelOffset = (y * width + x) * 4;
      const sumOffset = (Math.floor(y / blockSide) * gridSide + Math.floor(x / blockSide)) * 3;
      for (let channel = 0; channel < 3; channel++) {
        sums[sumOffset + channel] += LINEAR_BY_SRGB_BYTE[data[pixelOffset + channel]];
      }
    }
  }
  return Uint8Array.from(sums, (sum) => encodeSrgbChannel(sum / blockSide ** 2));
}
