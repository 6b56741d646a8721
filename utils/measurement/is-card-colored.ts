import type { Xyz } from '@/types/color.types';
import type { AmbientSignal, TorchSignal } from '@/types/measurement.types';
import { calculateCct } from '@/utils/color/calculate-cct';
import { removeFixedWhiteBalance } from '@/utils/measurement/estimate-light';

interface WhiteRange {
  readonly minKelvin: number;
  readonly maxKelvin: number;
  readonly minDuv: number;
  readonly maxDuv: number;
}

// Each range is wider toward green, where phone sensors place LED and fluorescent light.
const ROOM_LIGHT_RANGE: WhiteRange = {
  minKelvin: 1700,
  maxKelvin: Infinity,
  minDuv: -0.025,
  maxDuv: 0.035,
};
const TORCH_RANGE: WhiteRange = { minKelvin: 3300, maxKelvin: 9500, minDuv: -0.025, maxDuv: 0.045 };
/** Auto white balance renders paper near D65. Warm light adds yellow, and brighteners violet. */
const AUTO_WHITE_RANGE: WhiteRange = {
  minKelvin: 3800,
  maxKelvin: 12000,
  minDuv: -0.018,
  maxDuv: 0.02,
};

/** From this gain the torch is the main light, and its color is certain enough to reject a card. */
const DOMINANT_TORCH_GAIN = 1;

/** True when no plausible light could give white paper this color. */
export function isCardColored(ambient: AmbientSignal, torch: TorchSignal | null): boolean {
  if (torch && torch.gain >= DOMINANT_TORCH_GAIN && !isTorchWhite(torch)) return true;
  if (ambient.isUnderexposed) return false;
  return (
    !isInRange(removeFixedWhiteBalance(ambient.xyz), ROOM_LIGHT_RANGE) ||
    !isInRange(ambient.autoXyz, AUTO_WHITE_RANGE)
  );
}

/** True when `torch` has the color of a white LED on white paper. */
export function isTorchWhite(torch: TorchSignal): boolean {
  return isInRange(removeFixedWhiteBalance(torch.xyz), TORCH_RANGE);
}

function isInRange(xyz: Xyz, range: WhiteRange): boolean {
  const { kelvin, duv } = calculateCct(xyz);
  return (
    kelvin >= range.minKelvin &&
    kelvin <= range.maxKelvin &&
    duv >= range.minDuv &&
    duv <= range.maxDuv
  );
}
