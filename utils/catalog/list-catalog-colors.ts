import type { Catalog, CatalogColor } from '@/types/catalog.types';
import { getColorAtRow } from '@/utils/catalog/get-color-at-row';

/** Creates an object for every paint: for tests, benchmarks and the server, not for screens. */
export function listCatalogColors(catalog: Catalog): CatalogColor[] {
  return catalog.paints.ids.map((_, rowIndex) => getColorAtRow(catalog, rowIndex));
}
