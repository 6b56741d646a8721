import { LOG_LIGHT_SPECTRUM } from '@/constants/spectral-model';
import type { Spectrum } from '@/types/color.types';
import type { SensorRgb } from '@/types/measurement.types';
import { clampValue } from '@/utils/math/clamp-value';
import { calculateSensorChromaticity } from '@/utils/measurement/sensor-color';

/** The range of the measured lights. */
const WARMTH_RANGE = [-0.6, 1.3] as const;
const TINT_RANGE = [-0.03, 0.25] as const;

/**
 * The typical spectrum of a light that gives `lightRgb` at the fixed white balance. A warm lamp
 * lacks blue. An LED or a fluorescent tube lacks cyan and deep red, which a phone records as green.
 */
export function estimateLightSpectrum(lightRgb: SensorRgb): Spectrum {
  const chromaticity = calculateSensorChromaticity(lightRgb);
  const warmth = clampValue(chromaticity.warmth, ...WARMTH_RANGE);
  const tint = clampValue(chromaticity.tint, ...TINT_RANGE);
  const { base, perWarmth, perTint } = LOG_LIGHT_SPECTRUM;
  return base.map((value, band) =>
    Math.exp(value + warmth * perWarmth[band] + tint * perTint[band]),
  );
}
