import type { Lab } from '@/types/color.types';
import { calculateDeltaE } from '@/utils/color/calculate-delta-e';

/** About one just-noticeable difference. */
const MAX_MARGIN_DELTA_E = 1;
/** A calibrated reading's typical error. Paints further apart differ, even if they fit equally. */
const MAX_MUTUAL_DELTA_E = 3;

interface RankedMatch {
  readonly color: { readonly lab: Lab };
  readonly deltaE: number;
}

/** Counts the leading `matches` that a reading cannot tell from the first, that one included. */
export function countTiedMatches(matches: readonly RankedMatch[]): number {
  const [best] = matches;
  const firstDistinctIndex = matches.findIndex(
    ({ color, deltaE }) =>
      deltaE - best.deltaE >= MAX_MARGIN_DELTA_E ||
      calculateDeltaE(best.color.lab, color.lab) >= MAX_MUTUAL_DELTA_E,
  );
  return firstDistinctIndex === -1 ? matches.length : firstDistinctIndex;
}
