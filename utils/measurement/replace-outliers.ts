import { MAX_OUTLIER_SHARE } from '@/constants/measurement';
import type { RadianceGrid } from '@/types/measurement.types';
import { calculateMedian } from '@/utils/math/calculate-percentile';
import { averageVectors } from '@/utils/measurement/vector-math';

/** In median deviations; about three standard deviations of a Gaussian texture. */
const OUTLIER_DEVIATION_FACTOR = 4.5;
/** As a share of the median pixel, so that quantization steps on a smooth wall are not outliers. */
const MIN_OUTLIER_DEVIATION = 0.08;

/** Replaces the pixels of a scuff or a glint with the mean of the others. */
export function replaceOutliers(grid: RadianceGrid, inlierMask = findInliers(grid)): RadianceGrid {
  const inlierMean = averageVectors(grid.filter((_, index) => inlierMask[index]));
  return grid.map((pixel, index) => (inlierMask[index] ? pixel : inlierMean));
}

/**
 * Marks the pixels near the median. Marks every pixel when more than `MAX_OUTLIER_SHARE` deviate,
 * because a shadow or a pattern must stay visible.
 */
export function findInliers(grid: RadianceGrid): boolean[] {
  const [red, green, blue] = [0, 1, 2].map((channel) =>
    calculateMedian(grid.map((pixel) => pixel[channel])),
  );
  const deviations = grid.map((pixel) =>
    Math.hypot(pixel[0] - red, pixel[1] - green, pixel[2] - blue),
  );
  const maxDeviation = Math.max(
    OUTLIER_DEVIATION_FACTOR * calculateMedian(deviations),
    MIN_OUTLIER_DEVIATION * Math.hypot(red, green, blue),
  );
  const outlierCount = deviations.filter((deviation) => deviation > maxDeviation).length;
  const hasTooManyOutliers = outlierCount > grid.length * MAX_OUTLIER_SHARE;
  return deviations.map((deviation) => hasTooManyOutliers || deviation <= maxDeviation);
}
