import { getCurrentCatalog, useCatalogStore } from '@/store/catalog-store';
import type { Catalog } from '@/types/catalog.types';

export function useCatalog(): Catalog {
  return useCatalogStore(getCurrentCatalog);
}
