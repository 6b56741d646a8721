import type { Palette } from '@/types/palette.types';

/** Returns a copy, ordered by descending `updatedAt`. */
export function sortByRecentUse(palettes: readonly Palette[]): Palette[] {
  return palettes.slice().sort((first, second) => {
    if (first.updatedAt === second.updatedAt) return 0;
    return first.updatedAt < second.updatedAt ? 1 : -1;
  });
}
