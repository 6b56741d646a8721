import { MAX_SURFACE_TO_CARD_RATIO } from '@/constants/measurement';
import type { FrameSet } from '@/types/camera.types';
import type { AmbientCalibration } from '@/types/measurement.types';
import { readAmbientSignal } from '@/utils/measurement/read-ambient-signal';

/** True when the surface reads clearly brighter than the card, so the light has changed. */
export function isCalibrationStale(
  frames: FrameSet,
  ambientCalibration: AmbientCalibration,
): boolean {
  const { xyz, isUnderexposed } = readAmbientSignal(frames);
  // The luminance of an underexposed frame is sensor noise.
  return !isUnderexposed && xyz[1] > MAX_SURFACE_TO_CARD_RATIO * ambientCalibration.ambient.xyz[1];
}
