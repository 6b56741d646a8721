import type { Size } from '@/types/image.types';
import type { WallRegion } from '@/types/wall-preview.types';
import { calculateMedian } from '@/utils/math/calculate-percentile';
import { formatCount } from '@/utils/text/format-count';
import { sampleIndices } from '@/utils/wall-preview/sample-indices';

const POSITION_LABELS = ['on the left', 'in the middle', 'on the right'];

/** Tells a screen reader user what is painted, and where the last of `walls` is. */
export function describePainting({ width, height }: Size, walls: readonly WallRegion[]): string {
  if (walls.length === 0) return 'Nothing is painted yet.';
  const { pixelIndices } = walls[walls.length - 1];
  const percentage = Math.ceil((100 * pixelIndices.length) / (width * height));
  const centerX = calculateMedian(sampleIndices(pixelIndices).map((index) => index % width));
  const position = POSITION_LABELS[Math.floor((centerX / width) * POSITION_LABELS.length)];
  return `${formatCount(walls.length, 'area')} painted. The latest is ${position} and fills ${percentage}% of the photo.`;
}
