import { MAX_LIKED_COLOR_COUNT } from '@/constants/palettes';
import type { TasteProfile } from '@/types/palette.types';

/** Moves `colorIds` to the newest end, and drops the oldest likes beyond the limit. */
export function appendLikedColors(taste: TasteProfile, colorIds: readonly string[]): TasteProfile {
  const newIds = new Set(colorIds);
  const olderIds = taste.likedColorIds.filter((colorId) => !newIds.has(colorId));
  return { likedColorIds: [...olderIds, ...newIds].slice(-MAX_LIKED_COLOR_COUNT) };
}
