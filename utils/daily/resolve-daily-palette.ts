import { PALETTE_ROLES } from '@/constants/mood/palette-roles';
import type { Catalog } from '@/types/catalog.types';
import type { DailyPalette, StoredDailyPalette } from '@/types/discover.types';
import { findColorById } from '@/utils/catalog/find-color-by-id';

/** Returns `null` unless `storedPalette` is for `date` and `catalog` has all of its paints. */
export function resolveDailyPalette(
  catalog: Catalog,
  storedPalette: StoredDailyPalette | null,
  date: string,
): DailyPalette | null {
  if (storedPalette?.date !== date) return null;
  const { colorIds, ...details } = storedPalette;
  const colors = colorIds.flatMap((id) => findColorById(catalog, id) ?? []);
  return colors.length === PALETTE_ROLES.length ? { ...details, colors } : null;
}
