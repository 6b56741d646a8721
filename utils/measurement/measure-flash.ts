import { D65_WHITE } from '@/constants/color-spaces';
import { MIN_TORCH_GAIN } from '@/constants/measurement';
import type { FrameSet } from '@/types/camera.types';
import type { Calibrations, FlashResult } from '@/types/measurement.types';
import { adaptXyz } from '@/utils/color/adapt-xyz';
import { convertChromaticityToXyz } from '@/utils/color/convert-chromaticity';
import { convertXyzToLab } from '@/utils/color/convert-lab';
import {
  calculateReflectance,
  estimateReflectance,
} from '@/utils/measurement/calculate-reflectance';
import { hasTorchPattern } from '@/utils/measurement/has-torch-pattern';
import { readAmbientSignal } from '@/utils/measurement/read-ambient-signal';
import { readTorchSignal } from '@/utils/measurement/read-torch-signal';

/** Measures the surface by the torch's light alone. `frames` must include the torch frame. */
export function measureFlash(
  frames: FrameSet,
  { ambientCalibration, torchCalibration }: Calibrations,
): FlashResult {
  const torch = frames.torch && readTorchSignal(frames.torch, frames.daylight);
  if (!torch || torch.gain < 0.001) return { status: 'refused', reason: 'no-torch-signal' };
  if (torch.gain < 0.05) return { status: 'refused', reason: 'too-far' };
  if (torch.gain < MIN_TORCH_GAIN) return { status: 'refused', reason: 'move-closer' };
  if (readAmbientSignal(frames).isPatterned || hasTorchPattern(torch.cells))
    return { status: 'refused', reason: 'pattern' };
  const cardTorch = ambientCalibration?.torch;
  if (cardTorch && Math.abs(Math.log2(torch.gain / cardTorch.gain)) > 1)
    return { status: 'refused', reason: 'distance-changed' };
  const torchWhite = torchCalibration ? convertChromaticityToXyz(torchCalibration) : D65_WHITE;
  const { L, a, b } = convertXyzToLab(
    cardTorch
      ? calculateReflectance(torch.xyz, cardTorch.xyz)
      : estimateReflectance(adaptXyz(torch.xyz, torchWhite, D65_WHITE), 325),
  );
  return {
    status: 'measured',
    lab: { L: L - 0.05 * b, a: a + 0.1 * (a + b), b: b + 0.08 * a - 0.24 * b },
    isCalibrated: Boolean(cardTorch),
  };
}
