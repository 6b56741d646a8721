import { MAX_LENGTH_M, MIN_LENGTH_M } from '@/constants/rooms';
import { INCHES_PER_FOOT, METERS_PER_FOOT, METERS_PER_INCH } from '@/constants/units';
import type { UnitSystem } from '@/types/settings.types';
import { normalizeLengthText } from '@/utils/rooms/normalize-length-text';
import { roundToDecimals } from '@/utils/rooms/round-to-decimals';
import {
  splitLengthTerms,
  type LengthTerm,
  type LengthUnit,
} from '@/utils/rooms/split-length-terms';

export type LengthError =
  | 'empty'
  | 'malformed'
  | 'negative'
  | 'ambiguous-comma'
  | 'missing-unit'
  | 'too-short'
  | 'too-long';

type LengthReading =
  | { readonly status: 'valid'; readonly lengthM: number; readonly hasUnit: boolean }
  | { readonly status: 'invalid'; readonly error: LengthError };

const MAX_TEXT_LENGTH = 80;
const NANOMETER_DECIMAL_COUNT = 9;
const GROUPED_THOUSANDS = /^[1-9]\d{0,2}[., ]\d{3}$/;

const METERS_PER_UNIT: Readonly<Record<LengthUnit, number>> = {
  mm: 0.001,
  cm: 0.01,
  m: 1,
  in: METERS_PER_INCH,
  ft: METERS_PER_FOOT,
  yd: 3 * METERS_PER_FOOT,
};

/** The unit that may follow each unit, as in `2 m 50 cm` and `12 ft 6 in`. */
const SUBUNITS: Readonly<Partial<Record<LengthUnit, LengthUnit>>> = { m: 'cm', ft: 'in' };

/** Reads a typed length in either system. A number without a unit is in meters or feet. */
export function readLength(text: string, unitSystem: UnitSystem): LengthReading {
  if (text.length > MAX_TEXT_LENGTH) return rejectLength('malformed');
  const normalizedText = normalizeLengthText(text);
  if (normalizedText === '') return rejectLength('empty');
  if (/^- ?[\d.,]/.test(normalizedText)) return rejectLength('negative');

  const terms = splitLengthTerms(normalizedText);
  if (!terms) return rejectLength('malformed');
  const termError = findTermError(terms);
  if (termError) return rejectLength(termError);

  const [first, second] = terms;
  const unit = first.unit ?? (unitSystem === 'metric' ? 'm' : 'ft');
  const subunit = SUBUNITS[unit];
  const remainderM = second && subunit ? convertToMeters(second.numberText, subunit) : 0;
  const lengthM = roundToDecimals(
    convertToMeters(first.numberText, unit) + remainderM,
    NANOMETER_DECIMAL_COUNT,
  );

  if (Number.isNaN(lengthM)) return rejectLength('malformed');
  if (lengthM < MIN_LENGTH_M) return rejectLength('too-short');
  if (lengthM > MAX_LENGTH_M) return rejectLength('too-long');
  return { status: 'valid', lengthM, hasUnit: first.unit !== null };
}

function rejectLength(error: LengthError): LengthReading {
  return { status: 'invalid', error };
}

function findTermError(terms: readonly LengthTerm[]): LengthError | null {
  if (terms.some(hasAmbiguousComma)) return 'ambiguous-comma';
  const [first, second] = terms;
  if (!second) return null;
  if (!first.unit) return 'missing-unit';
  const subunit = SUBUNITS[first.unit];
  if (!subunit || (second.unit && second.unit !== subunit)) return 'malformed';
  return second.unit || isSubunitImplied(second.numberText, subunit) ? null : 'missing-unit';
}

function hasAmbiguousComma({ numberText, unit }: LengthTerm): boolean {
  return unit !== 'mm' && numberText.includes(',') && GROUPED_THOUSANDS.test(numberText);
}

/** `2m50` and `12'6` have one reading. `2m5` (2.5 or 2.05 m) and `12' 1/2` have two. */
function isSubunitImplied(numberText: string, subunit: LengthUnit): boolean {
  if (subunit === 'cm') return /^\d\d$/.test(numberText);
  return !/^(\d+\/|[.,])/.test(numberText) && parseNumber(numberText) < INCHES_PER_FOOT;
}

function convertToMeters(numberText: string, unit: LengthUnit): number {
  // Building plans give whole millimeters, grouped as 2,400, 2.400 or 2 400.
  const isGrouped = unit === 'mm' && GROUPED_THOUSANDS.test(numberText);
  return parseNumber(isGrouped ? numberText.replace(/\D/, '') : numberText) * METERS_PER_UNIT[unit];
}

/** Returns NaN for an improper fraction, since `61/2` is more likely a mistyped `6 1/2`. */
function parseNumber(numberText: string): number {
  if (!numberText.includes('/')) return Number(numberText.replace(',', '.'));
  const [denominator, numerator, whole = 0] = numberText.split(/\D+/).map(Number).reverse();
  return numerator < denominator ? whole + numerator / denominator : NaN;
}
