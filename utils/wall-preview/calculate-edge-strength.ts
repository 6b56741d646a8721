import type { FeatureGrid } from '@/types/wall-preview.types';
import { processChunks } from '@/utils/time/run-in-slices';
import { getChromaWeight } from '@/utils/wall-preview/get-chroma-weight';

/** The share of a soft gradient that still counts, since a room's corners are often blurred. */
const SOFT_EDGE_WEIGHT = 0.25;
/** JPEG and HEIC quantize chroma coarsely, which leaves steps of this size on a plain wall. */
const CHROMA_DEAD_ZONE = 0.04;

interface Axis {
  /** The index difference of two adjacent cells. */
  readonly stride: number;
  readonly cellCount: number;
}

/** Returns the Prewitt gradient magnitude of luma and chroma, with soft shadows discounted. */
export async function calculateEdgeStrength(grid: FeatureGrid): Promise<Float32Array> {
  const xAxis = { stride: 1, cellCount: grid.width };
  const yAxis = { stride: grid.width, cellCount: grid.height };
  const xSteps = await calculateSquaredSteps(grid, xAxis, yAxis);
  const ySteps = await calculateSquaredSteps(grid, yAxis, xAxis);
  const strength = new Float32Array(xSteps.length);
  await processChunks(strength.length, (start, end) => {
    for (let cell = start; cell < end; cell++)
      strength[cell] = Math.sqrt(xSteps[cell] + ySteps[cell]);
  });
  return strength;
}

/** The Prewitt kernel is separable: a mean along `crossAxis`, then a central difference. */
async function calculateSquaredSteps(
  grid: FeatureGrid,
  { stride, cellCount }: Axis,
  crossAxis: Axis,
): Promise<Float32Array> {
  const { logLuma, redChroma, blueChroma } = await blurAlongAxis(grid, crossAxis);
  const squaredSteps = new Float32Array(logLuma.length);
  await processChunks(squaredSteps.length, (start, end) => {
    for (let cell = start; cell < end; cell++) {
      const position = ((cell / stride) | 0) % cellCount;
      if (position < 1 || position >= cellCount - 1) continue;
      const step = logLuma[cell + stride] - logLuma[cell - stride];
      // A soft shadow has the same slope over three times the span, so its residual is zero, while
      // the residual of a sharp edge is its whole step.
      const isNearBorder = position < 3 || position >= cellCount - 3;
      const wideStep = isNearBorder
        ? step
        : logLuma[cell + 3 * stride] - logLuma[cell - 3 * stride];
      const residual = 1.5 * step - 0.5 * wideStep;
      const softStep = SOFT_EDGE_WEIGHT * step;
      squaredSteps[cell] = Math.min(step * step, residual * residual + softStep * softStep);

      const red = redChroma[cell + stride] - redChroma[cell - stride];
      const blue = blueChroma[cell + stride] - blueChroma[cell - stride];
      const squaredChroma = red * red + blue * blue;
      // The weight is at most 1, so most cells skip the square root.
      if (squaredChroma <= CHROMA_DEAD_ZONE * CHROMA_DEAD_ZONE) continue;
      const weight = getChromaWeight(grid.redChroma[cell], grid.blueChroma[cell]);
      const chromaStep = Math.sqrt(squaredChroma) * weight - CHROMA_DEAD_ZONE;
      if (chromaStep > 0) squaredSteps[cell] += chromaStep * chromaStep;
    }
  });
  return squaredSteps;
}

/** A box blur of three cells. The first and last cells of the axis keep their values. */
async function blurAlongAxis(grid: FeatureGrid, { stride, cellCount }: Axis): Promise<FeatureGrid> {
  const { logLuma: luma, redChroma: red, blueChroma: blue } = grid;
  const logLuma = luma.slice();
  const redChroma = red.slice();
  const blueChroma = blue.slice();
  await processChunks(logLuma.length, (start, end) => {
    for (let cell = start; cell < end; cell++) {
      const position = ((cell / stride) | 0) % cellCount;
      if (position < 1 || position >= cellCount - 1) continue;
      const before = cell - stride;
      const after = cell + stride;
      logLuma[cell] = (luma[before] + luma[cell] + luma[after]) / 3;
      redChroma[cell] = (red[before] + red[cell] + red[after]) / 3;
      blueChroma[cell] = (blue[before] + blue[cell] + blue[after]) / 3;
    }
  });
  return { ...grid, logLuma, redChroma, blueChroma };
}
