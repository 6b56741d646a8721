import type { Catalog } from '@/types/catalog.types';
import { CATALOG_FORMAT_VERSION } from '@/utils/catalog/catalog-format';

export const MAX_CATALOG_TEXT_LENGTH = 8_000_000;

export type CatalogParseResult =
  | { readonly status: 'parsed'; readonly catalog: Catalog }
  | {
      readonly status: 'invalid';
      readonly reason:
        'oversized' | 'malformed' | 'unsupported-version' | 'unsorted' | 'duplicate-ids';
    };

export async function parseCatalog(text: string): Promise<CatalogParseResult> {
  if (text.length > MAX_CATALOG_TEXT_LENGTH) return { status: 'invalid', reason: 'oversized' };
  try {
    const catalog: Catalog = JSON.parse(text);
    if (catalog.formatVersion !== CATALOG_FORMAT_VERSION)
      return { status: 'invalid', reason: 'unsupported-version' };
    return { status: 'parsed', catalog };
  } catch {
    return { status: 'invalid', reason: 'malformed' };
  }
}
