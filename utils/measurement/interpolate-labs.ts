import type { Lab } from '@/types/color.types';

/** Returns `start` at weights of 0 and `end` at 1. `chromaWeight` applies to a* and b*. */
export function interpolateLabs(
  start: Lab,
  end: Lab,
  lightnessWeight: number,
  chromaWeight: number,
): Lab {
  return {
    L: start.L + lightnessWeight * (end.L - start.L),
    a: start.a + chromaWeight * (end.a - start.a),
    b: start.b + chromaWeight * (end.b - start.b),
  };
}
