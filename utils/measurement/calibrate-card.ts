import { MIN_TORCH_GAIN, SHADOW_THRESHOLD_SPREAD } from '@/constants/measurement';
import type { FrameSet } from '@/types/camera.types';
import type { CalibrationResult } from '@/types/measurement.types';
import { convertXyzToChromaticity } from '@/utils/color/convert-chromaticity';
import { isFrameClipped } from '@/utils/measurement/check-frame-levels';
import { isCardColored, isTorchWhite } from '@/utils/measurement/is-card-colored';
import { readAmbientSignal } from '@/utils/measurement/read-ambient-signal';
import { readTorchSignal } from '@/utils/measurement/read-torch-signal';

/** Reads the white card. It succeeds in warm or dim light, and without a torch frame. */
export function calibrateCard(frames: FrameSet): CalibrationResult {
  if (
    [frames.auto, frames.daylight, frames.torch].some((frame) => frame && isFrameClipped(frame))
  ) {
    return { status: 'rejected', reason: 'clipped' };
  }

  const ambient = readAmbientSignal(frames);
  const torch = readTorchSignal(frames);
  const isTorchUsable = torch !== null && torch.gain >= MIN_TORCH_GAIN;
  // Only the torch can show that a spread is a shadow and not the card's edge.
  const hasEdge = isTorchUsable ? torch.isUneven : ambient.spread > SHADOW_THRESHOLD_SPREAD;
  if (ambient.isPatterned || hasEdge) return { status: 'rejected', reason: 'uneven' };
  if (isCardColored(ambient, torch)) return { status: 'rejected', reason: 'colored' };

  return {
    status: 'calibrated',
    ambientCalibration: { ambient, torch },
    torchCalibration:
      isTorchUsable && isTorchWhite(torch) ? convertXyzToChromaticity(torch.xyz) : null,
  };
}
