import { MIN_AMBIENT_LUX, SHADOW_THRESHOLD_SPREAD } from '@/constants/measurement';
import type { FrameSet } from '@/types/camera.types';
import type { AmbientCalibration, LightCheck } from '@/types/measurement.types';
import { classifyLight } from '@/utils/measurement/classify-light';
import { estimateLight } from '@/utils/measurement/estimate-light';
import { readAmbientSignal } from '@/utils/measurement/read-ambient-signal';

/**
 * Classifies the light on the surface in `frames`. Call `isCalibrationStale` first. A pattern is
 * not reported as a shadow: `measureTorchOff` and `measureFlash` refuse it.
 */
export function checkLight(
  frames: FrameSet,
  ambientCalibration: AmbientCalibration | null,
): LightCheck {
  const metrics = estimateLight(readAmbientSignal(frames), ambientCalibration?.ambient ?? null);
  const lightState = classifyLight(metrics);
  const allowsAmbientEstimate =
    lightState !== 'good' &&
    metrics.spread <= SHADOW_THRESHOLD_SPREAD &&
    metrics.illuminanceLux >= MIN_AMBIENT_LUX;
  return { ...metrics, lightState, allowsAmbientEstimate };
}
