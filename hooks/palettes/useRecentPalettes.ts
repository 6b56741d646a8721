import { useRecords } from '@/hooks/useRecords';
import { paletteStore } from '@/store/palette-store';
import type { Palette } from '@/types/palette.types';
import { sortByRecentUse } from '@/utils/palettes/sort-by-recent-use';

/** Every palette, most recently changed first. As a hook, it sorts only when the store changes. */
export function useRecentPalettes(): readonly Palette[] {
  return sortByRecentUse(useRecords(paletteStore));
}
