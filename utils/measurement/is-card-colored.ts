import type { AmbientSignal, SensorChromaticity, TorchSignal } from '@/types/measurement.types';
import { calculateSensorChromaticity } from '@/utils/measurement/sensor-color';

/** The ellipse that touches each bound. */
type WhiteRange = Record<keyof SensorChromaticity, readonly [min: number, max: number]>;

// Each range is wider toward green, where phone sensors place LED and fluorescent light.
/** From about 3200 K to 10,000 K. */
const TORCH_RANGE: WhiteRange = { warmth: [-0.5, 0.75], tint: [-0.08, 0.32] };
/** Auto white balance renders paper near gray. Brighteners add violet. */
const AUTO_RANGE: WhiteRange = { warmth: [-0.38, 0.16], tint: [-0.13, 0.22] };
/** Auto white balance may leave up to this share of a warm light's color in the picture. */
const MAX_RETAINED_WARMTH = 0.45;

/** From this gain the torch is the main light, and its color is certain enough to reject a card. */
const DOMINANT_TORCH_GAIN = 1;

/** True when no plausible light could give white paper this color. */
export function isCardColored(ambient: AmbientSignal, torch: TorchSignal | null): boolean {
  if (torch && torch.gain >= DOMINANT_TORCH_GAIN && !isTorchWhite(torch)) return true;
  if (ambient.isUnderexposed) return false;

  const lightWarmth = Math.max(0, calculateSensorChromaticity(ambient.daylight.rgb).warmth);
  const [minWarmth, maxWarmth] = AUTO_RANGE.warmth;
  return !isInRange(calculateSensorChromaticity(ambient.auto.rgb), {
    ...AUTO_RANGE,
    warmth: [minWarmth, maxWarmth + MAX_RETAINED_WARMTH * lightWarmth],
  });
}

/** True when `torch` has the color of a white LED on white paper. */
export function isTorchWhite(torch: TorchSignal): boolean {
  return isInRange(calculateSensorChromaticity(torch.response.rgb), TORCH_RANGE);
}

function isInRange(chromaticity: SensorChromaticity, range: WhiteRange): boolean {
  const offsets = (['warmth', 'tint'] as const).map((axis) => {
    const [min, max] = range[axis];
    return (2 * chromaticity[axis] - min - max) / (max - min);
  });
  return Math.hypot(...offsets) <= 1;
}
