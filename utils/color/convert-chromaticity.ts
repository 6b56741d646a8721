import type { Xyz } from '@/types/color.types';

/** CIE 1931 xy. */
interface Chromaticity {
  readonly x: number;
  readonly y: number;
}

/** Returns the color with Y = 1. */
export function convertChromaticityToXyz({ x, y }: Chromaticity): Xyz {
  return [x / y, 1, (1 - x - y) / y];
}

/** `xyz` must not be black. */
export function convertXyzToChromaticity(xyz: Xyz): Chromaticity {
  const sum = xyz[0] + xyz[1] + xyz[2];
  return { x: xyz[0] / sum, y: xyz[1] / sum };
}
