import type { FrameSet } from '@/types/camera.types';
import type { AmbientCalibration } from '@/types/measurement.types';
import { readAmbientSignal } from '@/utils/measurement/read-ambient-signal';

/** The whitest paint reflects 1.1 times as much as the card; the rest allows for exposure error. */
const MAX_SURFACE_TO_CARD_RATIO = 1.3;

/** True when the surface reads clearly brighter than the card, so the light has changed. */
export function isCalibrationStale(
  frames: FrameSet,
  ambientCalibration: AmbientCalibration,
): boolean {
  const surfaceLuminance = readAmbientSignal(frames).xyz[1];
  return surfaceLuminance > MAX_SURFACE_TO_CARD_RATIO * ambientCalibration.ambientXyz[1];
}
