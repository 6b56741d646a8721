import type { PaintColumns } from '@/types/catalog.types';
import { createApproximateMatcher } from '@/utils/catalog/search/create-approximate-matcher';
import { createNameMatcher } from '@/utils/catalog/search/create-name-matcher';
import type { Interpretation } from '@/utils/catalog/search/list-interpretations';
import { MATCH_RANK, type RowMatcher } from '@/utils/catalog/search/match-rank';
import { isNumeric } from '@/utils/catalog/search/tokenize-query';

export interface SearchPass {
  readonly isApplicable: (interpretation: Interpretation) => boolean;
  /** Defines how the name tokens must match. Without it, the pass ignores them. */
  readonly createMatcher?: (
    paints: PaintColumns,
    nameTokens: readonly string[],
    hasCode: boolean,
  ) => RowMatcher;
  readonly maxRank?: number;
}

/** A word of four letters, or of three beside another word. Less is one edit from too many names. */
const TYPO_CONTEXT_PATTERN = /[a-z]{3}.|.[a-z]{3}/;

/** Shorter codes exist in most brands, and a shorter word may be the prefix of a mistyped code. */
const MIN_DISTINCTIVE_LENGTH = 4;

export const STRICT_PASS: SearchPass = {
  isApplicable: () => true,
  createMatcher: createNameMatcher,
};

/** For a query that is also a hex value, which takes priority over a partial code. */
export const HEX_LIKE_PASS: SearchPass = { ...STRICT_PASS, maxRank: MATCH_RANK.wordPrefixes };

/** From strict to tolerant. The first pass that has results ends the search. */
export const SEARCH_PASSES: readonly SearchPass[] = [
  STRICT_PASS,
  { isApplicable: isTypoAllowed, createMatcher: createApproximateMatcher },
  // Brands rename colors, so a complete code matches beside any name.
  { isApplicable: hasDistinctiveCodeAndWord, maxRank: MATCH_RANK.codeNumber },
];

function isTypoAllowed({ nameTokens }: Interpretation): boolean {
  // A code with one wrong character is another paint, never a suggestion.
  return !nameTokens.some(isNumeric) && TYPO_CONTEXT_PATTERN.test(nameTokens.join(' '));
}

function hasDistinctiveCodeAndWord({ codeTokens, nameTokens }: Interpretation): boolean {
  return (
    codeTokens.join('').length >= MIN_DISTINCTIVE_LENGTH &&
    // An ignored number could be the rest of a mistyped code.
    !nameTokens.some(isNumeric) &&
    nameTokens.some((token) => token.length >= MIN_DISTINCTIVE_LENGTH)
  );
}
