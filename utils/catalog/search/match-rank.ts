/** Kinds of match, best first. Codes and names share one scale, so that their results interleave. */
export const MATCH_RANK = {
  exact: 0,
  otherPadding: 1,
  codeNumber: 2,
  otherSeparators: 3,
  reorderedWords: 4,
  leadingWords: 5,
  wholeWords: 6,
  namePrefix: 7,
  wordPrefixes: 8,
  codePrefix: 9,
  codeNumberPrefix: 10,
  brandOnly: 11,
  none: 12,
} as const;

export interface RowMatcher {
  /** A cheap superset of the matching rows, possibly with repeats. */
  readonly listCandidateRows: () => number[];
  /** Returns a `MATCH_RANK`. */
  readonly rankRow: (rowIndex: number) => number;
}

export const EMPTY_MATCHER: RowMatcher = {
  listCandidateRows: () => [],
  rankRow: () => MATCH_RANK.none,
};
