import { D65_WHITE } from '@/constants/color-spaces';
import { CARD_REFLECTANCE, FIXED_WHITE_BALANCE_KELVIN } from '@/constants/measurement';
import type { Xyz } from '@/types/color.types';
import type { AmbientSignal, LightMetrics } from '@/types/measurement.types';
import { adaptXyz } from '@/utils/color/adapt-xyz';
import { calculateCct } from '@/utils/color/calculate-cct';
import { convertKelvinToXyz } from '@/utils/color/convert-kelvin-to-xyz';
import { estimateKelvinWithoutCard } from '@/utils/measurement/estimate-kelvin-without-card';
import { calculatePeakChannel } from '@/utils/measurement/grid-statistics';

const FIXED_WHITE = convertKelvinToXyz(FIXED_WHITE_BALANCE_KELVIN);
/** Of an unknown surface in its peak channel, which varies less between paints than luminance. */
const ASSUMED_PEAK_REFLECTANCE = 0.25;

export function estimateLight(surface: AmbientSignal, card: AmbientSignal | null): LightMetrics {
  if (card) return estimateLightFromCard(card, surface.spread);
  return {
    cctKelvin: estimateKelvinWithoutCard(surface),
    illuminanceLux: estimateLuxWithoutCard(surface.autoXyz),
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

/** `autoXyz` is the surface's white-balanced radiance. */
export function estimateLuxWithoutCard(autoXyz: Xyz): number {
  return calculateIlluminanceLux(calculatePeakChannel(autoXyz), ASSUMED_PEAK_REFLECTANCE);
}

/** The illuminance on a matte surface whose `luminance` is in cd/m². */
function calculateIlluminanceLux(luminance: number, reflectance: number): number {
  return (Math.PI * luminance) / reflectance;
}
