import type { Xyz } from '@/types/color.types';
import { calculatePlanckianUv } from '@/utils/color/calculate-planckian-uv';
import { convertChromaticityToXyz } from '@/utils/color/convert-chromaticity';

const MIN_DAYLIGHT_KELVIN = 5000;

/**
 * The white (Y = 1) of the CIE 13.3 reference illuminant for 1000–25000 K: a black body below
 * 5000 K and CIE daylight from there, so 6504 K gives D65.
 */
export function convertKelvinToXyz(kelvin: number): Xyz {
  if (kelvin < MIN_DAYLIGHT_KELVIN) {
    const { u, v } = calculatePlanckianUv(kelvin);
    const divisor = 2 * u - 8 * v + 4;
    return convertChromaticityToXyz({ x: (3 * u) / divisor, y: (2 * v) / divisor });
  }
  const x =
    kelvin <= 7000
      ? 0.244063 + 99.11 / kelvin + 2.9678e6 / kelvin ** 2 - 4.607e9 / kelvin ** 3
      : 0.23704 + 247.48 / kelvin + 1.9018e6 / kelvin ** 2 - 2.0064e9 / kelvin ** 3;
  return convertChromaticityToXyz({ x, y: -3 * x * x + 2.87 * x - 0.275 });
}
