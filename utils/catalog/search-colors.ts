import type { Catalog, CatalogColor } from '@/types/catalog.types';
import { getColorAtRow } from '@/utils/catalog/get-color-at-row';

export const MAX_QUERY_LENGTH = 80;
export const MAX_RESULT_COUNT = 50;

export function searchColors(catalog: Catalog, query: string): CatalogColor[] {
  const words = query
    .slice(0, MAX_QUERY_LENGTH)
    .toLowerCase()
    .replace(/grey/g, 'gray')
    .match(/[a-z]+|\d+/g);
  if (!words) return [];
  const { ids, names } = catalog.paints;
  const colors: CatalogColor[] = [];
  for (let rowIndex = 0; rowIndex < ids.length && colors.length < MAX_RESULT_COUNT; rowIndex++) {
    const text = `${ids[rowIndex]} ${names[rowIndex].toLowerCase()}`;
    if (words.every((word) => text.includes(word))) colors.push(getColorAtRow(catalog, rowIndex));
  }
  return colors;
}
