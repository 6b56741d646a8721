import type { Catalog, ColorMatch } from '@/types/catalog.types';
import type { Lab } from '@/types/color.types';
import { findNearestRows } from '@/utils/catalog/find-nearest-rows';
import { getColorAtRow } from '@/utils/catalog/get-color-at-row';
import { getPaintLabs } from '@/utils/catalog/get-paint-labs';

interface NearestColorOptions {
  readonly limit: number;
  readonly brand?: string;
}

export function findNearestColors(
  catalog: Catalog,
  lab: Lab,
  { limit, brand }: NearestColorOptions,
): ColorMatch[] {
  const isEligible = (rowIndex: number): boolean =>
    !brand || catalog.brands[catalog.paints.brandIndexes[rowIndex]] === brand;
  return findNearestRows(getPaintLabs(catalog.paints), lab, limit, isEligible).map(
    ({ rowIndex, deltaE }) => ({ color: getColorAtRow(catalog, rowIndex), deltaE }),
  );
}
