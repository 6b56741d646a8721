const VULGAR_FRACTION = /[¼-¾⅐-⅞]/g;
const ABBREVIATION_PERIOD = /([a-z])\./g;
const FULL_WIDTH_CHARACTER = /[\uFF01-\uFF5E]/g;

/**
 * Rewrites typographic characters as ASCII, e.g. `12’6½”` as `12'6 1/2"`. NFKC is applied to
 * single characters only, because on the whole text it would turn `6½` into `61/2` and `2²` into `22`.
 */
export function normalizeLengthText(text: string): string {
  return text
    .replace(VULGAR_FRACTION, (fraction) => ` ${fraction.normalize('NFKC')}`)
    .replace(FULL_WIDTH_CHARACTER, (character) => character.normalize('NFKC'))
    .toLowerCase()
    .replace(ABBREVIATION_PERIOD, '$1')
    .replace(/[‘’′ʼ´`]/g, "'")
    .replace(/''|[“”„″]/g, '"')
    .replace(/[‐-—−]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(/ ?[/⁄] ?/g, '/')
    .trim();
}
