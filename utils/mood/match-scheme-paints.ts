import type { Brand } from '@/constants/brands';
import type { Catalog, CatalogColor } from '@/types/catalog.types';
import type { Lab } from '@/types/color.types';
import type { ShadeScheme } from '@/types/mood.types';
import { findDistinctColors } from '@/utils/catalog/find-distinct-colors';
import { calculateDeltaE } from '@/utils/color/calculate-delta-e';
import { listSchemeLabs } from '@/utils/mood/list-scheme-labs';

/** Sold across the US, with a large range whose names and codes are complete in the catalog. */
const PALETTE_BRANDS: readonly Brand[] = ['Sherwin-Williams', 'Behr', 'PPG'];
const MAX_ACCEPTED_DELTA_E = 3.2;
/** By role. In the neutral and the trim, a small error already shows as a pink or green cast. */
const ERROR_WEIGHTS = [1, 1.6, 2, 0.9, 0.9];

/**
 * Five distinct paints of one brand, so that one store can mix them. Brands are tried in rotation
 * from `rotationIndex`: the first that matches every shade closely wins, or else the closest.
 */
export function matchSchemePaints(
  catalog: Catalog,
  scheme: ShadeScheme,
  rotationIndex: number,
): CatalogColor[] {
  const labs = listSchemeLabs(scheme);
  let bestMatch = { colors: [] as CatalogColor[], error: Infinity };
  for (
    let offset = 0;
    offset < PALETTE_BRANDS.length && bestMatch.error > MAX_ACCEPTED_DELTA_E;
    offset++
  ) {
    const brand = PALETTE_BRANDS[(rotationIndex + offset) % PALETTE_BRANDS.length];
    const colors = findDistinctColors(catalog, labs, { brand });
    const error = calculateMaxError(labs, colors);
    if (error <= bestMatch.error) bestMatch = { colors, error };
  }
  return bestMatch.colors;
}

function calculateMaxError(labs: readonly Lab[], colors: readonly CatalogColor[]): number {
  const namedColors = colors.filter(({ name, code }) => !name.includes(code));
  if (namedColors.length < labs.length) return Infinity;
  return Math.max(
    ...colors.map(({ lab }, index) => ERROR_WEIGHTS[index] * calculateDeltaE(labs[index], lab)),
  );
}
