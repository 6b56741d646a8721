import { useCatalogStore } from '@/store/catalog-store';
import type { CatalogColor } from '@/types/catalog.types';
import { findColorById } from '@/utils/catalog/find-color-by-id';
import { loadBundledCatalog } from '@/utils/catalog/load-bundled-catalog';

/** Not a hook, so that a launch with nothing to schedule does not parse the catalog. */
export function readPaint(colorId: string): CatalogColor | null {
  return findColorById(
    useCatalogStore.getState().downloadedCatalog ?? loadBundledCatalog(),
    colorId,
  );
}
