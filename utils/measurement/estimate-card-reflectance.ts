import { CARD_REFLECTANCE } from '@/constants/measurement';
import type { LinearRgb } from '@/types/color.types';
import type { SensorRgb } from '@/types/measurement.types';
import { clampValue } from '@/utils/math/clamp-value';
import { calculateSensorChromaticity } from '@/utils/measurement/sensor-color';
import { addVectors, scaleVector } from '@/utils/measurement/vector-math';

/** The card under the torch, which emits no ultraviolet. */
export const NEUTRAL_CARD: LinearRgb = [CARD_REFLECTANCE, CARD_REFLECTANCE, CARD_REFLECTANCE];
/** Emission near 440 nm that gives about b* −3 in window light. */
const FLUORESCENCE: LinearRgb = [0, -0.005, 0.05];
/** The warmth of a 2700 K bulb and the tint of a white LED. */
const BULB_WARMTH = 1;
const LED_TINT = 0.125;

/**
 * The card's color in the room light `lightRgb`. Optical brighteners turn ultraviolet into blue. A
 * bulb excites them half as much as daylight does, and an LED not at all.
 */
export function estimateCardReflectance(lightRgb: SensorRgb): LinearRgb {
  const { warmth, tint } = calculateSensorChromaticity(lightRgb);
  const excitation = clampValue(1 - warmth / (2 * BULB_WARMTH) - tint / LED_TINT, 0, 1);
  return addVectors(NEUTRAL_CARD, scaleVector(FLUORESCENCE, excitation));
}
