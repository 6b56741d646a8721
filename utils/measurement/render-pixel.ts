import type { LinearRgb } from '@/types/color.types';
import { calculateLuminance } from '@/utils/measurement/grid-statistics';
import { interpolateVectors, mapVector, scaleVector } from '@/utils/measurement/vector-math';

/** Applies `toneCurve` to each channel at a `luminanceShare` of 0, and to the luminance at 1. */
export function applyToneCurve(
  rgb: LinearRgb,
  toneCurve: (value: number) => number,
  luminanceShare: number,
): LinearRgb {
  const luminance = calculateLuminance(rgb);
  return interpolateVectors(
    mapVector(rgb, toneCurve),
    scaleVector(rgb, toneCurve(luminance) / luminance),
    luminanceShare,
  );
}

/** Scales the distance from the gray of equal luminance. */
export function scaleSaturation(rgb: LinearRgb, factor: number): LinearRgb {
  const gray = calculateLuminance(rgb);
  return interpolateVectors([gray, gray, gray], rgb, factor);
}
