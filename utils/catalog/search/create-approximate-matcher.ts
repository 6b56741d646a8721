import type { PaintColumns } from '@/types/catalog.types';
import { createTypoMatcher } from '@/utils/catalog/search/create-typo-matcher';
import { getNameIndex } from '@/utils/catalog/search/get-name-index';
import { findRowsContainingAny } from '@/utils/catalog/search/line-index';
import { MATCH_RANK, type RowMatcher } from '@/utils/catalog/search/match-rank';
import { isStopWord } from '@/utils/catalog/search/tokenize-query';

/** Without a code, a first word that more paints share ("Blue") does not identify one. */
const MAX_FIRST_WORD_ROW_COUNT = 5;

/**
 * Matches typos, and names that are a prefix of `tokens`: the truncated "Manchester" for
 * "Manchester Tan", and the full "Hale Navy" for "Hale Navy eggshell".
 */
export function createApproximateMatcher(
  paints: PaintColumns,
  tokens: readonly string[],
  hasCode: boolean,
): RowMatcher {
  const nameIndex = getNameIndex(paints);
  const spacedQuery = ` ${tokens.join(' ')} `;
  const firstWord = ` ${tokens[0]} `;
  const isSingleWordQuery = tokens.slice(1).every(isStopWord);
  const firstWordRows = findRowsContainingAny(nameIndex, [`\n${firstWord}`]);
  const truncatedRows = firstWordRows.filter((rowIndex) => paints.fullNameFlags[rowIndex] === 0);
  const prefixRows = firstWordRows.filter((rowIndex) => {
    if (paints.fullNameFlags[rowIndex] === 0) {
      return hasCode || truncatedRows.length <= MAX_FIRST_WORD_ROW_COUNT;
    }
    const name = nameIndex.lines[rowIndex];
    return name === firstWord ? isSingleWordQuery : spacedQuery.startsWith(name);
  });
  const typoMatcher = createTypoMatcher(paints, tokens);
  return {
    listCandidateRows: () => [...prefixRows, ...typoMatcher.listCandidateRows()],
    rankRow: (rowIndex) =>
      prefixRows.includes(rowIndex) ? MATCH_RANK.leadingWords : typoMatcher.rankRow(rowIndex),
  };
}
