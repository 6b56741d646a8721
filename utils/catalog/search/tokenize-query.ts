import { normalizeSearchText } from '@/utils/catalog/search/normalize-search-text';

/** Words that accompany a name or a brand, as in "Naval by Sherwin-Williams paint". */
const STOP_WORDS = ['by', 'from', 'paint', 'paints', 'color', 'colour'];

/** Splits into runs of `[a-z]` and runs of digits, which are safe to embed in a pattern. */
export function tokenizeQuery(query: string): string[] {
  return normalizeSearchText(query).match(/[a-z]+|\d+/g) ?? [];
}

export function isNumeric(token: string): boolean {
  return /^\d/.test(token);
}

export function isStopWord(token: string): boolean {
  return STOP_WORDS.includes(token);
}

/** The most selective token to look up. `tokens` must not be empty. */
export function findLongestToken(tokens: readonly string[]): string {
  return tokens.reduce((longest, token) => (token.length > longest.length ? token : longest));
}
