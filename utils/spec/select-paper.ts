import type { Paper } from '@/types/document.types';

const LETTER: Paper = { name: 'US Letter', widthPt: 612, heightPt: 792, marginPt: 48 };
const A4: Paper = { name: 'A4', widthPt: 595, heightPt: 842, marginPt: 42 };

/** The regions with US Letter as their `paperSize` in Unicode CLDR, and the US territories. */
const LETTER_REGION_CODES = 'AS BZ CA CL CO CR GT GU MP MX NI PA PH PR SV US VE VI'.split(' ');

export function selectPaper(regionCode: string | null): Paper {
  return LETTER_REGION_CODES.includes(regionCode ?? '') ? LETTER : A4;
}
