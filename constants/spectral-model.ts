import type { Matrix3, Sensitivities, Spectrum } from '@/types/color.types';

/** Averages over measured spectra. docs/measurement.md gives the sources and the derivation. */

/** In nanometers. Each spectrum in this file has one value per band. */
export const BAND_WAVELENGTHS = Array.from({ length: 16 }, (_, band) => 400 + 20 * band);

/** The CIE 1931 observer times the D65 spectrum. Each channel sums to about 1. */
export const D65_OBSERVER: Sensitivities = [
  [
    0.0032, 0.0275, 0.0674, 0.0642, 0.0244, 0.0033, 0.0165, 0.0617, 0.1184, 0.1688, 0.1848, 0.1456,
    0.0758, 0.0286, 0.0082, 0.0015,
  ],
  [
    0.0001, 0.0009, 0.0049, 0.0139, 0.0312, 0.0705, 0.1396, 0.1864, 0.1861, 0.1537, 0.1071, 0.0635,
    0.0287, 0.0101, 0.0028, 0.0005,
  ],
  [
    0.0134, 0.1163, 0.2989, 0.3225, 0.1697, 0.0566, 0.017, 0.0043, 0.0009, 0.0003, 0.0001, 0, 0, 0,
    0, 0,
  ],
];

/** The red, green and blue channels of a typical phone. */
export const SENSOR_SENSITIVITIES: Sensitivities = [
  [
    0.014, 0.029, 0.028, 0.025, 0.034, 0.051, 0.089, 0.09, 0.087, 0.518, 1, 0.816, 0.543, 0.304,
    0.113, 0.018,
  ],
  [
    0.008, 0.015, 0.024, 0.048, 0.232, 0.534, 0.648, 0.648, 0.576, 0.438, 0.249, 0.1, 0.045, 0.026,
    0.016, 0.006,
  ],
  [
    0.058, 0.307, 0.581, 0.724, 0.731, 0.553, 0.298, 0.158, 0.087, 0.059, 0.046, 0.033, 0.03, 0.028,
    0.018, 0.007,
  ],
];

/** The inverse of that phone's color matrix. Each row sums to 1, which preserves gray. */
export const LINEAR_RGB_TO_SENSOR: Matrix3 = [
  [0.61, 0.28, 0.11],
  [0.09, 0.77, 0.14],
  [0.01, 0.35, 0.64],
];

/** The logarithm of a light's spectrum, as a linear function of its `LightColor`. */
export const LOG_LIGHT_SPECTRUM = {
  base: [
    -0.8, -0.54, -0.19, -0.1, -0.08, -0.16, -0.23, 0, -0.12, -0.16, -0.12, -0.11, -0.29, -0.4,
    -0.51, -0.62,
  ],
  perWarmth: [
    -2.17, -1.56, -0.98, -0.84, -0.88, -0.67, -0.4, -0.22, -0.03, 0.17, 0.35, 0.5, 0.64, 0.67, 0.61,
    0.56,
  ],
  perTint: [
    -10.7, -3, 2.4, -0.6, -5.9, -3.9, -0.6, 0.8, 1.2, 1, -0.1, -1.8, -3.9, -6.2, -8.4, -9.8,
  ],
};

/**
 * The logit of a colorful surface's reflectance, less its mean over the bands. Most colorants absorb
 * violet and reflect deep red.
 */
export const COLORANT_LOGITS: Spectrum = [
  -0.8, -0.63, -0.53, -0.46, -0.33, -0.17, -0.08, -0.12, -0.13, 0.02, 0.26, 0.39, 0.48, 0.58, 0.7,
  0.83,
];
