import type { LinearRgb } from '@/types/color.types';
import { createLogLogCurve } from '@/utils/math/create-log-log-curve';
import { applyToneCurve, scaleSaturation } from '@/utils/measurement/render-pixel';

/** A typical phone tone curve, from display-linear to scene-linear. */
const invertToneCurve = createLogLogCurve(
  [0.004, 0.03, 0.18, 0.35, 0.6, 0.75],
  [0.02, 0.06, 0.18, 0.35, 0.7, 1.2],
);
/**
 * Vendors apply their curve per channel or on luminance, and do not say which. Wrongly inverting it
 * per channel costs more, because that shifts a vivid color's hue.
 */
const LUMINANCE_SHARE = 0.75;
const SATURATION_GAIN = 1.12;

/** Estimates the scene-linear value of a display-linear pixel. */
export function invertVendorRendering(rgb: LinearRgb): LinearRgb {
  const sceneRgb = applyToneCurve(rgb, invertToneCurve, LUMINANCE_SHARE);
  return scaleSaturation(sceneRgb, 1 / SATURATION_GAIN);
}
