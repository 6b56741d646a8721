import type { Catalog } from '@/types/catalog.types';
import { getRowIndexById } from '@/utils/catalog/get-row-index-by-id';

type CatalogReplacementCheck =
  | { readonly status: 'accepted' }
  | { readonly status: 'not-newer' }
  | { readonly status: 'missing-ids'; readonly missingIds: readonly string[] };

/**
 * `candidate` may replace `current` only if its revision is higher and it keeps every id, because
 * saved palettes store ids. Apply it to a download, and to a cached download against the bundled
 * catalog, which an app update may have made the newer one.
 */
export function checkCatalogReplacement(
  current: Catalog,
  candidate: Catalog,
): CatalogReplacementCheck {
  if (candidate.revision <= current.revision) return { status: 'not-newer' };
  const candidateRowIndexById = getRowIndexById(candidate.paints);
  const missingIds = current.paints.ids.filter((id) => !candidateRowIndexById.has(id));
  return missingIds.length > 0 ? { status: 'missing-ids', missingIds } : { status: 'accepted' };
}
