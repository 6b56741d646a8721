import { D65_WHITE } from '@/constants/color-spaces';
import {
  ASSUMED_SURFACE_REFLECTANCE,
  CARD_REFLECTANCE,
  FIXED_WHITE_BALANCE_KELVIN,
} from '@/constants/measurement';
import type { Xyz } from '@/types/color.types';
import type { AmbientSignal, LightMetrics } from '@/types/measurement.types';
import { adaptXyz } from '@/utils/color/adapt-xyz';
import { calculateCct } from '@/utils/color/calculate-cct';
import { convertKelvinToXyz } from '@/utils/color/convert-kelvin-to-xyz';

const FIXED_WHITE = convertKelvinToXyz(FIXED_WHITE_BALANCE_KELVIN);

export function estimateLight(surface: AmbientSignal, card: AmbientSignal | null): LightMetrics {
  if (card) return estimateLightFromCard(card, surface.spread);
  return {
    // The surface color cancels in daylight ÷ auto, which leaves the camera's estimate of the light.
    cctKelvin: calculateCct(adaptXyz(FIXED_WHITE, surface.autoXyz, surface.xyz)).kelvin,
    illuminanceLux: calculateIlluminanceLux(surface.xyz[1], ASSUMED_SURFACE_REFLECTANCE),
    spread: surface.spread,
  };
}

export function estimateLightFromCard(card: AmbientSignal, surfaceSpread: number): LightMetrics {
  return {
    cctKelvin: calculateCct(removeFixedWhiteBalance(card.xyz)).kelvin,
    illuminanceLux: calculateIlluminanceLux(card.xyz[1], CARD_REFLECTANCE),
    // A shadow on the reference distorts the reading as much as one on the surface.
    spread: Math.max(surfaceSpread, card.spread),
  };
}

/** Recovers the color in front of the lens from a frame that renders 5500 K as D65. */
export function removeFixedWhiteBalance(xyz: Xyz): Xyz {
  return adaptXyz(xyz, D65_WHITE, FIXED_WHITE);
}

/** The illuminance on a matte surface whose `luminance` is in cd/m². */
export function calculateIlluminanceLux(luminance: number, reflectance: number): number {
  return (Math.PI * luminance) / reflectance;
}
