import type { ColorMatch } from '@/types/catalog.types';

/** About one just-noticeable difference, which is less than any reading's own error. */
const TIE_DELTA_E = 1;

/** Counts the matches that a reading cannot tell from the first, that one included. */
export function countTiedMatches(matches: readonly Pick<ColorMatch, 'deltaE'>[]): number {
  return matches.filter(({ deltaE }) => deltaE - matches[0].deltaE < TIE_DELTA_E).length;
}
