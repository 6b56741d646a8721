import { useCatalog } from '@/hooks/useCatalog';
import type { CatalogColor } from '@/types/catalog.types';
import { findColorById } from '@/utils/catalog/find-color-by-id';

/** Returns null if `colorId` is absent or the catalog lacks it. */
export function usePaint(colorId: string | undefined): CatalogColor | null {
  const catalog = useCatalog();
  return colorId ? findColorById(catalog, colorId) : null;
}
