import type { PaintColumns } from '@/types/catalog.types';
import { getNameIndex } from '@/utils/catalog/search/get-name-index';
import { findRowsContainingAny } from '@/utils/catalog/search/line-index';
import { MATCH_RANK, type RowMatcher } from '@/utils/catalog/search/match-rank';
import { findLongestToken } from '@/utils/catalog/search/tokenize-query';

/** Matches a name if each token begins one of its words, or if the joined tokens begin the name. */
export function createNameMatcher(paints: PaintColumns, tokens: readonly string[]): RowMatcher {
  const nameIndex = getNameIndex(paints);
  const compactQuery = tokens.join('');
  const wordPrefixes = Array.from(new Set(tokens), (token) => ` ${token}`);
  const wholeWords = wordPrefixes.map((wordPrefix) => `${wordPrefix} `);
  const anySpacing = [...compactQuery].join(' ?');
  const namePrefixPattern = new RegExp(`^ ${anySpacing}`);
  const wholeNamePattern = new RegExp(`^ ${anySpacing} $`);
  const spacedQueryLength = ` ${tokens.join(' ')} `.length;

  return {
    listCandidateRows: () =>
      findRowsContainingAny(nameIndex, [
        ` ${findLongestToken(tokens)}`,
        // The starts of names that are spaced differently from the query.
        `\n ${compactQuery.slice(0, 2)}`,
        `\n ${compactQuery[0]} `,
      ]),
    rankRow: (rowIndex) => {
      const name = nameIndex.lines[rowIndex];
      const isFullName = paints.fullNameFlags[rowIndex] === 1;
      const isNamePrefix = namePrefixPattern.test(name);
      if (includesAll(name, wholeWords)) {
        const isWholeName = isFullName && name.length === spacedQueryLength;
        if (isWholeName) return isNamePrefix ? MATCH_RANK.exact : MATCH_RANK.reorderedWords;
        return isNamePrefix ? MATCH_RANK.leadingWords : MATCH_RANK.wholeWords;
      }
      if (isNamePrefix) {
        return isFullName && wholeNamePattern.test(name)
          ? MATCH_RANK.otherSeparators
          : MATCH_RANK.namePrefix;
      }
      return includesAll(name, wordPrefixes) ? MATCH_RANK.wordPrefixes : MATCH_RANK.none;
    },
  };
}

function includesAll(text: string, substrings: readonly string[]): boolean {
  return substrings.every((substring) => text.includes(substring));
}
