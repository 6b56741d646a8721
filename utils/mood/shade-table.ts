import { SHADE_HEXES, type ShadeName } from '@/constants/mood/shades';
import type { Lab } from '@/types/color.types';
import type { Shade } from '@/types/mood.types';
import { convertHexToLab } from '@/utils/color/convert-hex';
import { convertLabToLch } from '@/utils/color/convert-lch';

/** Each tone axis is 0 for an average wall color, and saturates toward ±1. */
export function createShade(name: ShadeName, lab: Lab): Shade {
  const lch = convertLabToLch(lab);
  // The component of (a*, b*) along orange, at a hue of 60°.
  const orangeChroma = 0.5 * lab.a + 0.866 * lab.b;
  const tone = {
    lightness: Math.tanh((lch.L - 58) / 28),
    chroma: Math.tanh((lch.C - 22) / 20),
    warmth: Math.tanh(orangeChroma / 14),
  };
  return { name, lab, lch, tone };
}

export const SHADES: readonly Shade[] = Object.entries(SHADE_HEXES).map(([name, hex]) =>
  createShade(name as ShadeName, convertHexToLab(hex)),
);

const SHADE_BY_NAME = Object.fromEntries(SHADES.map((shade) => [shade.name, shade]));

export function getShade(name: ShadeName): Shade {
  return SHADE_BY_NAME[name];
}
