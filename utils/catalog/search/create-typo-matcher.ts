import type { PaintColumns } from '@/types/catalog.types';
import { getNameIndex } from '@/utils/catalog/search/get-name-index';
import { isWithinOneEdit } from '@/utils/catalog/search/is-within-one-edit';
import { findRowsContainingAny } from '@/utils/catalog/search/line-index';
import { MATCH_RANK, type RowMatcher } from '@/utils/catalog/search/match-rank';
import { findLongestToken } from '@/utils/catalog/search/tokenize-query';

/** Matches a name if one token is one edit from a word or its beginning, and the others match. */
export function createTypoMatcher(paints: PaintColumns, tokens: readonly string[]): RowMatcher {
  const nameIndex = getNameIndex(paints);
  const spacedQuery = ` ${tokens.join(' ')} `;
  const wordPrefixes = tokens.map((token) => ` ${token}`);

  return {
    listCandidateRows: () =>
      findRowsContainingAny(nameIndex, listIntactSubstrings(findLongestToken(tokens))),
    rankRow: (rowIndex) => {
      const name = nameIndex.lines[rowIndex];
      let unmatchedToken = '';
      for (let index = 0; index < tokens.length; index++) {
        if (name.includes(wordPrefixes[index])) continue;
        if (unmatchedToken) return MATCH_RANK.none;
        unmatchedToken = tokens[index];
      }
      // A single character is one edit from the beginning of every word.
      if (unmatchedToken.length < 2) return MATCH_RANK.none;
      if (isWithinOneEdit(name, spacedQuery)) return MATCH_RANK.exact;
      return rankMisspelledToken(unmatchedToken, name.trim().split(' '));
    },
  };
}

/** An edit leaves one half of `token` intact, unless it transposes the two middle characters. */
function listIntactSubstrings(token: string): string[] {
  const head = token.slice(0, token.length >> 1);
  const tail = token.slice(head.length);
  return [` ${head}`, tail, ` ${head.slice(0, -1)}${tail[0]}${head.slice(-1)}`];
}

function rankMisspelledToken(token: string, words: readonly string[]): number {
  // After one edit, one of the first two characters is still among the first two.
  const similarWords = words.filter(
    (word) =>
      word[0] === token[0] || word[1] === token[1] || word[0] === token[1] || word[1] === token[0],
  );
  if (similarWords.some((word) => isWithinOneEdit(word, token))) return MATCH_RANK.wholeWords;
  const isWordPrefix = (word: string): boolean =>
    isWithinOneEdit(word.slice(0, token.length), token) ||
    isWithinOneEdit(word.slice(0, token.length + 1), token);
  return similarWords.some(isWordPrefix) ? MATCH_RANK.wordPrefixes : MATCH_RANK.none;
}
