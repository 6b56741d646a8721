import type { WallColor, WallRegion } from '@/types/wall-preview.types';

const MAX_SAME_PAINT_CHROMA_DISTANCE = 0.09;
const MAX_SAME_PAINT_LUMA_RATIO = 1.6;

/**
 * Returns the luma at which `wall` shows the paint's exact color. Walls that seem to share their
 * old paint use the median of the largest one, so that a wall in shade stays darker than the rest.
 */
export function findReferenceLuma(wall: WallRegion, walls: readonly WallRegion[]): number {
  const largestWall = walls
    .filter((other) => isSamePaint(wall.color, other.color))
    .reduce(
      (largest, other) =>
        other.pixelIndices.length > largest.pixelIndices.length ? other : largest,
      wall,
    );
  return largestWall.color.luma;
}

function isSamePaint(first: WallColor, second: WallColor): boolean {
  const chromaDistance = Math.hypot(
    first.redChroma - second.redChroma,
    first.blueChroma - second.blueChroma,
  );
  const lumaRatio = Math.max(first.luma / second.luma, second.luma / first.luma);
  return chromaDistance < MAX_SAME_PAINT_CHROMA_DISTANCE && lumaRatio < MAX_SAME_PAINT_LUMA_RATIO;
}
