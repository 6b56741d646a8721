import { getCurrentCatalog } from '@/store/catalog-store';
import type { CatalogColor } from '@/types/catalog.types';
import { findColorById } from '@/utils/catalog/find-color-by-id';

/** Not a hook, so that a launch with nothing to schedule does not parse the catalog. */
export function readPaint(colorId: string): CatalogColor | null {
  return findColorById(getCurrentCatalog(), colorId);
}
