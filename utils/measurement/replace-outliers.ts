import { MAX_OUTLIER_SHARE } from '@/constants/measurement';
import type { RadianceGrid } from '@/types/measurement.types';
import { calculateMedian } from '@/utils/math/calculate-percentile';
import { averageVectors } from '@/utils/measurement/vector-math';

/** In median deviations; about three standard deviations of a Gaussian texture. */
const OUTLIER_DEVIATION_FACTOR = 4.5;
/** As a share of the median pixel, so that quantisation steps on a smooth wall are not outliers. */
const MIN_OUTLIER_DEVIATION = 0.08;

/**
 * Replaces the pixels of a scuff or a glint with the mean of the others. Returns `grid` itself when
 * more than `MAX_OUTLIER_SHARE` deviate, because a shadow or a pattern must stay visible.
 */
export function replaceOutliers(grid: RadianceGrid): RadianceGrid {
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
  const inliers = grid.filter((_, index) => deviations[index] <= maxDeviation);
  if (inliers.length < grid.length * (1 - MAX_OUTLIER_SHARE)) return grid;

  const inlierMean = averageVectors(inliers);
  return grid.map((pixel, index) => (deviations[index] <= maxDeviation ? pixel : inlierMean));
}
