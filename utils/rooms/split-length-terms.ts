const UNIT_PATTERNS = [
  ['mm', /^(mms?|millimet(er|re)s?)$/],
  ['cm', /^(cms?|centimet(er|re)s?)$/],
  ['m', /^(m|mtr?s?|met(er|re)s?)$/],
  ['in', /^("|ins?|inch(es)?)$/],
  ['ft', /^('|ft|f(oo|ee)t)$/],
  ['yd', /^(yds?|yards?)$/],
] as const;

export type LengthUnit = (typeof UNIT_PATTERNS)[number][0];

export interface LengthTerm {
  readonly numberText: string;
  readonly unit: LengthUnit | null;
}

const FRACTION = /(?:\d+(?: ?- ?| ))?\d+\/\d+/.source;
const SPACED_MILLIMETERS = /\d{1,3} \d{3}(?= ?m[mi])/.source;
const DECIMAL = /\d+(?:[.,]\d*)?|[.,]\d+/.source;
/** Captures a number and its unit. The lookahead stops `2..5` from splitting into `2.` and `.5`. */
const TERM = `(${FRACTION}|${SPACED_MILLIMETERS}|${DECIMAL})(?![\\d.,/])(?: ?([a-z]+|['"]))?`;
const SEPARATOR = / ?(?:(?:and|[-+,&]) ?)?/.source;
const LENGTH_PATTERN = new RegExp(`^${TERM}(?:${SEPARATOR}${TERM})?$`);

/** Splits normalized text into one or two terms. Returns null for any other text. */
export function splitLengthTerms(normalizedText: string): LengthTerm[] | null {
  const match = LENGTH_PATTERN.exec(normalizedText);
  if (!match) return null;

  const terms: LengthTerm[] = [];
  for (const [numberText, unitText] of [match.slice(1, 3), match.slice(3, 5)]) {
    if (!numberText) break;
    const unit = unitText ? UNIT_PATTERNS.find(([, pattern]) => pattern.test(unitText))?.[0] : null;
    if (unit === undefined) return null;
    terms.push({ numberText, unit });
  }
  return terms;
}
