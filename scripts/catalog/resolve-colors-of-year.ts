import { createColorId } from '@/scripts/catalog/create-color-id';
import { COLORS_OF_YEAR } from '@/scripts/catalog/tables/colors-of-year';
import type { Catalog, ColorOfYearPick } from '@/types/catalog.types';
import { findColorById } from '@/utils/catalog/find-color-by-id';

/** Resolves by code, because brands reuse names: Behr has two paints named Grounded. */
export function resolveColorsOfYear(catalog: Catalog): ColorOfYearPick[] {
  return COLORS_OF_YEAR.flatMap(({ brand, rows }) =>
    rows.map(([year, code]) => {
      const colorId = createColorId(brand, code);
      if (!findColorById(catalog, colorId))
        throw new Error(`The ${year} pick refers to unknown color id "${colorId}"`);
      return { brand, year, colorId };
    }),
  ).sort((first, second) => second.year - first.year);
}
