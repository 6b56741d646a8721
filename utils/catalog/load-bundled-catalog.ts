import type { Catalog } from '@/types/catalog.types';

/** Evaluates the JSON on the first call, not at startup; the module cache memoizes it. */
export function loadBundledCatalog(): Catalog {
  return require('@/assets/catalog/catalog.json');
}
