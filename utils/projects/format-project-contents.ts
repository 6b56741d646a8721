import { formatCount } from '@/utils/text/format-count';

/** Returns, for example, "2 palettes · 1 room". A count of zero is left out. */
export function formatProjectContents(paletteCount: number, roomCount: number): string {
  const parts = [
    paletteCount > 0 && formatCount(paletteCount, 'palette'),
    roomCount > 0 && formatCount(roomCount, 'room'),
  ];
  return parts.filter(Boolean).join(' · ') || 'Nothing added yet';
}
