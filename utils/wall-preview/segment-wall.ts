import type { PhotoAnalysis, PhotoPoint, WallColor, WallRegion } from '@/types/wall-preview.types';
import { calculateMedian } from '@/utils/math/calculate-percentile';
import { processChunks } from '@/utils/time/run-in-slices';
import { estimateEdgeCoverage } from '@/utils/wall-preview/estimate-edge-coverage';
import { expandToOutline } from '@/utils/wall-preview/expand-to-outline';
import { fillSmallHoles } from '@/utils/wall-preview/fill-small-holes';
import { findSmoothRegion } from '@/utils/wall-preview/find-smooth-region';
import { sampleIndices } from '@/utils/wall-preview/sample-indices';
import { smoothOutline } from '@/utils/wall-preview/smooth-outline';

/** A smaller smooth region is a gap in a texture, such as a rug or foliage. */
const MIN_REGION_CELLS = 12;

/** Returns the surface under `point`, or null if the photo has no plain surface there. */
export async function segmentWall(
  analysis: PhotoAnalysis,
  point: PhotoPoint,
): Promise<WallRegion | null> {
  const { image } = analysis;
  const region = await findSmoothRegion(analysis, point);
  if (region.cells.length < MIN_REGION_CELLS) return null;

  const expandedMask = await expandToOutline(analysis, region);
  const wallMask = await smoothOutline(analysis, await fillSmallHoles(expandedMask, image.width));
  const pixelIndices = await listSetIndices(wallMask.mask);
  // Smoothing can erase a sliver.
  if (pixelIndices.length === 0) return null;
  return {
    pixelIndices,
    edgePixels: await estimateEdgeCoverage(image, wallMask),
    color: measureWallColor(analysis, pixelIndices, region.cells),
  };
}

async function listSetIndices(mask: Uint8Array): Promise<Int32Array> {
  const indices = new Int32Array(mask.length);
  let count = 0;
  await processChunks(mask.length, (start, end) => {
    for (let index = start; index < end; index++) if (mask[index]) indices[count++] = index;
  });
  return indices.slice(0, count);
}

function measureWallColor(
  { luma, grid }: PhotoAnalysis,
  pixelIndices: Int32Array,
  cells: readonly number[],
): WallColor {
  return {
    luma: Math.max(1, sampleMedian(luma, pixelIndices)),
    redChroma: sampleMedian(grid.redChroma, cells),
    blueChroma: sampleMedian(grid.blueChroma, cells),
  };
}

function sampleMedian(values: ArrayLike<number>, indices: ArrayLike<number>): number {
  return calculateMedian(sampleIndices(indices).map((index) => values[index]));
}
