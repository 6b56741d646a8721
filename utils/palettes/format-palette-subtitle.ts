import type { Palette, PaletteSource } from '@/types/palette.types';
import { formatCount } from '@/utils/text/format-count';

const SOURCE_LABELS: Record<PaletteSource, string | null> = {
  manual: null,
  photo: 'From a photo',
  mood: 'From a mood',
  daily: 'Daily palette',
};

/** Returns, for example, "4 colors · Maple Street". Without a project it names the source. */
export function formatPaletteSubtitle({ colorIds, source }: Palette, projectName?: string): string {
  const count = colorIds.length === 0 ? 'No colors yet' : formatCount(colorIds.length, 'color');
  const detail = projectName ?? SOURCE_LABELS[source];
  return detail ? `${count} · ${detail}` : count;
}
