import { millisecondsInDay } from 'date-fns/constants';
import type { Catalog } from '@/types/catalog.types';
import type { DailyPalette } from '@/types/discover.types';
import type { MoodQuery } from '@/types/mood.types';
import { findColorById } from '@/utils/catalog/find-color-by-id';
import { calculateHueWeights, calculateVote } from '@/utils/daily/calculate-hue-weights';
import { selectDailyShade } from '@/utils/daily/select-daily-shade';
import { createRandom } from '@/utils/math/create-random';
import { composeScheme } from '@/utils/mood/compose-scheme';
import { matchSchemePaints } from '@/utils/mood/match-scheme-paints';
import { nameScheme } from '@/utils/mood/name-scheme';
import { ZERO_TONE } from '@/utils/mood/tone-vector';

/** Enough to vary the accents among a shade's pairings, too little to leave them. */
const MAX_ACCENT_BIAS = 0.2;
const EMPTY_QUERY: MoodQuery = {
  themes: [],
  tone: ZERO_TONE,
  accentColors: [],
  excludedNames: new Set(),
};

/** The same `date` (`YYYY-MM-DD`) and likes always give the same palette. */
export function createDailyPalette(
  catalog: Catalog,
  date: string,
  likedColorIds: readonly string[],
): DailyPalette {
  const dayNumber = Math.abs(Date.parse(date) / millisecondsInDay);
  const likedLabs = likedColorIds.flatMap((id) => findColorById(catalog, id)?.lab ?? []);
  const main = selectDailyShade(calculateHueWeights(likedLabs), dayNumber);
  const getRandom = createRandom(dayNumber);
  const scheme = composeScheme(main, EMPTY_QUERY, () => MAX_ACCENT_BIAS * getRandom());
  return {
    date,
    name: nameScheme(scheme),
    colors: matchSchemePaints(catalog, scheme, dayNumber),
    isPersonalized: likedLabs.some((lab) => calculateVote(lab) > 0),
  };
}
