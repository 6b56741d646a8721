import type { Catalog, ColorOfYearPick } from '@/types/catalog.types';
import type { ColorOfYear } from '@/types/discover.types';
import { findColorById } from '@/utils/catalog/find-color-by-id';

/** Drops repeated picks, and those whose paint `catalog` lacks or lists under another brand. */
export function resolvePicks(catalog: Catalog, picks: readonly ColorOfYearPick[]): ColorOfYear[] {
  const entryByKey = new Map<string, ColorOfYear>();
  for (const { brand, year, colorId } of picks) {
    const color = findColorById(catalog, colorId);
    if (color?.brand === brand) entryByKey.set(`${year} ${colorId}`, { year, color });
  }
  return [...entryByKey.values()];
}
