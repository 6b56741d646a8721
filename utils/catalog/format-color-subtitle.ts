import type { CatalogColor } from '@/types/catalog.types';

/**
 * The line under a paint's title, e.g. "Dunn-Edwards · DEC781". If the title already shows the
 * code, the collection replaces it.
 */
export function formatColorSubtitle({
  brand,
  name,
  code,
  collection,
}: Pick<CatalogColor, 'brand' | 'name' | 'code' | 'collection'>): string {
  const isUnnamed = name === `${brand} ${code}`;
  if (isUnnamed && collection) return `${collection} collection`;

  const isCodeInTitle = isUnnamed || name === code;
  const detail = isCodeInTitle ? collection : code;
  return detail ? `${brand} · ${detail}` : brand;
}
