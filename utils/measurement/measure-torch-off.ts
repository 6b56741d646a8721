import type { FrameSet } from '@/types/camera.types';
import type { AmbientCalibration, TorchOffResult } from '@/types/measurement.types';
import { calculateAmbientLab } from '@/utils/measurement/calculate-ambient-lab';
import { readAmbientSignal } from '@/utils/measurement/read-ambient-signal';

/**
 * The standard reading or the ambient estimate, which share one computation. It measures in any
 * light: `checkLight` decides whether the result may be shown, and under which label.
 */
export function measureTorchOff(
  frames: FrameSet,
  ambientCalibration: AmbientCalibration | null,
): TorchOffResult {
  const surface = readAmbientSignal(frames);
  if (surface.isPatterned) return { status: 'refused', reason: 'pattern' };
  return {
    status: 'measured',
    lab: calculateAmbientLab(surface, ambientCalibration?.ambient ?? null),
    isCalibrated: ambientCalibration !== null,
  };
}
