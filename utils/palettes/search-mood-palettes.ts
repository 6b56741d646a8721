import type { Catalog } from '@/types/catalog.types';
import type { RoomPalette } from '@/types/discover.types';
import { composeMoodSchemes } from '@/utils/mood/compose-mood-schemes';
import { matchSchemePaints } from '@/utils/mood/match-scheme-paints';
import { nameScheme } from '@/utils/mood/name-scheme';

const PALETTE_COUNT = 4;

/** Palettes for `phrase`, best first and with distinct names, or none if it has no keyword. */
export function searchMoodPalettes(catalog: Catalog, phrase: string): RoomPalette[] {
  const names: string[] = [];
  return composeMoodSchemes(phrase, PALETTE_COUNT).map((scheme, index) => {
    names.push(nameScheme(scheme, names));
    return { name: names[index], colors: matchSchemePaints(catalog, scheme, index) };
  });
}
