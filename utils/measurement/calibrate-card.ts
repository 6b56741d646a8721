import { MIN_TORCH_GAIN, SHADOW_THRESHOLD_SPREAD } from '@/constants/measurement';
import type { CameraFrame, FrameSet } from '@/types/camera.types';
import type { CalibrationResult } from '@/types/measurement.types';
import { calculateCct } from '@/utils/color/calculate-cct';
import { convertXyzToChromaticity } from '@/utils/color/convert-chromaticity';
import { removeFixedWhiteBalance } from '@/utils/measurement/estimate-light';
import { hasTorchPattern } from '@/utils/measurement/has-torch-pattern';
import { readAmbientSignal } from '@/utils/measurement/read-ambient-signal';
import { readTorchSignal } from '@/utils/measurement/read-torch-signal';

/** Reads the white card. It succeeds in warm or dim light, and without a torch frame. */
export function calibrateCard(frames: FrameSet): CalibrationResult {
  if ([frames.auto, frames.daylight].some(isClipped))
    return { status: 'rejected', reason: 'clipped' };

  const ambient = readAmbientSignal(frames);
  const torch = frames.torch ? readTorchSignal(frames.torch, frames.daylight) : null;
  const usableTorch = torch && torch.gain >= MIN_TORCH_GAIN ? torch : null;
  const isUneven =
    ambient.spread > SHADOW_THRESHOLD_SPREAD &&
    (!usableTorch || hasTorchPattern(usableTorch.cells));
  if (ambient.isPatterned || isUneven) return { status: 'rejected', reason: 'uneven' };
  const { kelvin, duv } = calculateCct(removeFixedWhiteBalance((usableTorch ?? ambient).xyz));
  if (Math.abs(duv) > 0.025 || (usableTorch && (kelvin < 3300 || kelvin > 10000))) {
    return { status: 'rejected', reason: 'colored' };
  }

  return {
    status: 'calibrated',
    ambientCalibration: {
      ambientXyz: ambient.xyz,
      peakRatio: ambient.peakRatio,
      spread: ambient.spread,
      torch: torch && { xyz: torch.xyz, gain: torch.gain },
    },
    torchCalibration: usableTorch && convertXyzToChromaticity(usableTorch.xyz),
  };
}

function isClipped({ rgb }: CameraFrame): boolean {
  return rgb.filter((byte) => byte === 255).length > rgb.length / 6;
}
