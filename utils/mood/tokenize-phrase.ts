import type { MoodToken } from '@/types/mood.types';
import { isWithinOneEdit } from '@/utils/catalog/search/is-within-one-edit';
import { listSpellings } from '@/utils/catalog/search/list-spellings';
import { normalizeSearchText } from '@/utils/catalog/search/normalize-search-text';
import { KEYWORD_ENTRIES } from '@/utils/mood/keyword-table';

/** Twice what the search field accepts. */
const MAX_PHRASE_LENGTH = 200;
const MAX_KEYWORD_WORD_COUNT = 3;
/** A shorter word is too often one edit from an unrelated keyword, as "better" is from "butter". */
const MIN_TYPO_LENGTH = 7;

/** Plurals, comparatives and derived forms: beaches, cozier, reddish, bluish, calming, rainy. */
const SUFFIX_RULES: readonly (readonly [RegExp, string])[] = [
  [/s$/, ''],
  [/(ies|ier|iest|iness)$/, 'y'],
  [/(.{4})(es|er|est|ish|ing|ness|ly|ed|y)$/, '$1'],
  [/(.{3})(er|est|ish|y)$/, '$1e'],
  [/(.)\1(er|est|ish)$/, '$1'],
];

const TOKEN_BY_KEYWORD = new Map(KEYWORD_ENTRIES);

/** Maps `phrase` to keyword tokens, preferring the keyword that spans the most words. */
export function tokenizePhrase(phrase: string): MoodToken[] {
  const text = expandShorthand(phrase.slice(0, MAX_PHRASE_LENGTH));
  const words = normalizeSearchText(text).match(/\S+/g) ?? [];
  const spellings = listSpellings(words);
  const tokens: MoodToken[] = [];
  for (let index = 0; index < words.length;) {
    const { token, wordCount } = readToken(
      spellings.map((spelling) => spelling.slice(index, index + MAX_KEYWORD_WORD_COUNT)),
    );
    tokens.push(token);
    index += wordCount;
  }
  return tokens;
}

/** Spells out "red/yellow" and "yellow-free", whose punctuation normalization would drop. */
function expandShorthand(phrase: string): string {
  return phrase.replace(/\//g, ' or ').replace(/(\w+)-free\b/gi, 'no $1');
}

/** Reads one token from the start of `spellings`, which hold the same words in each spelling. */
function readToken(spellings: readonly string[][]): { token: MoodToken; wordCount: number } {
  const [words] = spellings;
  for (let wordCount = words.length; wordCount > 0; wordCount--) {
    const token = spellings
      .map((spelling) => findInflectedKeyword(spelling.slice(0, wordCount).join('')))
      .find(Boolean);
    if (token) return { token, wordCount };
  }
  return { token: findMisspelledKeyword(words[0]) ?? { kind: 'unknown' }, wordCount: 1 };
}

function findInflectedKeyword(word: string): MoodToken | undefined {
  const stems = SUFFIX_RULES.map(([suffix, replacement]) => word.replace(suffix, replacement));
  return [word, ...stems].map((stem) => TOKEN_BY_KEYWORD.get(stem)).find(Boolean);
}

function findMisspelledKeyword(word: string): MoodToken | undefined {
  if (word.length < MIN_TYPO_LENGTH) return undefined;
  return KEYWORD_ENTRIES.find(
    (entry) => entry[0][0] === word[0] && isWithinOneEdit(entry[0], word),
  )?.[1];
}
