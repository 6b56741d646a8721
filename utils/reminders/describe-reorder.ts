import type { CatalogColor } from '@/types/catalog.types';
import { formatColorSubtitle } from '@/utils/catalog/format-color-subtitle';

const REORDER_PROMPT = 'Check your touch-up can, and reorder before it dries out.';

/** The text of a reminder's event and notification. `paint` is null if the catalog lacks it. */
export function describeReorder(paint: CatalogColor | null): { title: string; body: string } {
  if (!paint) return { title: 'Reorder your paint', body: REORDER_PROMPT };
  return {
    title: `Reorder ${paint.name}`,
    body: `${formatColorSubtitle(paint)}. ${REORDER_PROMPT}`,
  };
}
