import type { PaintColumns } from '@/types/catalog.types';
import { createCodeMatcher } from '@/utils/catalog/search/create-code-matcher';
import type { Interpretation } from '@/utils/catalog/search/list-interpretations';
import { EMPTY_MATCHER, MATCH_RANK, type RowMatcher } from '@/utils/catalog/search/match-rank';
import type { SearchPass } from '@/utils/catalog/search/search-passes';

/** The indexes of the best `limit` rows that match any of `interpretations` in `pass`. */
export function findMatchingRows(
  paints: PaintColumns,
  interpretations: readonly Interpretation[],
  pass: SearchPass,
  limit: number,
): number[] {
  const { maxRank = MATCH_RANK.brandOnly } = pass;
  const rowIndexesByRank = Array.from({ length: maxRank + 1 }, (): number[] => []);
  for (const interpretation of interpretations.filter(pass.isApplicable)) {
    const { brandIndex } = interpretation;
    const { listCandidateRows, rankRow } = createRowMatcher(paints, interpretation, pass);
    listCandidateRows().forEach((rowIndex) => {
      if (brandIndex !== null && paints.brandIndexes[rowIndex] !== brandIndex) return;
      const rank = rankRow(rowIndex);
      if (rank <= maxRank) rowIndexesByRank[rank].push(rowIndex);
    });
  }
  return selectBestRows(paints, rowIndexesByRank, limit);
}

/** A row's rank is the worse of its code rank and its name rank. */
function createRowMatcher(
  paints: PaintColumns,
  { codeTokens, nameTokens }: Interpretation,
  { createMatcher }: SearchPass,
): RowMatcher {
  const hasCode = codeTokens.length > 0;
  const codeMatcher = hasCode ? createCodeMatcher(paints, codeTokens) : undefined;
  if (codeMatcher === EMPTY_MATCHER) return EMPTY_MATCHER;
  const nameMatcher =
    nameTokens.length > 0 ? createMatcher?.(paints, nameTokens, hasCode) : undefined;
  if (!nameMatcher) return codeMatcher ?? createBrandOnlyMatcher(paints);
  if (!codeMatcher) return nameMatcher;
  return {
    listCandidateRows: nameMatcher.listCandidateRows,
    rankRow: (rowIndex) => {
      const codeRank = codeMatcher.rankRow(rowIndex);
      if (codeRank === MATCH_RANK.none) return codeRank;
      return Math.max(codeRank, nameMatcher.rankRow(rowIndex));
    },
  };
}

function createBrandOnlyMatcher({ ids }: PaintColumns): RowMatcher {
  return {
    listCandidateRows: () => ids.map((_, rowIndex) => rowIndex),
    rankRow: () => MATCH_RANK.brandOnly,
  };
}

/** Within a rank: known full names first, then brand order, then shorter names. */
function selectBestRows(
  { brandIndexes, fullNameFlags, names }: PaintColumns,
  rowIndexesByRank: readonly number[][],
  limit: number,
): number[] {
  const compareRows = (first: number, second: number): number =>
    fullNameFlags[second] - fullNameFlags[first] ||
    brandIndexes[first] - brandIndexes[second] ||
    names[first].length - names[second].length;
  const bestRowIndexes = new Set<number>();
  for (const rowIndexes of rowIndexesByRank) {
    for (const rowIndex of rowIndexes.sort(compareRows)) {
      bestRowIndexes.add(rowIndex);
      if (bestRowIndexes.size === limit) return [...bestRowIndexes];
    }
  }
  return [...bestRowIndexes];
}
