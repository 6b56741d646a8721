import { ON_REQUEST_SHADE_NAMES } from '@/constants/mood/palette-roles';
import type { Catalog } from '@/types/catalog.types';
import type { DailyPalette } from '@/types/discover.types';
import type { MoodQuery, Shade } from '@/types/mood.types';
import { findColorById } from '@/utils/catalog/find-color-by-id';
import {
  calculateHueWeights,
  calculateVote,
  getHueBinIndex,
} from '@/utils/daily/calculate-hue-weights';
import { createRandom } from '@/utils/math/create-random';
import { composeScheme } from '@/utils/mood/compose-scheme';
import { matchSchemePaints } from '@/utils/mood/match-scheme-paints';
import { nameScheme } from '@/utils/mood/name-scheme';
import { SHADES } from '@/utils/mood/shade-table';
import { ZERO_TONE } from '@/utils/mood/tone-vector';

const DAY_MS = 86_400_000;
const GOLDEN_RATIO_CONJUGATE = (Math.sqrt(5) - 1) / 2;
/** Enough to vary the accents among a shade's pairings, too little to leave them. */
const MAX_ACCENT_BIAS = 0.2;
const EMPTY_QUERY: MoodQuery = {
  themes: [],
  tone: ZERO_TONE,
  accentColors: [],
  excludedNames: new Set(),
};

/** Colored enough to have a hue, and quiet enough for a whole wall. */
const WALL_SHADES = SHADES.filter(
  ({ name, lch }) => lch.C >= 8 && lch.C <= 46 && !ON_REQUEST_SHADE_NAMES.includes(name),
);

/** The same `date` (`YYYY-MM-DD`) and likes always give the same palette. */
export function createDailyPalette(
  catalog: Catalog,
  date: string,
  likedColorIds: readonly string[],
): DailyPalette {
  const dayNumber = Math.abs(Date.parse(date) / DAY_MS);
  const likedLabs = likedColorIds.flatMap((id) => findColorById(catalog, id)?.lab ?? []);
  const main = selectMainShade(calculateHueWeights(likedLabs), dayNumber);
  const getRandom = createRandom(dayNumber);
  const scheme = composeScheme(main, EMPTY_QUERY, () => MAX_ACCENT_BIAS * getRandom());
  return {
    date,
    name: nameScheme(scheme),
    colors: matchSchemePaints(catalog, scheme, dayNumber),
    isPersonalized: likedLabs.some((lab) => calculateVote(lab) > 0),
  };
}

/**
 * A golden-ratio sequence samples the hue, which follows `hueWeights` without the streaks of random
 * draws. The shades of a hue rotate by day, so consecutive days never share a main shade.
 */
function selectMainShade(hueWeights: readonly number[], dayNumber: number): Shade {
  let remainder = (dayNumber * GOLDEN_RATIO_CONJUGATE) % 1;
  let binIndex = 0;
  while (binIndex < hueWeights.length - 1 && remainder >= hueWeights[binIndex])
    remainder -= hueWeights[binIndex++];
  const shades = WALL_SHADES.filter(({ lch }) => getHueBinIndex(lch.h) === binIndex);
  return shades[dayNumber % shades.length];
}
