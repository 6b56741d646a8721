import type { PhotoAnalysis, PhotoPoint, WallRegion } from '@/types/wall-preview.types';
import { convertPointToIndex } from '@/utils/wall-preview/convert-point-to-index';
import { isPointPainted } from '@/utils/wall-preview/is-point-painted';

/** Below most ceilings and above most floors and furniture. */
const CANDIDATE_POINTS = [0.35, 0.25, 0.45].flatMap((y) =>
  [0.5, 0.35, 0.65, 0.2, 0.8, 0.06, 0.94].map((x) => ({ x, y })),
);
const MIN_WALL_AREA_FRACTION = 0.05;

/** Returns a point on the largest unpainted segment at wall height, or null if none is left. */
export function findNextWallPoint(
  { image, grid, edgeStrength, labels, segments }: PhotoAnalysis,
  walls: readonly WallRegion[],
): PhotoPoint | null {
  const candidates = CANDIDATE_POINTS.filter((point) => !isPointPainted(image, walls, point))
    .map((point) => {
      const cell = convertPointToIndex(grid, point);
      return { point, cellCount: segments[labels[cell]].cellCount, strength: edgeStrength[cell] };
    })
    .filter(({ cellCount }) => cellCount >= labels.length * MIN_WALL_AREA_FRACTION)
    .sort(
      (first, second) => second.cellCount - first.cellCount || first.strength - second.strength,
    );
  return candidates[0]?.point ?? null;
}
