import { US_REGION_NAMES } from '@/constants/us-regions';

/** Includes the apostrophes and the ʻokina of "Hawaiʻi". */
const SEPARATOR_PATTERN = /[\s.,'‘’ʻ-]/g;

function createLookupKey(text: string): string {
  return text.normalize('NFKC').replace(SEPARATOR_PATTERN, '').toLowerCase();
}

const CODES_BY_LOOKUP_KEY = new Map(
  Object.entries(US_REGION_NAMES).flatMap(([code, names]) =>
    [code, ...names].map((name) => [createLookupKey(name), code] as const),
  ),
);

/** Returns the USPS code for a code, name or traditional abbreviation, or null if it is unknown. */
export function parseUsRegion(text: string): string | null {
  return CODES_BY_LOOKUP_KEY.get(createLookupKey(text)) ?? null;
}
