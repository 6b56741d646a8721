import { MAX_OUTLIER_SHARE, MIDDLE_GRAY } from '@/constants/measurement';
import type { RadianceGrid } from '@/types/measurement.types';
import { convertXyzToLab } from '@/utils/color/convert-lab';
import { convertLinearRgbToXyz } from '@/utils/color/convert-srgb';
import { calculatePercentile } from '@/utils/math/calculate-percentile';
import { calculateLuminance } from '@/utils/measurement/grid-statistics';
import { scaleVector } from '@/utils/measurement/vector-math';

/** The slope of CIEDE2000's chroma weighting: differences are less visible in saturated colors. */
const CHROMA_WEIGHT_SLOPE = 0.045;

/** The range of a* and b* in `grid` with every pixel at the same luminance, roughly in ΔE. */
export function calculateHueContrast(grid: RadianceGrid): number {
  const labs = grid.map((pixel) =>
    convertXyzToLab(
      convertLinearRgbToXyz(scaleVector(pixel, MIDDLE_GRAY / calculateLuminance(pixel))),
    ),
  );
  const [lowA, highA] = calculateInlierRange(labs.map((lab) => lab.a));
  const [lowB, highB] = calculateInlierRange(labs.map((lab) => lab.b));
  const chroma = Math.hypot(lowA + highA, lowB + highB) / 2;
  return Math.hypot(highA - lowA, highB - lowB) / (1 + CHROMA_WEIGHT_SLOPE * chroma);
}

/** The bounds of `values` without the share at each end that a scuff or a glint may cover. */
export function calculateInlierRange(values: readonly number[]): readonly [number, number] {
  return [
    calculatePercentile(values, MAX_OUTLIER_SHARE),
    calculatePercentile(values, 1 - MAX_OUTLIER_SHARE),
  ];
}
