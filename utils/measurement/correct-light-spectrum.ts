import type { Lab } from '@/types/color.types';
import type { LightColor } from '@/types/measurement.types';
import { clampValue } from '@/utils/math/clamp-value';

const D65_MIRED = 154;
const MIRED_PER_WARMTH = 150;
const DUV_PER_TINT = 0.01;

/**
 * Moves a color that is already adapted to the card toward its value under D65. A warm lamp lacks
 * blue, and an LED or fluorescent one lacks cyan and deep red, which a phone records as a green
 * tint. Both stretch b* and turn yellow toward green; the second also compresses a*.
 *
 * The coefficients are a regression over measured spectra (docs/measurement.md), and the clamps are
 * the range of those spectra. They are not confirmed on a phone.
 */
export function correctLightSpectrum({ L, a, b }: Lab, { kelvin, duv }: LightColor): Lab {
  const warmth = calculateWarmth(kelvin);
  const tint = clampValue(duv / DUV_PER_TINT, -0.5, 2);
  return {
    L: clampValue(L - warmth * 0.03 * (a + b), 0, 100),
    a: a + warmth * 0.11 * b + tint * (0.115 * a + 0.105 * b - 0.04 * Math.hypot(a, b)),
    b: b - warmth * 0.145 * b + tint * (0.045 * a - 0.09 * b),
  };
}

/** 0 for D65 and 1 at 3300 K, linear in mired. */
export function calculateWarmth(kelvin: number): number {
  return clampValue((1e6 / kelvin - D65_MIRED) / MIRED_PER_WARMTH, -0.3, 1.5);
}
