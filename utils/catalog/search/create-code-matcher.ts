import type { PaintColumns } from '@/types/catalog.types';
import { memoizeByIdentity } from '@/utils/catalog/memoize-by-identity';
import { createLineIndex, findRowsContainingAny } from '@/utils/catalog/search/line-index';
import { EMPTY_MATCHER, MATCH_RANK, type RowMatcher } from '@/utils/catalog/search/match-rank';
import { isNumeric } from '@/utils/catalog/search/tokenize-query';

const getCodeIndex = memoizeByIdentity(({ codes }: PaintColumns) =>
  createLineIndex(removeCodeFormatting(codes.join('\n'))),
);

/**
 * Matches printed codes regardless of case, separators, zero padding and their letter prefix.
 * Returns `EMPTY_MATCHER` if no code contains `tokens`.
 */
export function createCodeMatcher(paints: PaintColumns, tokens: readonly string[]): RowMatcher {
  const codeIndex = getCodeIndex(paints);
  const anchor = tokens.some(isNumeric) ? '' : '\n';
  const substring = anchor + removeCodeFormatting(tokens.join(''));
  if (!codeIndex.text.includes(substring)) return EMPTY_MATCHER;

  const rankCode = createCodeRanker(tokens);
  return {
    listCandidateRows: () => findRowsContainingAny(codeIndex, [substring]),
    rankRow: (rowIndex) => rankCode(paints.codes[rowIndex]),
  };
}

function createCodeRanker(tokens: readonly string[]): (code: string) => number {
  const literal = joinTokenPatterns(tokens, (token) => token);
  const anyPadding = joinTokenPatterns(tokens, (token) => token.replace(/^0*(?=\d)/, '0*'));
  const anySeparators = [...tokens.join('')].join('(?:\\W+0?)?');
  const anyFormat = `(?:${anyPadding}|${anySeparators})`;
  const letterPrefix = tokens.some(isNumeric) ? '\\D*' : '';

  const prefixPattern = new RegExp(`^${anyFormat}`, 'i');
  const numberPrefixPattern = new RegExp(`^${letterPrefix}${anyFormat}`, 'i');
  const completePattern = new RegExp(`^${letterPrefix}${anyFormat}$`, 'i');
  const completeRules = [
    { pattern: new RegExp(`^${literal}$`, 'i'), rank: MATCH_RANK.exact },
    { pattern: new RegExp(`^${anyPadding}$`, 'i'), rank: MATCH_RANK.otherPadding },
    { pattern: new RegExp(`^${letterPrefix}${anyPadding}$`, 'i'), rank: MATCH_RANK.codeNumber },
  ];

  return (code) => {
    if (!numberPrefixPattern.test(code)) return MATCH_RANK.none;
    if (completePattern.test(code)) {
      const rule = completeRules.find(({ pattern }) => pattern.test(code));
      return rule?.rank ?? MATCH_RANK.otherSeparators;
    }
    return prefixPattern.test(code) ? MATCH_RANK.codePrefix : MATCH_RANK.codeNumberPrefix;
  };
}

function removeCodeFormatting(text: string): string {
  return text.toLowerCase().replace(/[-. 0]+/g, '');
}

/** A separator is required only between two numbers, where it tells PPU1-11 from PPU11-1. */
function joinTokenPatterns(
  tokens: readonly string[],
  createPattern: (token: string) => string,
): string {
  return tokens
    .map((token, index) => {
      const isBetweenNumbers = index > 0 && isNumeric(tokens[index - 1]) && isNumeric(token);
      return `${isBetweenNumbers ? '\\W+' : '\\W*'}${createPattern(token)}`;
    })
    .join('');
}
