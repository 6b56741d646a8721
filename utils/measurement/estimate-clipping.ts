import { MAX_BLACK_BYTE, MIN_WHITE_BYTE } from '@/constants/measurement';
import type { CameraFrame } from '@/types/camera.types';
import type { LinearRgb, Vector3 } from '@/types/color.types';
import { calculateLuminance } from '@/utils/measurement/grid-statistics';
import { mapVector } from '@/utils/measurement/vector-math';

/** How far a red, green or blue channel at 0 typically lies below it, as a share of the luminance. */
const LOW_OVERSHOOTS = [0.25, 0.55, 0.23];
const LOW_OVERSHOOT_ERROR = 0.08;
/** Past 255, as a share of the channel. Inverting a vendor's curve has already expanded it. */
const HIGH_OVERSHOOTS = { srgb: 0.67, vendor: 0.33 };
const HIGH_OVERSHOOT_ERROR = 0.22;
/** A channel that clips in only some pixels lies within the noise of its limit. */
const CLIPPED_SHARE_EXPONENT = 3;

interface Clipping {
  /** What to add to the mean. */
  readonly overshoot: LinearRgb;
  /** The standard error of `overshoot`. */
  readonly error: LinearRgb;
}

/** Estimates what a color outside sRGB lost in `frame`, whose mean radiance is `mean`. */
export function estimateClipping(frame: CameraFrame, mean: LinearRgb): Clipping {
  const luminance = calculateLuminance(mean);
  const low = weighClippedChannels(frame, (byte) => byte <= MAX_BLACK_BYTE);
  const high = weighClippedChannels(frame, (byte) => byte >= MIN_WHITE_BYTE);
  return {
    overshoot: mapVector(
      mean,
      (value, channel) =>
        high[channel] * HIGH_OVERSHOOTS[frame.toneCurve] * value -
        low[channel] * LOW_OVERSHOOTS[channel] * luminance,
    ),
    error: mapVector(
      mean,
      (value, channel) =>
        high[channel] * HIGH_OVERSHOOT_ERROR * value +
        low[channel] * LOW_OVERSHOOT_ERROR * luminance,
    ),
  };
}

/** From 0 to 1 for each channel. White glints and black specks do not count. */
function weighClippedChannels({ rgb }: CameraFrame, isClipped: (byte: number) => boolean): Vector3 {
  const clippedCounts: [number, number, number] = [0, 0, 0];
  rgb.forEach((byte, index) => {
    if (!isClipped(byte)) return;
    const channel = index % 3;
    const pixel = rgb.subarray(index - channel, index - channel + 3);
    if (!pixel.every(isClipped)) clippedCounts[channel] += 1;
  });
  return mapVector(clippedCounts, (count) => (count / (rgb.length / 3)) ** CLIPPED_SHARE_EXPONENT);
}
