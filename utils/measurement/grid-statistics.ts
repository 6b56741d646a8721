import { LINEAR_RGB_TO_XYZ } from '@/constants/color-spaces';
import { CELLS_PER_SIDE, MAX_OUTLIER_SHARE, MIN_RADIANCE } from '@/constants/measurement';
import type { LinearRgb, Xyz } from '@/types/color.types';
import type { RadianceGrid } from '@/types/measurement.types';
import { convertLinearRgbToXyz, convertXyzToLinearRgb } from '@/utils/color/convert-srgb';
import { calculatePercentile } from '@/utils/math/calculate-percentile';
import { averageVectors } from '@/utils/measurement/vector-math';

const [RED_WEIGHT, GREEN_WEIGHT, BLUE_WEIGHT] = LINEAR_RGB_TO_XYZ[1];

/** Always positive, so it is safe as a divisor and in a logarithm. */
export function calculateLuminance(rgb: LinearRgb): number {
  return Math.max(MIN_RADIANCE, RED_WEIGHT * rgb[0] + GREEN_WEIGHT * rgb[1] + BLUE_WEIGHT * rgb[2]);
}

/** Every component is positive. */
export function calculateMeanXyz(grid: RadianceGrid): Xyz {
  const [X, Y, Z] = convertLinearRgbToXyz(averageVectors(grid));
  return [Math.max(MIN_RADIANCE, X), Math.max(MIN_RADIANCE, Y), Math.max(MIN_RADIANCE, Z)];
}

/** The largest linear sRGB channel. It equals the luminance for gray, and exceeds it for a color. */
export function calculatePeakChannel(xyz: Xyz): number {
  return Math.max(...convertXyzToLinearRgb(xyz));
}

/** Reduces `grid` to 4×4 cell means, in which a weave and sensor noise average out. */
export function averageCells(grid: RadianceGrid): RadianceGrid {
  const side = Math.sqrt(grid.length);
  const cellSide = side / CELLS_PER_SIDE;
  const cells = Array.from({ length: CELLS_PER_SIDE ** 2 }, (): LinearRgb[] => []);
  grid.forEach((pixel, index) => {
    const cellRow = Math.floor(index / side / cellSide);
    const cellColumn = Math.floor((index % side) / cellSide);
    cells[cellRow * CELLS_PER_SIDE + cellColumn].push(pixel);
  });
  return cells.map(averageVectors);
}

export function calculateMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** (max − min) / mean of positive `values`. */
export function calculateSpread(values: readonly number[]): number {
  return (Math.max(...values) - Math.min(...values)) / calculateMean(values);
}

/** The bounds of `values` without the share at each end that a scuff or a glint may cover. */
export function calculateInlierRange(values: readonly number[]): readonly [number, number] {
  return [
    calculatePercentile(values, MAX_OUTLIER_SHARE),
    calculatePercentile(values, 1 - MAX_OUTLIER_SHARE),
  ];
}
