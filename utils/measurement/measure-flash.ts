import {
  ASSUMED_TORCH_LUX,
  MIN_TORCH_GAIN,
  SHADOW_THRESHOLD_SPREAD,
} from '@/constants/measurement';
import type { FrameSet } from '@/types/camera.types';
import type {
  Calibrations,
  FlashRefusalReason,
  FlashResult,
  FlashSignals,
} from '@/types/measurement.types';
import {
  calculateFlashLab,
  estimateFlashLab,
  hasColorChanged,
} from '@/utils/measurement/calculate-flash-lab';
import { hasDistanceChanged } from '@/utils/measurement/has-distance-changed';
import { readAmbientSignal } from '@/utils/measurement/read-ambient-signal';
import { readTorchSignal } from '@/utils/measurement/read-torch-signal';

/** A smaller gain is within the rounding of 8-bit pixels. */
const MIN_DETECTABLE_GAIN = 0.001;
const TOO_FAR_GAIN = 0.05;
/** In cd/m²: half of what black paint (LRV 3) returns at 20 cm. Less means a distant surface. */
const MIN_NO_CARD_TORCH_LUMINANCE = (0.015 * ASSUMED_TORCH_LUX) / Math.PI;

/**
 * Measures the surface under the torch. `frames` must include the torch frame. A calibration made
 * without a torch frame counts as no card.
 */
export function measureFlash(
  frames: FrameSet,
  { ambientCalibration, torchCalibration }: Calibrations,
): FlashResult {
  const ambient = readAmbientSignal(frames);
  const torch = readTorchSignal(frames);
  if (!torch) return { status: 'refused', reason: 'no-torch-signal' };

  const surface = { ambient, torch };
  const card = ambientCalibration?.torch
    ? { ambient: ambientCalibration.ambient, torch: ambientCalibration.torch }
    : null;
  const reason = findRefusalReason(surface, card);
  if (reason) return { status: 'refused', reason };

  const lab = card ? calculateFlashLab(surface, card) : estimateFlashLab(surface, torchCalibration);
  return { status: 'measured', lab, isCalibrated: card !== null };
}

function findRefusalReason(
  surface: FlashSignals,
  card: FlashSignals | null,
): FlashRefusalReason | null {
  const { ambient, torch } = surface;
  if (ambient.isPatterned) return 'pattern';
  if (ambient.hasMotion) return 'hold-still';
  if (torch.gain < MIN_DETECTABLE_GAIN) return 'no-torch-signal';
  if (torch.gain < TOO_FAR_GAIN) return 'too-far';
  if (torch.gain < MIN_TORCH_GAIN) return 'move-closer';
  if (torch.isUneven) {
    // If the ambient frames showed a plain surface, the phone moved before the torch frame.
    const isAmbientPlain = !ambient.isUnderexposed && ambient.spread <= SHADOW_THRESHOLD_SPREAD;
    return isAmbientPlain ? 'hold-still' : 'pattern';
  }
  if (!card) return torch.xyz[1] < MIN_NO_CARD_TORCH_LUMINANCE ? 'move-closer' : null;
  if (hasDistanceChanged(surface, card)) return 'distance-changed';
  if (card.torch.gain < MIN_TORCH_GAIN) return 'move-closer';
  return hasColorChanged(surface, card) ? 'hold-still' : null;
}
