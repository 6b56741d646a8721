import type { Catalog, ColorMatch } from '@/types/catalog.types';
import type { Lab } from '@/types/color.types';
import { findNearestRows } from '@/utils/catalog/find-nearest-rows';
import { getColorAtRow } from '@/utils/catalog/get-color-at-row';
import { getPaintIndex } from '@/utils/catalog/get-paint-index';

interface NearestColorOptions {
  readonly limit: number;
  /** A display name. Restricts the search to that brand's whole range. */
  readonly brand?: string;
}

/**
 * The exact nearest paints by CIEDE2000, nearest first; ties keep catalog order. Throws a
 * `RangeError` if `lab` is not finite.
 */
export function findNearestColors(
  catalog: Catalog,
  lab: Lab,
  { limit, brand }: NearestColorOptions,
): ColorMatch[] {
  return findNearestRows(getPaintIndex(catalog, brand), lab, limit).map(({ rowIndex, deltaE }) => ({
    color: getColorAtRow(catalog, rowIndex),
    deltaE,
  }));
}
