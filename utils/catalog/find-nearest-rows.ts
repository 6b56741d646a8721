import type { Lab } from '@/types/color.types';
import { calculateCellBound, type CellBound } from '@/utils/catalog/calculate-cell-bound';
import type { LabIndex } from '@/utils/catalog/get-lab-index';
import { calculateDeltaE } from '@/utils/color/calculate-delta-e';

interface RowMatch {
  readonly rowIndex: number;
  readonly deltaE: number;
}

interface SearchState {
  readonly index: LabIndex;
  readonly query: Lab;
  readonly queryChroma: number;
  readonly limit: number;
  /** The best matches so far, in result order. */
  readonly matches: RowMatch[];
  /** A row whose ΔE² exceeds this cannot enter `matches`. */
  threshold: number;
}

/** Keeps rounding error in a bound from pruning a row that ties with the last match. */
const ROUNDING_TOLERANCE = 1e-9;

/**
 * The exact `limit` nearest rows by CIEDE2000, ordered by ΔE and then by row index. Branch and
 * bound: cells are visited by ascending lower bound until that bound exceeds the last match.
 */
export function findNearestRows(index: LabIndex, query: Lab, limit: number): RowMatch[] {
  if (!Number.isFinite(query.L + query.a + query.b)) {
    throw new RangeError(`query must be finite, but is Lab(${query.L}, ${query.a}, ${query.b})`);
  }
  if (limit < 1) return [];

  const queryChroma = Math.hypot(query.a, query.b);
  const queryHueRadians = Math.atan2(query.b, query.a);
  const bounds = index.cells
    .map((cell) => calculateCellBound(cell, queryChroma, queryHueRadians))
    .sort((first, second) => first.minDeltaESquared - second.minDeltaESquared);

  const state: SearchState = { index, query, queryChroma, limit, matches: [], threshold: Infinity };
  for (const bound of bounds) {
    if (bound.minDeltaESquared > state.threshold) break;
    const position = findLightnessPosition(index.labs.L, bound.cell.rowIndexes, query.L);
    scanCell(state, bound, position, 1);
    scanCell(state, bound, position - 1, -1);
  }
  return state.matches;
}

/** Binary search for the first position in `rowIndexes` whose L* is at least `lightness`. */
function findLightnessPosition(
  lightnesses: ArrayLike<number>,
  rowIndexes: readonly number[],
  lightness: number,
): number {
  let low = 0;
  let high = rowIndexes.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (lightnesses[rowIndexes[middle]] < lightness) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Iterates away from the query's L* until the lightness difference rules out the remaining rows. */
function scanCell(state: SearchState, bound: CellBound, startPosition: number, step: 1 | -1): void {
  const { query, queryChroma } = state;
  const { labs, chromas } = state.index;
  const { rowIndexes } = bound.cell;

  for (
    let position = startPosition;
    position >= 0 && position < rowIndexes.length;
    position += step
  ) {
    const rowIndex = rowIndexes[position];
    const L = labs.L[rowIndex];
    // S_L is at most 1 + 0.015 · |mean L* − 50|.
    const lightnessTerm = (L - query.L) / (1 + 0.015 * Math.abs((L + query.L) / 2 - 50));
    const remainder = state.threshold - lightnessTerm * lightnessTerm;
    if (bound.minDeltaESquared > remainder) return;

    const a = labs.a[rowIndex];
    const b = labs.b[rowIndex];
    const chroma = chromas[rowIndex];
    const deltaC = chroma - queryChroma;
    const deltaHSquared = 2 * (chroma * queryChroma - a * query.a - b * query.b);
    if (bound.chromaFactor * deltaC * deltaC + bound.hueFactor * deltaHSquared > remainder)
      continue;

    const deltaE = calculateDeltaE(query, { L, a, b });
    if (deltaE * deltaE <= state.threshold) insertMatch(state, { rowIndex, deltaE });
  }
}

function insertMatch(state: SearchState, match: RowMatch): void {
  const { matches, limit } = state;
  let position = matches.length;
  for (; position > 0 && compareMatches(match, matches[position - 1]) < 0; position--) {
    matches[position] = matches[position - 1];
  }
  matches[position] = match;
  if (matches.length > limit) matches.pop();
  if (matches.length === limit)
    state.threshold = matches[limit - 1].deltaE ** 2 + ROUNDING_TOLERANCE;
}

function compareMatches(first: RowMatch, second: RowMatch): number {
  return first.deltaE - second.deltaE || first.rowIndex - second.rowIndex;
}
