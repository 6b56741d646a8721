import { MIDDLE_GRAY } from '@/constants/measurement';
import type { Lab, LinearRgb } from '@/types/color.types';
import type { RadianceGrid } from '@/types/measurement.types';
import { convertXyzToLab } from '@/utils/color/convert-lab';
import { convertLinearRgbToXyz } from '@/utils/color/convert-srgb';
import {
  calculateInlierRange,
  calculateLuminance,
  calculateMean,
} from '@/utils/measurement/grid-statistics';
import { scaleVector } from '@/utils/measurement/vector-math';

/** Limits on hue contrast, roughly in ΔE: on a noiseless frame, and per unit of luminance noise. */
const STRUCTURED_LIMIT = { base: 6, perNoise: 80 };
/** Higher, because noise has no structure and the threads of a plain fabric differ a little in hue. */
const UNSTRUCTURED_LIMIT = { base: 12, perNoise: 600 };
/** The slope of CIEDE2000's chroma weighting: differences are less visible in saturated colors. */
const CHROMA_WEIGHT_SLOPE = 0.045;
/** Gray added to each pixel. Near a zero channel, CIELAB's cube root would amplify noise. */
const GRAY_OFFSET = 0.02;

/**
 * Detects two or more hues, even at equal luminance and finer than a cell. `noise` is the relative
 * standard deviation of a pixel's luminance that is due to the sensor.
 */
export function hasHuePattern(grid: RadianceGrid, noise: number): boolean {
  const labs = grid.map(convertToEqualLuminanceLab);
  const aValues = labs.map((lab) => lab.a);
  const bValues = labs.map((lab) => lab.b);
  const [lowA, highA] = calculateInlierRange(aValues);
  const [lowB, highB] = calculateInlierRange(bValues);
  const chroma = Math.hypot(lowA + highA, lowB + highB) / 2;
  const contrast = Math.hypot(highA - lowA, highB - lowB) / (1 + CHROMA_WEIGHT_SLOPE * chroma);

  const [structuredLimit, unstructuredLimit] = [STRUCTURED_LIMIT, UNSTRUCTURED_LIMIT].map(
    ({ base, perNoise }) => Math.hypot(base, perNoise * noise),
  );
  if (contrast <= structuredLimit) return false;
  return (
    contrast > unstructuredLimit ||
    contrast * calculateAutocorrelation(aValues, bValues) > structuredLimit
  );
}

function convertToEqualLuminanceLab(pixel: LinearRgb): Lab {
  const [red, green, blue] = scaleVector(pixel, MIDDLE_GRAY / calculateLuminance(pixel));
  return convertXyzToLab(
    convertLinearRgbToXyz([red + GRAY_OFFSET, green + GRAY_OFFSET, blue + GRAY_OFFSET]),
  );
}

/** The largest absolute correlation with a neighbor: near 1 for a print, near 0 for noise. */
function calculateAutocorrelation(aValues: readonly number[], bValues: readonly number[]): number {
  const [a, b] = [aValues, bValues].map((values) => {
    const mean = calculateMean(values);
    return values.map((value) => value - mean);
  });
  const calculateCovariance = (lag: number): number =>
    calculateMean(a.slice(lag).map((value, index) => value * a[index] + b[index + lag] * b[index]));
  const side = Math.sqrt(a.length);
  const covariances = [1, side - 1, side, side + 1].map(calculateCovariance);
  return Math.max(...covariances.map(Math.abs)) / calculateCovariance(0);
}
