import { extractBrand } from '@/utils/catalog/search/extract-brand';
import { listSpellings } from '@/utils/catalog/search/list-spellings';
import { isNumeric } from '@/utils/catalog/search/tokenize-query';

/** One way to divide a query's tokens into brand, code and name. A row must match every part. */
export interface Interpretation {
  readonly brandIndex: number | null;
  readonly codeTokens: readonly string[];
  readonly nameTokens: readonly string[];
}

/** As in HDC-FL13-1 and N430-6A. */
const MAX_CODE_TOKEN_COUNT = 4;
/** More consecutive letters than in any code, except Colorhouse's, which are also the names. */
const LONG_WORD_PATTERN = /[a-z]{6}/;
const SINGLE_LETTER_PATTERN = /^[a-z]$/;

/** A query is ambiguous: "vista" is a brand and a word in names, and "dew" a word and a code prefix. */
export function listInterpretations(
  brands: readonly string[],
  tokens: readonly string[],
): Interpretation[] {
  const extraction = extractBrand(brands, tokens);
  const splits = listCodeSplits(tokens, null);
  if (extraction) splits.push(...listCodeSplits(extraction.remainingTokens, extraction.brandIndex));

  return splits.flatMap((split) =>
    listSpellings(split.nameTokens).map((nameTokens) => ({ ...split, nameTokens })),
  );
}

/** A code is the whole query, or it has a number and precedes or follows a name that has a word. */
function listCodeSplits(tokens: readonly string[], brandIndex: number | null): Interpretation[] {
  const splits: Interpretation[] = [];
  for (let count = 1; count <= Math.min(tokens.length, MAX_CODE_TOKEN_COUNT); count++) {
    splits.push({
      brandIndex,
      codeTokens: tokens.slice(0, count),
      nameTokens: tokens.slice(count),
    });
    if (count === tokens.length) break;
    splits.push({
      brandIndex,
      codeTokens: tokens.slice(-count),
      nameTokens: tokens.slice(0, -count),
    });
  }
  return [{ brandIndex, codeTokens: [], nameTokens: tokens }, ...splits.filter(hasPlausibleCode)];
}

function hasPlausibleCode({ codeTokens, nameTokens }: Interpretation): boolean {
  const code = codeTokens.join('');
  if (LONG_WORD_PATTERN.test(code) || SINGLE_LETTER_PATTERN.test(code)) return false;
  return nameTokens.length === 0 || (codeTokens.some(isNumeric) && !nameTokens.every(isNumeric));
}
