import type { Lab } from '@/types/color.types';
import { clampValue } from '@/utils/math/clamp-value';

const MAX_LAMP_KELVIN = 4300;
const MIN_DAYLIGHT_KELVIN = 5300;
/** Most lamps are LED or fluorescent, but an incandescent one needs no correction. */
const LAMP_LED_STRENGTH = 0.5;

/**
 * Moves a color read under a white LED toward its value under D65. The LED's blue peak and yellow
 * phosphor stretch b* and compress a* even after adaptation. `strength` is in 0–1. The coefficients
 * are a fit to 24 LED spectra, and are not confirmed on a phone.
 */
export function correctLedSpectrum({ L, a, b }: Lab, strength: number): Lab {
  return {
    L: Math.max(0, L - strength * 0.05 * b),
    a: a + strength * 0.1 * (a + b),
    b: b + strength * (0.08 * a - 0.24 * b),
  };
}

/** The `strength` for room light, which is taken for a lamp when it is warmer than daylight. */
export function estimateLedStrength(cctKelvin: number): number {
  const lampShare = (MIN_DAYLIGHT_KELVIN - cctKelvin) / (MIN_DAYLIGHT_KELVIN - MAX_LAMP_KELVIN);
  return LAMP_LED_STRENGTH * clampValue(lampShare, 0, 1);
}
