import { MAX_QUERY_LENGTH } from '@/constants/search';
import type { Catalog, CatalogColor } from '@/types/catalog.types';
import { findNearestColors } from '@/utils/catalog/find-nearest-colors';
import { getColorAtRow } from '@/utils/catalog/get-color-at-row';
import { findMatchingRows } from '@/utils/catalog/search/find-matching-rows';
import { listInterpretations } from '@/utils/catalog/search/list-interpretations';
import {
  HEX_LIKE_PASS,
  SEARCH_PASSES,
  type SearchPass,
  STRICT_PASS,
} from '@/utils/catalog/search/search-passes';
import { tokenizeQuery } from '@/utils/catalog/search/tokenize-query';
import { convertHexToLab } from '@/utils/color/convert-hex';

const MAX_RESULT_COUNT = 50;

/** The first characters of a brand or code after a name, which should not empty the results. */
const INCOMPLETE_SUFFIX_PATTERN = /( by)? [a-z]{1,2}$/;

/** Finds paints by name, code, brand or hex value, best hit first. See docs/catalog.md. */
export function searchColors(catalog: Catalog, query: string): CatalogColor[] {
  // Pasted text can hold invisible format characters, such as U+200B and U+2060.
  const text = query
    .replace(/\p{Cf}/gu, '')
    .trim()
    .slice(0, MAX_QUERY_LENGTH);
  const tokens = tokenizeQuery(text);
  if (tokens.length === 0) return [];

  const hex = parseHex(text);
  // Other hex values can also be a code or a word ("DEC781", "#229", "facade"), which has priority.
  if (hex && /^#(?!\d{3}$)/.test(text)) return findColorsByHex(catalog, hex);

  const colors = findColorsByTokens(catalog, tokens, hex ? [HEX_LIKE_PASS] : SEARCH_PASSES);
  if (colors.length > 0) return colors;
  if (hex) return findColorsByHex(catalog, hex);

  const completeTokens = tokens.join(' ').replace(INCOMPLETE_SUFFIX_PATTERN, '').split(' ');
  if (completeTokens.length === tokens.length) return [];
  return findColorsByTokens(catalog, completeTokens, [STRICT_PASS]);
}

function findColorsByTokens(
  catalog: Catalog,
  tokens: readonly string[],
  passes: readonly SearchPass[],
): CatalogColor[] {
  const interpretations = listInterpretations(catalog.brands, tokens);
  for (const pass of passes) {
    const rowIndexes = findMatchingRows(catalog.paints, interpretations, pass, MAX_RESULT_COUNT);
    if (rowIndexes.length > 0)
      return rowIndexes.map((rowIndex) => getColorAtRow(catalog, rowIndex));
  }
  return [];
}

/** Accepts `#RRGGBB`, `RRGGBB` and `#RGB`. */
function parseHex(text: string): string | null {
  if (/^#[0-9a-f]{3}$/i.test(text)) return text.replace(/\w/g, '$&$&');
  return /^(# ?)?[0-9a-f]{6}$/i.test(text) ? `#${text.slice(-6)}` : null;
}

function findColorsByHex(catalog: Catalog, hex: string): CatalogColor[] {
  return findNearestColors(catalog, convertHexToLab(hex), { limit: MAX_RESULT_COUNT }).map(
    ({ color }) => color,
  );
}
