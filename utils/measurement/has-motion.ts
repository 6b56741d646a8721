import type { RadianceGrid } from '@/types/measurement.types';
import { calculateLogRatios } from '@/utils/measurement/estimate-noise';
import {
  calculateInlierRange,
  calculateLuminance,
  calculateMean,
  calculateSpread,
} from '@/utils/measurement/grid-statistics';

/** A change of white balance alone moves the luminance of an in-gamut color by less than this. */
const MAX_MEAN_LOG_RATIO = Math.log(2);
const MAX_LOG_RATIO_RANGE = 0.3;
/** The largest range of log ratios that noise causes, in standard deviations of one cell. */
const RANGE_PER_NOISE = 6;
/** Even a steady hand shifts a shadow's edge a little. */
const RANGE_PER_SPREAD = 0.5;

/** True when the cells of two torch-off frames differ in level or shading beyond `cellNoise`. */
export function hasMotion(
  firstCells: RadianceGrid,
  secondCells: RadianceGrid,
  cellNoise: number,
  isOutOfGamut: boolean,
): boolean {
  const logRatios = calculateLogRatios(firstCells, secondCells);
  const [low, high] = calculateInlierRange(logRatios);
  const spreads = [firstCells, secondCells].map((cells) =>
    calculateSpread(cells.map(calculateLuminance)),
  );
  // Clipping can flatten one frame's shading entirely.
  const shadingRange = isOutOfGamut
    ? Math.max(...spreads)
    : RANGE_PER_SPREAD * Math.min(...spreads);
  return (
    (!isOutOfGamut && Math.abs(calculateMean(logRatios)) > MAX_MEAN_LOG_RATIO) ||
    high - low > Math.hypot(MAX_LOG_RATIO_RANGE, RANGE_PER_NOISE * cellNoise, shadingRange)
  );
}
