import { D65_WHITE } from '@/constants/color-spaces';
import { CARD_REFLECTANCE } from '@/constants/measurement';
import type { Xyz } from '@/types/color.types';
import { calculateWarmth } from '@/utils/measurement/correct-light-spectrum';
import { addVectors, scaleVector } from '@/utils/measurement/vector-math';

/** The card under the torch, which emits no ultraviolet. */
export const NEUTRAL_CARD_XYZ = scaleVector(D65_WHITE, CARD_REFLECTANCE);
/** Emission near 440 nm that gives b* −3 in window light. */
const FLUORESCENCE_XYZ: Xyz = [0.007, 0, 0.044];

/**
 * The card's color in room light. Optical brighteners turn ultraviolet into blue, and a 3300 K lamp
 * is assumed to excite them half as much as daylight does.
 */
export function estimateCardXyz(kelvin: number): Xyz {
  const excitation = 1 - calculateWarmth(kelvin) / 2;
  return addVectors(NEUTRAL_CARD_XYZ, scaleVector(FLUORESCENCE_XYZ, excitation));
}
