import type { LinearRgb } from '@/types/color.types';
import { calculateLuminance } from '@/utils/measurement/grid-statistics';
import { interpolateVectors, scaleVector } from '@/utils/measurement/vector-math';

/** A typical phone tone curve, in linear light. */
const TONE_CURVE = [
  { display: 0.004, scene: 0.02 },
  { display: 0.03, scene: 0.06 },
  { display: 0.18, scene: 0.18 },
  { display: 0.35, scene: 0.35 },
  { display: 0.6, scene: 0.7 },
  { display: 0.75, scene: 1.2 },
];
const SATURATION_GAIN = 1.12;

/** Straight lines in log-log space. The first and the last extend past the curve's ends. */
const SEGMENTS = TONE_CURVE.slice(1).map((end, index) => {
  const start = TONE_CURVE[index];
  const exponent = Math.log(end.scene / start.scene) / Math.log(end.display / start.display);
  return { ...end, exponent };
});

/**
 * Estimates the scene-linear value of a display-linear pixel. Vendors apply their curve per channel
 * or on luminance and do not say which, so this averages both inverses.
 */
export function invertVendorRendering(rgb: LinearRgb): LinearRgb {
  const luminance = calculateLuminance(rgb);
  const sceneRgb = interpolateVectors(
    [invertToneCurve(rgb[0]), invertToneCurve(rgb[1]), invertToneCurve(rgb[2])],
    scaleVector(rgb, invertToneCurve(luminance) / luminance),
    0.5,
  );
  const gray = calculateLuminance(sceneRgb);
  return interpolateVectors([gray, gray, gray], sceneRgb, 1 / SATURATION_GAIN);
}

function invertToneCurve(displayValue: number): number {
  let index = 0;
  while (index < SEGMENTS.length - 1 && displayValue > SEGMENTS[index].display) index += 1;
  const { display, scene, exponent } = SEGMENTS[index];
  return scene * (displayValue / display) ** exponent;
}
