import type { Lab } from '@/types/color.types';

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
