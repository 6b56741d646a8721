import { NEUTRAL_SHADE_NAMES, TRIM_SHADE_NAMES } from '@/constants/mood/palette-roles';
import type { ShadeName } from '@/constants/mood/shades';
import type { Lab } from '@/types/color.types';
import type { MoodQuery, Shade, ShadeScheme } from '@/types/mood.types';
import { calculateDeltaE } from '@/utils/color/calculate-delta-e';
import { clampValue } from '@/utils/math/clamp-value';
import { findBestShade } from '@/utils/mood/find-best-shade';
import { selectAccentShades } from '@/utils/mood/select-accent-shades';
import { getShade } from '@/utils/mood/shade-table';

const MIN_NEUTRAL_DELTA_E = 6;
const MIN_TRIM_DELTA_E = 3.5;
/** The cost of a unit of ΔE below a minimum, where a unit of a* or b* from the target costs 1. */
const SHORTFALL_WEIGHT = 10;
/** A neutral of the wrong depth still works in a room, but one of the wrong undertone does not. */
const LIGHTNESS_WEIGHT = 0.35;

/**
 * Completes a room around `main`. The neutral and the trim follow the warmth of the other colors,
 * and deepen a little beside a dark wall. `getBias` is added to each accent's score.
 */
export function composeScheme(
  main: Shade,
  query: MoodQuery,
  getBias: (shade: Shade) => number,
): ShadeScheme {
  const accents = selectAccentShades(main, query, getBias);
  const accentWarmth = accents.reduce((sum, { tone }) => sum + tone.warmth, 0);
  const warmth = clampValue(
    0.7 * main.tone.warmth + 0.15 * accentWarmth + 0.5 * query.tone.warmth,
    -1,
    1,
  );
  const { lightness } = main.tone;

  const selectNearestShade = (
    names: readonly ShadeName[],
    target: Lab,
    otherShades: readonly Shade[],
    minDeltaE: number,
  ): Shade =>
    findBestShade(names.map(getShade), query, ({ lab }) => {
      const shortfall = Math.max(
        0,
        ...otherShades.map((other) => minDeltaE - calculateDeltaE(lab, other.lab)),
      );
      const distance =
        LIGHTNESS_WEIGHT * Math.abs(lab.L - target.L) +
        Math.hypot(lab.a - target.a, lab.b - target.b);
      return -distance - SHORTFALL_WEIGHT * shortfall;
    });

  const trimTarget = { L: 95 + lightness, a: -0.3, b: 4 + 3 * warmth };
  const trim = selectNearestShade(
    TRIM_SHADE_NAMES,
    trimTarget,
    [main, ...accents],
    MIN_TRIM_DELTA_E,
  );
  const neutralTarget = {
    L: 84 + 4 * lightness,
    a: 0.7 + Math.tanh(main.lab.a / 10),
    b: 7 + 4 * warmth,
  };
  const neutral = selectNearestShade(
    NEUTRAL_SHADE_NAMES,
    neutralTarget,
    [main, trim, ...accents],
    MIN_NEUTRAL_DELTA_E,
  );
  return { main, neutral, trim, accents };
}
