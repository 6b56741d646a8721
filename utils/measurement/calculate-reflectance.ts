import type { Xyz } from '@/types/color.types';
import { adaptXyz } from '@/utils/color/adapt-xyz';
import { calculatePeakChannel } from '@/utils/measurement/grid-statistics';
import { scaleVector } from '@/utils/measurement/vector-math';

/** The whitest wall paints have an LRV of about 94. */
const MAX_REFLECTANCE = 0.94;
/** A typical white wall. */
const WHITE_REFLECTANCE = 0.8;
/** At 1 the peak channel would stay as light as white, but real pigments absorb in it too. */
const SATURATION_EXPONENT = 1.5;
/** In log space. The illuminance is assumed, so an extreme reflectance is partly its error. */
const PRIOR_WEIGHT = 0.4;
/** The prior, as a share of the lightest paint of the same chromaticity. */
const PRIOR_SHARE = 0.8;

/** The surface's color under D65. `cardXyz` is the color that `cardRadiance` is known to have. */
export function calculateReflectance(surfaceRadiance: Xyz, cardRadiance: Xyz, cardXyz: Xyz): Xyz {
  const [X, Y, Z] = adaptXyz(surfaceRadiance, cardRadiance, cardXyz);
  return scaleVector(
    [Math.max(0, X), Math.max(0, Y), Math.max(0, Z)],
    MAX_REFLECTANCE / Math.max(MAX_REFLECTANCE, Y),
  );
}

/**
 * Estimates the surface's color under D65, from a white-balanced radiance and no card. Paint gets
 * its saturation by absorbing light, so the chromaticity bounds the lightness in any illuminance.
 */
export function estimateReflectance(surfaceRadiance: Xyz, assumedLux: number): Xyz {
  const luminance = surfaceRadiance[1];
  if (luminance <= 0) return [0, 0, 0];

  const maxReflectance =
    WHITE_REFLECTANCE * (luminance / calculatePeakChannel(surfaceRadiance)) ** SATURATION_EXPONENT;
  const reflectance =
    (PRIOR_SHARE * maxReflectance) ** PRIOR_WEIGHT *
    ((Math.PI * luminance) / assumedLux) ** (1 - PRIOR_WEIGHT);
  return scaleVector(surfaceRadiance, Math.min(reflectance, maxReflectance) / luminance);
}
