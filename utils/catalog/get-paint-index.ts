import type { Catalog } from '@/types/catalog.types';
import { getLabIndex, type LabCell, type LabIndex } from '@/utils/catalog/get-lab-index';
import { getPaintLabs } from '@/utils/catalog/get-paint-labs';
import { memoizeByIdentity } from '@/utils/catalog/memoize-by-identity';

/** The index of all paints, or of one brand's. An unknown `brand` has an empty index. */
export function getPaintIndex(catalog: Catalog, brand?: string): LabIndex {
  const index = getLabIndex(getPaintLabs(catalog.paints));
  if (brand === undefined) return index;
  return { ...index, cells: getCellsByBrandIndex(catalog)[catalog.brands.indexOf(brand)] ?? [] };
}

const getCellsByBrandIndex = memoizeByIdentity((catalog: Catalog): LabCell[][] => {
  const { brandIndexes } = catalog.paints;
  const cellsByBrandIndex = catalog.brands.map((): LabCell[] => []);
  for (const cell of getPaintIndex(catalog).cells) {
    const partitions = catalog.brands.map((): number[] => []);
    cell.rowIndexes.forEach((rowIndex) => partitions[brandIndexes[rowIndex]].push(rowIndex));
    partitions.forEach((rowIndexes, brandIndex) => {
      if (rowIndexes.length > 0) cellsByBrandIndex[brandIndex].push({ ...cell, rowIndexes });
    });
  }
  return cellsByBrandIndex;
});
