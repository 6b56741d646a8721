import type { Catalog } from '@/types/catalog.types';
import { findColorById } from '@/utils/catalog/find-color-by-id';

/** The hex values of the first `limit` of `colorIds`, without those that the catalog lacks. */
export function listColorHexes(
  catalog: Catalog,
  colorIds: readonly string[],
  limit: number,
): string[] {
  return colorIds.slice(0, limit).flatMap((colorId) => findColorById(catalog, colorId)?.hex ?? []);
}
