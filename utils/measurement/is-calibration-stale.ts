import { MAX_SURFACE_TO_CARD_RATIO } from '@/constants/measurement';
import type { FrameSet } from '@/types/camera.types';
import type { AmbientCalibration } from '@/types/measurement.types';
import { readAmbientSignal } from '@/utils/measurement/read-ambient-signal';

/** True when the surface reads clearly brighter than the card, so the light has changed. */
export function isCalibrationStale(
  frames: FrameSet,
  ambientCalibration: AmbientCalibration,
): boolean {
  const surfaceLuminance = readAmbientSignal(frames).xyz[1];
  return surfaceLuminance > MAX_SURFACE_TO_CARD_RATIO * ambientCalibration.ambient.xyz[1];
}
