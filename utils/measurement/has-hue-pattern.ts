import { MIDDLE_GRAY } from '@/constants/measurement';
import type { RadianceGrid } from '@/types/measurement.types';
import { convertXyzToLab } from '@/utils/color/convert-lab';
import { convertLinearRgbToXyz } from '@/utils/color/convert-srgb';
import {
  averageCells,
  calculateInlierRange,
  calculateLuminance,
} from '@/utils/measurement/grid-statistics';
import { scaleVector } from '@/utils/measurement/vector-math';

const MAX_CELL_HUE_CONTRAST = 6;
/** Higher than for cells, because the threads of a plain fabric differ a little in hue. */
const MAX_PIXEL_HUE_CONTRAST = 11;
/** The hue contrast that sensor noise can cause, per unit of relative luminance noise. */
const HUE_CONTRAST_PER_NOISE = 500;
/** The slope of CIEDE2000's chroma weighting: differences are less visible in saturated colors. */
const CHROMA_WEIGHT_SLOPE = 0.045;
/** Gray added to each pixel. Near a zero channel, CIELAB's cube root would amplify noise. */
const GRAY_OFFSET = 0.02;

/**
 * Detects two or more hues, even at equal luminance and finer than a cell. `noise` is the relative
 * standard deviation of a pixel's luminance that is due to the sensor.
 */
export function hasHuePattern(grid: RadianceGrid, noise: number): boolean {
  const cells = averageCells(grid);
  const pixelAllowance = HUE_CONTRAST_PER_NOISE * noise;
  const cellAllowance = pixelAllowance * Math.sqrt(cells.length / grid.length);
  return (
    calculateHueContrast(cells) > Math.hypot(MAX_CELL_HUE_CONTRAST, cellAllowance) ||
    calculateHueContrast(grid) > Math.hypot(MAX_PIXEL_HUE_CONTRAST, pixelAllowance)
  );
}

/** The range of a* and b* in `grid` with every pixel at the same luminance, roughly in ΔE. */
function calculateHueContrast(grid: RadianceGrid): number {
  const labs = grid.map((pixel) => {
    const [red, green, blue] = scaleVector(pixel, MIDDLE_GRAY / calculateLuminance(pixel));
    return convertXyzToLab(
      convertLinearRgbToXyz([red + GRAY_OFFSET, green + GRAY_OFFSET, blue + GRAY_OFFSET]),
    );
  });
  const [lowA, highA] = calculateInlierRange(labs.map((lab) => lab.a));
  const [lowB, highB] = calculateInlierRange(labs.map((lab) => lab.b));
  const chroma = Math.hypot(lowA + highA, lowB + highB) / 2;
  return Math.hypot(highA - lowA, highB - lowB) / (1 + CHROMA_WEIGHT_SLOPE * chroma);
}
