import type { CameraFrame } from '@/types/camera.types';
import type { RadianceGrid } from '@/types/measurement.types';
import { calculateMedian } from '@/utils/math/calculate-percentile';
import { calculateLuminance, calculateMean } from '@/utils/measurement/grid-statistics';

const MAX_NOISE_AT_ISO_100 = 0.02;

/** An upper bound on a pixel's relative luminance noise. Shot noise grows with the root of the ISO. */
export function estimateMaxSensorNoise({ iso }: CameraFrame): number {
  return MAX_NOISE_AT_ISO_100 * Math.sqrt(iso / 100);
}

/**
 * The relative standard deviation of a pixel's luminance between two frames of one scene. It holds
 * sensor noise and any texture that hand movement shifted, but no smooth change in shading.
 */
export function estimateTemporalNoise(firstGrid: RadianceGrid, secondGrid: RadianceGrid): number {
  const differences = subtractVerticalNeighbors(calculateLogRatios(firstGrid, secondGrid));
  // Each difference sums the variances of two pixels in two frames.
  return Math.sqrt(calculateMean(differences.map((difference) => difference ** 2)) / 4);
}

/** The relative standard deviation of a pixel's luminance. The median ignores a single edge. */
export function estimateTexture(grid: RadianceGrid): number {
  const logLuminances = grid.map((pixel) => Math.log(calculateLuminance(pixel)));
  return calculateMedian(subtractVerticalNeighbors(logLuminances).map(Math.abs));
}

/** The natural logarithm of the luminance ratio at each position of two grids. */
export function calculateLogRatios(firstGrid: RadianceGrid, secondGrid: RadianceGrid): number[] {
  return firstGrid.map((pixel, index) =>
    Math.log(calculateLuminance(pixel) / calculateLuminance(secondGrid[index])),
  );
}

function subtractVerticalNeighbors(values: readonly number[]): number[] {
  return values.slice(Math.sqrt(values.length)).map((value, index) => value - values[index]);
}
