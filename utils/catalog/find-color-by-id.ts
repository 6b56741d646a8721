import type { Catalog, CatalogColor } from '@/types/catalog.types';
import { getColorAtRow } from '@/utils/catalog/get-color-at-row';
import { getRowIndexById } from '@/utils/catalog/get-row-index-by-id';

export function findColorById(catalog: Catalog, id: string): CatalogColor | null {
  const rowIndex = getRowIndexById(catalog.paints).get(id);
  return rowIndex === undefined ? null : getColorAtRow(catalog, rowIndex);
}
