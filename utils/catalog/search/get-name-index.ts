import type { PaintColumns } from '@/types/catalog.types';
import { memoizeByIdentity } from '@/utils/catalog/memoize-by-identity';
import { createLineIndex, type LineIndex } from '@/utils/catalog/search/line-index';
import { normalizeSearchText } from '@/utils/catalog/search/normalize-search-text';

/** Normalized names with a space on both sides of every word: ` sea salt `. */
export const getNameIndex = memoizeByIdentity(({ names }: PaintColumns): LineIndex =>
  createLineIndex(normalizeSearchText(` ${names.join(' \n ')} `).replace(/ {2,}/g, ' ')),
);
