import type { SpecContent } from '@/types/spec.types';

/** Paints plus rooms. About 200 pages, which the phone's web view lays out in one pass. */
export const MAX_SPEC_ENTRY_COUNT = 3000;

type SpecSizeStatus = 'printable' | 'empty' | 'too-large';

export function checkSpecSize({ palettes, rooms }: SpecContent): SpecSizeStatus {
  const entryCount = palettes.reduce((sum, { colorIds }) => sum + colorIds.length, rooms.length);
  if (entryCount === 0) return 'empty';
  return entryCount > MAX_SPEC_ENTRY_COUNT ? 'too-large' : 'printable';
}
