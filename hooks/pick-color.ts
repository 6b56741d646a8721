import { router } from 'expo-router';
import type { CatalogColor } from '@/types/catalog.types';

let resolvePendingPick: ((color: CatalogColor | null) => void) | null = null;

/** Opens the paint search, and resolves to the chosen paint, or to null if the user goes back. */
export function pickColor(): Promise<CatalogColor | null> {
  settleColorPick(null);
  router.navigate({ pathname: '/search', params: { mode: 'pick' } });
  return new Promise((resolve) => {
    resolvePendingPick = resolve;
  });
}

export function settleColorPick(color: CatalogColor | null): void {
  resolvePendingPick?.(color);
  resolvePendingPick = null;
}
