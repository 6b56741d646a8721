import type { Catalog, ColorOfYearPick } from '@/types/catalog.types';
import type { ColorOfYear } from '@/types/discover.types';
import { loadBundledColorsOfYear } from '@/utils/catalog/load-bundled-colors-of-year';
import { resolvePicks } from '@/utils/colors-of-year/resolve-picks';

/**
 * Every pick, by descending year and then by brand. `downloadedPicks` replace the bundled ones of
 * the same brand and year only, so a partial or outdated download hides nothing.
 */
export function listColorsOfYear(
  catalog: Catalog,
  downloadedPicks: readonly ColorOfYearPick[],
): ColorOfYear[] {
  const getKey = ({ year, color }: ColorOfYear): string => `${year} ${color.brand}`;
  const getBrandIndex = ({ color }: ColorOfYear): number => catalog.brands.indexOf(color.brand);

  const downloadedEntries = resolvePicks(catalog, downloadedPicks);
  const downloadedKeys = new Set(downloadedEntries.map(getKey));
  return resolvePicks(catalog, loadBundledColorsOfYear())
    .filter((entry) => !downloadedKeys.has(getKey(entry)))
    .concat(downloadedEntries)
    .sort(
      (first, second) => second.year - first.year || getBrandIndex(first) - getBrandIndex(second),
    );
}
