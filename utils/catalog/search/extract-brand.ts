import type { Brand } from '@/constants/brands';
import { isWithinOneEdit } from '@/utils/catalog/search/is-within-one-edit';
import { normalizeSearchText } from '@/utils/catalog/search/normalize-search-text';
import { isStopWord } from '@/utils/catalog/search/tokenize-query';

interface BrandExtraction {
  readonly brandIndex: number;
  readonly remainingTokens: readonly string[];
}

/** Alternatives to the display name, normalized and without spaces. */
const BRAND_ALIASES: Partial<Record<string, readonly string[]>> = {
  'Sherwin-Williams': ['sherwin', 'sw'],
  'Benjamin Moore': ['benmoore', 'benjamin', 'moore', 'bm'],
  Behr: ['behrmarquee'],
  PPG: ['pittsburgh', 'glidden'],
  'Dunn-Edwards': ['dunn', 'de'],
  'Farrow & Ball': ['farrowball', 'farrow', 'fandb', 'fb'],
  'Vista Paint': ['vista'],
  'Hallman Lindsay': ['hallman', 'hl'],
} satisfies Partial<Record<Brand, readonly string[]>>;

const MAX_BRAND_TOKEN_COUNT = 3;
const MIN_PREFIX_LENGTH = 3;
const MIN_TYPO_LENGTH = 7;

/** Finds the longest run of `tokens` that names one of `brands`. */
export function extractBrand(
  brands: readonly string[],
  tokens: readonly string[],
): BrandExtraction | null {
  const aliasesByBrandIndex = brands.map((brand) => [
    normalizeSearchText(brand).replaceAll(' ', ''),
    ...(BRAND_ALIASES[brand] ?? []),
  ]);

  for (let tokenCount = MAX_BRAND_TOKEN_COUNT; tokenCount > 0; tokenCount--) {
    for (let start = 0, end = tokenCount; end <= tokens.length; start++, end++) {
      const text = tokens.slice(start, end).join('');
      const isAtEnd = end === tokens.length;
      const brandIndex = aliasesByBrandIndex.findIndex((aliases) =>
        aliases.some((alias) => isAliasMatch(alias, text, isAtEnd)),
      );
      if (brandIndex < 0) continue;
      const otherTokens = [...tokens.slice(0, start), ...tokens.slice(end)];
      return {
        brandIndex,
        remainingTokens: otherTokens.filter((token) => !isStopWord(token)),
      };
    }
  }
  return null;
}

function isAliasMatch(alias: string, text: string, isPrefixAllowed: boolean): boolean {
  if (alias === text) return true;
  if (isPrefixAllowed && text.length >= MIN_PREFIX_LENGTH && alias.startsWith(text)) return true;
  // An alias plus one character is no typo: that character is the next token, as in "valspar 7".
  return text.length >= MIN_TYPO_LENGTH && !text.includes(alias) && isWithinOneEdit(alias, text);
}
