import { normalizeSearchText } from '@/utils/catalog/search/normalize-search-text';

/** Splits into runs of `[a-z]` and runs of digits, which are safe to embed in a pattern. */
export function tokenizeQuery(query: string): string[] {
  return normalizeSearchText(query).match(/[a-z]+|\d+/g) ?? [];
}

export function isNumeric(token: string): boolean {
  return /^\d/.test(token);
}

/** The most selective token to look up. `tokens` must not be empty. */
export function findLongestToken(tokens: readonly string[]): string {
  return tokens.reduce((longest, token) => (token.length > longest.length ? token : longest));
}
