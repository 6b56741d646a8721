import { useCatalogStore } from '@/store/catalog-store';
import type { Catalog } from '@/types/catalog.types';
import { loadBundledCatalog } from '@/utils/catalog/load-bundled-catalog';

/** Parses the bundled catalog on first use, so the first screen must not call it. */
export function useCatalog(): Catalog {
  return useCatalogStore((state) => state.downloadedCatalog) ?? loadBundledCatalog();
}
