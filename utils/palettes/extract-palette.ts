import { PHOTO_COLOR_COUNT } from '@/constants/palettes';
import type { Catalog, CatalogColor } from '@/types/catalog.types';
import type { PixelImage } from '@/types/image.types';
import { findDistinctColors } from '@/utils/catalog/find-distinct-colors';
import { clusterColors } from '@/utils/palettes/cluster-colors';
import { createLabHistogram } from '@/utils/palettes/create-lab-histogram';
import { samplePixels } from '@/utils/palettes/sample-pixels';

/**
 * Five distinct paints for an image of any size, by descending area, or none if it is fully
 * transparent. The same image always gives the same paints. Throws a `RangeError` if the length
 * of `image.data` does not fit its size.
 */
export function extractPalette(catalog: Catalog, image: PixelImage): CatalogColor[] {
  const pixels = samplePixels(image);
  if (pixels.length === 0) return [];

  const centroids = clusterColors(createLabHistogram(pixels), PHOTO_COLOR_COUNT);
  // An image with few colors repeats its centroids, and each repeat gets the next nearest paint.
  const labs = Array.from(
    { length: PHOTO_COLOR_COUNT },
    (_, index) => centroids[index % centroids.length],
  );
  return findDistinctColors(catalog, labs);
}
