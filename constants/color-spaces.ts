import type { Matrix3, Xyz } from '@/types/color.types';

/** D65 at the chromaticity that IEC 61966-2-1 specifies: x = 0.3127, y = 0.3290. */
export const D65_WHITE: Xyz = [0.3127 / 0.329, 1, (1 - 0.3127 - 0.329) / 0.329];

/** Derived from the sRGB primaries and `D65_WHITE`, as in CSS Color 4. */
export const LINEAR_RGB_TO_XYZ: Matrix3 = [
  [506752 / 1228815, 87881 / 245763, 12673 / 70218],
  [87098 / 409605, 175762 / 245763, 12673 / 175545],
  [7918 / 409605, 87881 / 737289, 1001167 / 1053270],
];

export const XYZ_TO_LINEAR_RGB: Matrix3 = [
  [12831 / 3959, -329 / 214, -1974 / 3959],
  [-851781 / 878810, 1648619 / 878810, 36519 / 878810],
  [705 / 12673, -2585 / 12673, 705 / 667],
];

/** The CIELAB constants ε and κ (CIE 15). */
export const LAB_EPSILON = 216 / 24389;
export const LAB_KAPPA = 24389 / 27;
