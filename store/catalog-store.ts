import { create } from 'zustand';
import type { Catalog } from '@/types/catalog.types';

interface CatalogState {
  /** A catalog newer than the bundled one, which it replaces. */
  readonly downloadedCatalog: Catalog | null;
}

export const useCatalogStore = create<CatalogState>(() => ({ downloadedCatalog: null }));
