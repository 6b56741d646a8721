import { MAX_BLACK_BYTE, MIN_WHITE_BYTE } from '@/constants/measurement';
import type { CameraFrame } from '@/types/camera.types';
import type { RadianceGrid } from '@/types/measurement.types';
import { calculateLuminance } from '@/utils/measurement/grid-statistics';

/**
 * How far a clipped channel typically lies past its limit: `low` as a share of the luminance, `high`
 * as a share of full scale. A vendor's saturation gain clips sooner at the low end, and inverting
 * its tone curve already expands the high end.
 */
const OVERSHOOTS = { srgb: { low: 0.03, high: 0.33 }, vendor: { low: 0.1, high: 0 } };

/** Restores the chroma that a color outside sRGB lost in `frame`, whose radiance is `grid`. */
export function extrapolateClippedChannels(grid: RadianceGrid, frame: CameraFrame): RadianceGrid {
  const lowShares = calculateClippedShares(frame, (byte) => byte <= MAX_BLACK_BYTE);
  const highShares = calculateClippedShares(frame, (byte) => byte >= MIN_WHITE_BYTE);
  if (Math.max(...lowShares, ...highShares) === 0) return grid;

  // Every pixel gets the frame's mean correction. One per pixel would turn noise into a pattern.
  const { low, high } = OVERSHOOTS[frame.toneCurve];
  return grid.map((pixel) => {
    const luminance = calculateLuminance(pixel);
    const [red, green, blue] = pixel.map(
      (value, channel) =>
        value * (1 + high * highShares[channel]) - luminance * low * lowShares[channel],
    );
    return [red, green, blue];
  });
}

/** The share of pixels clipped in each channel, except white glints and black specks. */
function calculateClippedShares(
  { rgb }: CameraFrame,
  isClipped: (byte: number) => boolean,
): number[] {
  const clippedCounts = [0, 0, 0];
  rgb.forEach((byte, index) => {
    if (!isClipped(byte)) return;
    const channel = index % 3;
    const pixel = rgb.subarray(index - channel, index - channel + 3);
    if (!pixel.every(isClipped)) clippedCounts[channel] += 1;
  });
  return clippedCounts.map((clippedCount) => clippedCount / (rgb.length / 3));
}
