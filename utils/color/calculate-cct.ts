import type { Xyz } from '@/types/color.types';
import { calculatePlanckianUv } from '@/utils/color/calculate-planckian-uv';

const MIN_KELVIN = 1000;
const MAX_KELVIN = 15000;
const TOLERANCE_KELVIN = 0.5;

interface CorrelatedColorTemperature {
  /** Limited to 1000–15000. */
  readonly kelvin: number;
  /** The CIE 1960 distance from the Planckian locus: positive toward green, negative toward pink. */
  readonly duv: number;
}

/**
 * Finds the nearest point of the Planckian locus by ternary search. Unlike McCamy's polynomial,
 * this stays bounded for saturated colors. `xyz` must not be black.
 */
export function calculateCct([X, Y, Z]: Xyz): CorrelatedColorTemperature {
  const u = (4 * X) / (X + 15 * Y + 3 * Z);
  const v = (6 * Y) / (X + 15 * Y + 3 * Z);
  const calculateDuv = (kelvin: number): number => {
    const locus = calculatePlanckianUv(kelvin);
    return Math.hypot(u - locus.u, v - locus.v) * (v < locus.v ? -1 : 1);
  };

  let lowKelvin = MIN_KELVIN;
  let highKelvin = MAX_KELVIN;
  while (highKelvin - lowKelvin > TOLERANCE_KELVIN) {
    const step = (highKelvin - lowKelvin) / 3;
    if (Math.abs(calculateDuv(lowKelvin + step)) < Math.abs(calculateDuv(highKelvin - step))) {
      highKelvin -= step;
    } else {
      lowKelvin += step;
    }
  }
  const kelvin = Math.round((lowKelvin + highKelvin) / 2);
  return { kelvin, duv: calculateDuv(kelvin) };
}
