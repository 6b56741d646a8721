import type { PixelImage } from '@/types/image.types';

export function createGrayImage(
  width: number,
  height: number,
  getGray: (x: number, y: number) => number,
): PixelImage {
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let index = 0; index < width * height; index++) {
    data.fill(getGray(index % width, Math.floor(index / width)), index * 4, index * 4 + 3);
  }
  return { width, height, data };
}
