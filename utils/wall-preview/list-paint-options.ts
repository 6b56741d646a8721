import type { Catalog, CatalogColor } from '@/types/catalog.types';
import type { Palette } from '@/types/palette.types';
import { findColorById } from '@/utils/catalog/find-color-by-id';
import { getColorAtRow } from '@/utils/catalog/get-color-at-row';

const MAX_OPTION_COUNT = 40;
const MIN_OPTION_COUNT = 10;

interface PaintSources {
  readonly initialPaints: readonly CatalogColor[];
  readonly palettes: readonly Palette[];
  /** Pads the list for a user with few saved colors. */
  readonly suggestions: readonly CatalogColor[];
}

/** Returns the color switcher's paints, each once, in the order of their sources. Never empty. */
export function listPaintOptions(
  catalog: Catalog,
  { initialPaints, palettes, suggestions }: PaintSources,
): CatalogColor[] {
  const options = new Map(initialPaints.map((paint) => [paint.id, paint]));
  for (const colorId of palettes.flatMap(({ colorIds }) => colorIds)) {
    if (options.size >= MAX_OPTION_COUNT) break;
    const paint = options.get(colorId) ?? findColorById(catalog, colorId);
    if (paint) options.set(colorId, paint);
  }
  for (const paint of suggestions) {
    if (options.size < MIN_OPTION_COUNT) options.set(paint.id, paint);
  }
  return options.size > 0 ? [...options.values()] : [getColorAtRow(catalog, 0)];
}
