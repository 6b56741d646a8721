import type { Catalog, CatalogColor } from '@/types/catalog.types';
import type { Lab } from '@/types/color.types';
import { findColorById } from '@/utils/catalog/find-color-by-id';
import { findNearestColors } from '@/utils/catalog/find-nearest-colors';

interface DistinctColorOptions {
  /** Paints that count as already used. Unknown ids are ignored. */
  readonly excludedIds?: Iterable<string>;
  readonly brand?: string;
}

/** These brands sell one palette, with the same names and codes but slightly different hex values. */
const SHARED_PALETTE_BRANDS = ['Vista Paint', 'Hallman Lindsay'];

/**
 * Maps each of `labs`, in order, to its nearest paint that duplicates no used one. The result is
 * shorter than `labs` only if no unused paint is left.
 */
export function findDistinctColors(
  catalog: Catalog,
  labs: readonly Lab[],
  { excludedIds = [], brand }: DistinctColorOptions = {},
): CatalogColor[] {
  const excludedColors = Array.from(excludedIds).flatMap((id) => findColorById(catalog, id) ?? []);
  const usedKeys = new Set(excludedColors.flatMap(listDuplicateKeys));

  return labs.flatMap((lab) => {
    const color = findNearestUnusedColor(catalog, lab, usedKeys, brand);
    if (!color) return [];
    listDuplicateKeys(color).forEach((key) => usedKeys.add(key));
    return color;
  });
}

function findNearestUnusedColor(
  catalog: Catalog,
  lab: Lab,
  usedKeys: ReadonlySet<string>,
  brand?: string,
): CatalogColor | null {
  for (let limit = 1; ; limit *= 4) {
    const matches = findNearestColors(catalog, lab, { limit, brand });
    const match = matches.find(
      ({ color }) => !listDuplicateKeys(color).some((key) => usedKeys.has(key)),
    );
    if (match) return match.color;
    if (matches.length < limit) return null;
  }
}

/** Two paints are duplicates when they share a key. */
function listDuplicateKeys({ brand, name, code, hex }: CatalogColor): string[] {
  if (!SHARED_PALETTE_BRANDS.includes(brand)) return [hex];
  return [hex, name.toLowerCase(), code].filter((key) => key !== '');
}
