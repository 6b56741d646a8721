import type { PhotoAnalysis } from '@/types/wall-preview.types';
import { processChunks } from '@/utils/time/run-in-slices';
import type { WallMask } from '@/utils/wall-preview/expand-to-outline';
import { growMask } from '@/utils/wall-preview/grow-mask';
import { listMaskBorder } from '@/utils/wall-preview/list-mask-border';

const VOTE_RADIUS_PX = 9;
const VOTE_STRIDE_PX = 3;
const COLOR_DEVIATION = 16;
/** An outline along a stronger edge is already exact, and needs no vote. */
const SHARP_EDGE_STRENGTH = 0.25;
/** Indexed by the sum of the absolute differences of three channels. */
const WEIGHT_BY_COLOR_DISTANCE = Float32Array.from({ length: 3 * 255 + 1 }, (_, distance) =>
  Math.exp(-0.5 * (distance / COLOR_DEVIATION) ** 2),
);

/**
 * An outline is ragged where the photo's edge is faint. This joint bilateral vote gives each pixel
 * near the outline the majority label of its like-colored neighbors, which keeps real corners.
 */
export async function smoothOutline(
  { image, grid, edgeStrength }: PhotoAnalysis,
  { mask, border }: WallMask,
): Promise<WallMask> {
  const { width, height, data } = image;

  const voteOnPixel = (index: number): number => {
    const x = index % width;
    const y = (index - x) / width;
    const red = data[index * 4];
    const green = data[index * 4 + 1];
    const blue = data[index * 4 + 2];
    const left = Math.max(x % VOTE_STRIDE_PX, x - VOTE_RADIUS_PX);
    const right = Math.min(width - 1, x + VOTE_RADIUS_PX);
    const top = Math.max(y % VOTE_STRIDE_PX, y - VOTE_RADIUS_PX);
    const bottom = Math.min(height - 1, y + VOTE_RADIUS_PX);
    let signedWeightSum = 0;
    for (let row = top; row <= bottom; row += VOTE_STRIDE_PX) {
      for (
        let neighbor = row * width + left, lastNeighbor = row * width + right;
        neighbor <= lastNeighbor;
        neighbor += VOTE_STRIDE_PX
      ) {
        const r = data[neighbor * 4] - red;
        const g = data[neighbor * 4 + 1] - green;
        const b = data[neighbor * 4 + 2] - blue;
        // An interpreter runs these comparisons several times faster than calls to Math.abs.
        const weight =
          WEIGHT_BY_COLOR_DISTANCE[(r < 0 ? -r : r) + (g < 0 ? -g : g) + (b < 0 ? -b : b)];
        signedWeightSum += mask[neighbor] ? weight : -weight;
      }
    }
    return signedWeightSum > 0 ? 1 : 0;
  };

  // The vote starts on both sides of the outline, and spreads only from the pixels that it flips.
  const smoothedMask = mask.slice();
  const visitedMask = new Uint8Array(mask.length);
  const canSpread = new Uint8Array(mask.length);
  await processChunks(border.length, (start, end) => {
    for (let position = start; position < end; position++) {
      const index = border[position];
      const cell = ((index / width) >> 1) * grid.width + ((index % width) >> 1);
      if (edgeStrength[cell] > SHARP_EDGE_STRENGTH) visitedMask[index] = 1;
      else canSpread[index] = 1;
    }
  });
  const queue = border.slice();
  await growMask(visitedMask, width, queue, (index, parentIndex) => {
    if (!canSpread[parentIndex]) return false;
    smoothedMask[index] = voteOnPixel(index);
    if (smoothedMask[index] !== mask[index]) canSpread[index] = 1;
    return true;
  });
  return { mask: smoothedMask, border: await listMaskBorder(smoothedMask, width, queue) };
}
