import type { Size } from '@/types/image.types';
import type { PhotoPoint, WallRegion } from '@/types/wall-preview.types';
import { convertPointToIndex } from '@/utils/wall-preview/convert-point-to-index';

export function isPointPainted(
  size: Size,
  walls: readonly WallRegion[],
  point: PhotoPoint,
): boolean {
  const index = convertPointToIndex(size, point);
  return walls.some(({ pixelIndices }) => hasSortedValue(pixelIndices, index));
}

function hasSortedValue(values: Int32Array, value: number): boolean {
  let low = 0;
  let high = values.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (values[middle] < value) low = middle + 1;
    else high = middle;
  }
  return values[low] === value;
}
