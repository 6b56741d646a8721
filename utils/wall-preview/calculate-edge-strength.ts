import type { FeatureGrid } from '@/types/wall-preview.types';
import { processChunks } from '@/utils/time/run-in-slices';
import { getChromaWeight } from '@/utils/wall-preview/get-chroma-weight';

/** The share of a soft gradient that still counts, since a room's corners are often blurred. */
const SOFT_EDGE_WEIGHT = 0.25;
/** JPEG and HEIC quantize chroma coarsely, which leaves steps of this size on a plain wall. */
const CHROMA_DEAD_ZONE = 0.04;

/** Returns the Prewitt gradient magnitude of luma and chroma, with soft shadows discounted. */
export async function calculateEdgeStrength(grid: FeatureGrid): Promise<Float32Array> {
  const { width, height, logLuma, redChroma, blueChroma } = grid;
  const strength = new Float32Array(width * height);

  /** `margin` is the number of cells to the nearer border along `stride`. */
  const measureSquaredStep = (
    cell: number,
    stride: number,
    margin: number,
    crossStride: number,
  ): number => {
    if (margin < 1) return 0;
    const red = measureStep(redChroma, cell, stride, crossStride);
    const blue = measureStep(blueChroma, cell, stride, crossStride);
    const step = measureStep(logLuma, cell, stride, crossStride);
    // A soft shadow has the same slope over three times the span, so its residual is zero, while
    // the residual of a sharp edge is its whole step.
    const wideStep = margin < 3 ? step : measureStep(logLuma, cell, 3 * stride, crossStride);
    const residual = 1.5 * step - 0.5 * wideStep;
    const softStep = SOFT_EDGE_WEIGHT * step;
    const chromaStep = Math.max(
      0,
      Math.sqrt(red * red + blue * blue) * getChromaWeight(redChroma[cell], blueChroma[cell]) -
        CHROMA_DEAD_ZONE,
    );
    return (
      chromaStep * chromaStep + Math.min(step * step, residual * residual + softStep * softStep)
    );
  };

  await processChunks(strength.length, (start, end) => {
    for (let cell = start; cell < end; cell++) {
      const x = cell % width;
      const y = (cell - x) / width;
      const marginX = Math.min(x, width - 1 - x);
      const marginY = Math.min(y, height - 1 - y);
      strength[cell] = Math.sqrt(
        measureSquaredStep(cell, 1, marginX, marginY > 0 ? width : 0) +
          measureSquaredStep(cell, width, marginY, marginX > 0 ? 1 : 0),
      );
    }
  });
  return strength;
}

function measureStep(
  values: Float32Array,
  cell: number,
  offset: number,
  crossStride: number,
): number {
  const after = cell + offset;
  const before = cell - offset;
  const afterSum = values[after - crossStride] + values[after] + values[after + crossStride];
  return (
    (afterSum - values[before - crossStride] - values[before] - values[before + crossStride]) / 3
  );
}
