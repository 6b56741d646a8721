import type { Size } from '@/types/image.types';
import type { PhotoAnalysis, PhotoPoint } from '@/types/wall-preview.types';
import { clampValue } from '@/utils/math/clamp-value';
import { convertPointToIndex } from '@/utils/wall-preview/convert-point-to-index';
import { growMask } from '@/utils/wall-preview/grow-mask';

const THRESHOLD_PER_ROUGHNESS = 8;
const MIN_EDGE_THRESHOLD = 0.03;
const MAX_EDGE_THRESHOLD = 0.11;
/** Admits the parts of a wall that are rougher than its mean, as under grazing light. */
const TEXTURE_MARGIN = 0.03;
const TEXTURE_RADIUS_CELLS = 4;
const MAX_TEXTURE_CONTRAST = 0.16;
const SEED_RADIUS_CELLS = 4;

export interface SmoothRegion {
  /** Indices into the feature grid. Empty if no cell near the point is smooth. */
  readonly cells: readonly number[];
  readonly cellMask: Uint8Array;
  readonly edgeThreshold: number;
}

/**
 * Finds the smooth cells of the segment under `point`. This leaves out thin objects, such as a
 * cable or a chair leg, which are too narrow to form a segment of their own.
 */
export async function findSmoothRegion(
  { grid, edgeStrength, labels, segments }: PhotoAnalysis,
  point: PhotoPoint,
): Promise<SmoothRegion> {
  const tappedCell = convertPointToIndex(grid, point);
  const label = labels[tappedCell];
  const edgeThreshold = clampValue(
    segments[label].roughness * THRESHOLD_PER_ROUGHNESS,
    MIN_EDGE_THRESHOLD,
    MAX_EDGE_THRESHOLD,
  );
  const isSmooth = (cell: number): boolean =>
    labels[cell] === label &&
    (edgeStrength[cell] < edgeThreshold + TEXTURE_MARGIN || isTexture(cell));
  // Grazing light makes plaster rough. Unlike an object, it has like-colored wall on every side.
  const isTexture = (cell: number): boolean =>
    [1, -1, grid.width, -grid.width].every((stride) => {
      const sample = cell + TEXTURE_RADIUS_CELLS * stride;
      return (
        labels[sample] === label &&
        Math.abs(grid.logLuma[sample] - grid.logLuma[cell]) < MAX_TEXTURE_CONTRAST
      );
    });

  const cells = listWindowCells(grid, tappedCell, SEED_RADIUS_CELLS).filter(isSmooth);
  const cellMask = new Uint8Array(labels.length);
  for (const cell of cells) cellMask[cell] = 1;
  await growMask(cellMask, grid.width, cells, isSmooth);
  return { cells, cellMask, edgeThreshold };
}

function listWindowCells({ width, height }: Size, center: number, radius: number): number[] {
  const centerX = center % width;
  const centerY = (center - centerX) / width;
  const cells: number[] = [];
  for (let y = Math.max(0, centerY - radius); y <= Math.min(height - 1, centerY + radius); y++) {
    for (let x = Math.max(0, centerX - radius); x <= Math.min(width - 1, centerX + radius); x++) {
      cells.push(y * width + x);
    }
  }
  return cells;
}
