import type { Size } from '@/types/image.types';
import type { PhotoPoint } from '@/types/wall-preview.types';
import { clampValue } from '@/utils/math/clamp-value';

/** Returns the row-major index of the pixel nearest to `point`. */
export function convertPointToIndex({ width, height }: Size, point: PhotoPoint): number {
  const x = clampValue(Math.floor(point.x * width), 0, width - 1);
  return clampValue(Math.floor(point.y * height), 0, height - 1) * width + x;
}
