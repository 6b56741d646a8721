import { create } from 'zustand';
import type { Catalog } from '@/types/catalog.types';
import { loadBundledCatalog } from '@/utils/catalog/load-bundled-catalog';

interface CatalogState {
  /** A catalog newer than the bundled one, which it replaces. */
  readonly downloadedCatalog: Catalog | null;
}

export const useCatalogStore = create<CatalogState>(() => ({ downloadedCatalog: null }));

/** Parses the bundled catalog on first use, so the first screen must not call it. */
export function getCurrentCatalog(): Catalog {
  return useCatalogStore.getState().downloadedCatalog ?? loadBundledCatalog();
}
