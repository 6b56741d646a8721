import type { PhotoAnalysis } from '@/types/wall-preview.types';
import { processChunks } from '@/utils/time/run-in-slices';
import type { SmoothRegion } from '@/utils/wall-preview/find-smooth-region';
import { growMask } from '@/utils/wall-preview/grow-mask';
import { listMaskBorder } from '@/utils/wall-preview/list-mask-border';
import { BLACK_OFFSET, LOG_BY_LUMA } from '@/utils/wall-preview/log-luma';

/** A path ends at this cost. A pixel of the wall's own color costs 1, so narrow gaps fill. */
const MAX_PATH_COST = 48;
/** A contact shadow is narrow, so a path of darker pixels ends sooner. */
const SHADOW_PIXEL_COST = 2;
/** Segments are accurate to one cell, so a path may enter a neighboring surface by 2 px. */
const OTHER_SURFACE_PIXEL_COST = 16;
const MIN_SURFACE_CELLS = 300;
const MAX_SHADOW_LOG_DEPTH = 0.45;
/** Light that reaches a shadow has bounced off objects and taken some of their color. */
const CHROMA_PER_SHADOW_DEPTH = 0.35;
const MIN_CHROMA_TOLERANCE = 0.035;
const MAX_STEP_PER_THRESHOLD = 1.5;

export interface WallMask {
  /** 1 for each pixel of the photo that is wall. */
  readonly mask: Uint8Array;
  readonly border: readonly number[];
}

/**
 * `region` stops short of every edge. This continues at full resolution up to the outline itself,
 * comparing each pixel with the cell where its path left the region.
 */
export async function expandToOutline(
  analysis: PhotoAnalysis,
  region: SmoothRegion,
): Promise<WallMask> {
  const { image, luma, grid, labels, segments } = analysis;
  const { width, data } = image;
  const { edgeThreshold } = region;
  const mask = await upsampleRegion(analysis, region);
  const originCells = new Int32Array(mask.length);
  const pathCosts = new Uint8Array(mask.length);
  const queue: number[] = [];

  const borderCells = await listMaskBorder(region.cellMask, grid.width, region.cells);
  await processChunks(borderCells.length, (start, end) => {
    for (const cell of borderCells.slice(start, end)) {
      const corner = 2 * (Math.floor(cell / grid.width) * width + (cell % grid.width));
      for (const index of [corner, corner + 1, corner + width, corner + width + 1]) {
        originCells[index] = cell;
        queue.push(index);
      }
    }
  });

  await growMask(mask, width, queue, (index, parentIndex) => {
    const origin = originCells[parentIndex];
    const logLuma = LOG_BY_LUMA[luma[index]];
    const depth = grid.logLuma[origin] - logLuma;
    if (depth < -edgeThreshold || depth > MAX_SHADOW_LOG_DEPTH) return false;

    const isShadow = depth > edgeThreshold;
    const label = labels[((index / width) >> 1) * grid.width + ((index % width) >> 1)];
    const isInOtherSurface =
      label !== labels[origin] && segments[label]?.cellCount >= MIN_SURFACE_CELLS;
    const cost =
      pathCosts[parentIndex] +
      (isShadow ? SHADOW_PIXEL_COST : 1) +
      (isInOtherSurface ? OTHER_SURFACE_PIXEL_COST : 0);
    if (cost > MAX_PATH_COST) return false;
    if (isShadow) {
      const step = Math.abs(logLuma - LOG_BY_LUMA[luma[parentIndex]]);
      if (step > MAX_STEP_PER_THRESHOLD * edgeThreshold) return false;
    }

    const green = data[index * 4 + 1];
    const scale = 1 / (luma[index] + BLACK_OFFSET);
    const red = (data[index * 4] - green) * scale - grid.redChroma[origin];
    const blue = (data[index * 4 + 2] - green) * scale - grid.blueChroma[origin];
    const tolerance =
      MIN_CHROMA_TOLERANCE + edgeThreshold + (isShadow ? CHROMA_PER_SHADOW_DEPTH * depth : 0);
    if (red * red + blue * blue > tolerance * tolerance) return false;

    originCells[index] = origin;
    pathCosts[index] = cost;
    return true;
  });
  return { mask, border: await listMaskBorder(mask, width, queue) };
}

async function upsampleRegion(
  { image: { width, height }, grid }: PhotoAnalysis,
  { cells }: SmoothRegion,
): Promise<Uint8Array> {
  const mask = new Uint8Array(width * height);
  const gridWidth = grid.width;
  await processChunks(cells.length, (start, end) => {
    for (let position = start; position < end; position++) {
      const cell = cells[position];
      const corner = 2 * (((cell / gridWidth) | 0) * width + (cell % gridWidth));
      mask[corner] = mask[corner + 1] = mask[corner + width] = mask[corner + width + 1] = 1;
    }
  });
  // An odd last column or row has no cells, so it repeats its neighbor.
  if (width % 2 === 1) {
    for (let index = width - 1; index < mask.length; index += width) mask[index] = mask[index - 1];
  }
  if (height % 2 === 1) mask.copyWithin(-width, -2 * width, -width);
  return mask;
}
