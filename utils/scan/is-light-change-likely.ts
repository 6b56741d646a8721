import { CARD_REFLECTANCE } from '@/constants/measurement';
import type { FrameSet } from '@/types/camera.types';
import type { AmbientCalibration, AmbientSignal } from '@/types/measurement.types';
import { estimateKelvinWithoutCard } from '@/utils/measurement/estimate-kelvin-without-card';
import { readAmbientSignal } from '@/utils/measurement/read-ambient-signal';

/** Daylight and a 2700 K bulb are about 200 mired apart. A colored wall shifts the estimate less. */
const MAX_SHIFT_MIRED = 120;
/** Black wall paints have an LRV of about 3. */
const MIN_PAINT_REFLECTANCE = 0.03;

/**
 * True when the surface is darker than paint can be, or auto white balance sees another light than
 * it saw on the card. A black or vivid surface can do the same, so the user decides.
 */
export function isLightChangeLikely(
  frames: FrameSet,
  { ambient: card }: AmbientCalibration,
): boolean {
  const surface = readAmbientSignal(frames);
  const reflectance = (CARD_REFLECTANCE * surface.xyz[1]) / card.xyz[1];
  const shiftMired = Math.abs(estimateMired(surface) - estimateMired(card));
  return reflectance < MIN_PAINT_REFLECTANCE || shiftMired > MAX_SHIFT_MIRED;
}

function estimateMired(signal: AmbientSignal): number {
  return 1e6 / estimateKelvinWithoutCard(signal);
}
