import type { Catalog, CatalogColor, ColorMatch } from '@/types/catalog.types';
import { findNearestColors } from '@/utils/catalog/find-nearest-colors';

/** Returns one match for each brand except the color's own, nearest first. */
export function findNearestInOtherBrands(catalog: Catalog, color: CatalogColor): ColorMatch[] {
  return catalog.brands
    .filter((brand) => brand !== color.brand)
    .flatMap((brand) => findNearestColors(catalog, color.lab, { limit: 1, brand }))
    .sort((first, second) => first.deltaE - second.deltaE);
}
