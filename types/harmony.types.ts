import type { CatalogColor } from '@/types/catalog.types';

export type HarmonyKind = 'complementary' | 'analogous' | 'triadic' | 'tonal' | 'warm' | 'cool';

export interface HarmonyScheme {
  readonly kind: HarmonyKind;
  /** Without the base color. */
  readonly colors: readonly CatalogColor[];
}

export interface Harmony {
  readonly isNearNeutral: boolean;
  readonly schemes: readonly HarmonyScheme[];
}
