import { MAX_PALETTE_COLOR_COUNT, PALETTE_LIMIT_MESSAGE } from '@/constants/palettes';
import type { Palette } from '@/types/palette.types';
import { formatCount } from '@/utils/text/format-count';

interface ColorAddition {
  readonly status: 'accepted' | 'duplicate' | 'over-limit';
  /** What to tell the user. */
  readonly message: string;
}

/** Decides whether `colorIds` can be added. They are added all together or not at all. */
export function planColorAddition(palette: Palette, colorIds: readonly string[]): ColorAddition {
  const { name } = palette;
  const totalCount = new Set([...palette.colorIds, ...colorIds]).size;
  const newCount = totalCount - palette.colorIds.length;

  if (newCount === 0) return { status: 'duplicate', message: `Already in ${name}` };
  if (totalCount > MAX_PALETTE_COLOR_COUNT) {
    return { status: 'over-limit', message: PALETTE_LIMIT_MESSAGE };
  }
  const hasDuplicates = newCount < new Set(colorIds).size;
  return {
    status: 'accepted',
    message: hasDuplicates
      ? `Saved ${formatCount(newCount, 'color')} to ${name}. It already had the rest.`
      : `Saved to ${name}`,
  };
}
