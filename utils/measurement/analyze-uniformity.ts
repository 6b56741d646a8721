import { SHADOW_THRESHOLD_SPREAD } from '@/constants/measurement';
import type { AmbientSignal, RadianceGrid } from '@/types/measurement.types';
import { calculatePercentile } from '@/utils/math/calculate-percentile';
import { calculateHueContrast } from '@/utils/measurement/calculate-hue-contrast';
import {
  averageCells,
  calculateLuminance,
  calculateMean,
  calculateSpread,
} from '@/utils/measurement/grid-statistics';
import { hasRepeatingEdges } from '@/utils/measurement/has-repeating-edges';

const MAX_CELL_HUE_CONTRAST = 9;
/** Higher than for cells, because single pixels carry color noise. */
const MAX_PIXEL_HUE_CONTRAST = 18;
const PEAK_PERCENTILE = 0.9;

type Uniformity = Pick<AmbientSignal, 'spread' | 'peakRatio' | 'isPatterned'>;

export function analyzeUniformity(grid: RadianceGrid): Uniformity {
  const cells = averageCells(grid);
  const luminances = cells.map(calculateLuminance);
  const spread = calculateSpread(luminances);
  const isPatterned =
    hasRepeatingEdges(grid) ||
    (spread <= SHADOW_THRESHOLD_SPREAD &&
      (calculateHueContrast(cells) > MAX_CELL_HUE_CONTRAST ||
        calculateHueContrast(grid) > MAX_PIXEL_HUE_CONTRAST));
  return {
    isPatterned,
    spread: isPatterned ? 0 : spread,
    peakRatio: calculatePercentile(luminances, PEAK_PERCENTILE) / calculateMean(luminances),
  };
}
