import { CARD_REFLECTANCE } from '@/constants/measurement';
import type { Xyz } from '@/types/color.types';
import type { SensorResponse } from '@/types/measurement.types';
import { convertXyzToLinearRgb } from '@/utils/color/convert-srgb';
import { calculateLuminance } from '@/utils/measurement/grid-statistics';
import { convertLinearRgbToSensor } from '@/utils/measurement/sensor-color';
import { divideVectors, scaleVector } from '@/utils/measurement/vector-math';

/** A typical white wall. */
const WHITE_REFLECTANCE = 0.8;
/** At 1 the peak channel would stay as light as white, but real pigments absorb in it too. */
const SATURATION_EXPONENT = 1.5;
/** In log space. The illuminance is assumed, so an extreme reflectance is partly its error. */
const PRIOR_WEIGHT = 0.4;
/** The prior, as a share of the lightest paint of the same chromaticity. */
const PRIOR_SHARE = 0.8;

/**
 * Estimates what a card would read in place of the surface, for a rough match. Paint gets its
 * saturation by absorbing light, so its chromaticity bounds its lightness in any illuminance.
 * `lightXyz` is the light's color in the frame, with a luminance of 1.
 */
export function estimateCardResponse(
  surfaceXyz: Xyz,
  lightXyz: Xyz,
  assumedLux: number,
): SensorResponse {
  const lightRgb = convertXyzToLinearRgb(lightXyz);
  const balancedRgb = divideVectors(convertXyzToLinearRgb(surfaceXyz), lightRgb);
  const luminance = calculateLuminance(balancedRgb);
  const maxReflectance =
    WHITE_REFLECTANCE * (luminance / Math.max(luminance, ...balancedRgb)) ** SATURATION_EXPONENT;
  const reflectance =
    (PRIOR_SHARE * maxReflectance) ** PRIOR_WEIGHT *
    ((Math.PI * luminance) / assumedLux) ** (1 - PRIOR_WEIGHT);
  const cardLuminance = (CARD_REFLECTANCE * luminance) / Math.min(reflectance, maxReflectance);
  return { rgb: scaleVector(convertLinearRgbToSensor(lightRgb), cardLuminance), errors: [] };
}
