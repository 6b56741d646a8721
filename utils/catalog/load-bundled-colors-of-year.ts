import type { ColorOfYearPick } from '@/types/catalog.types';

/** Sorted by descending year, then in the order of `BRANDS`. */
export function loadBundledColorsOfYear(): ColorOfYearPick[] {
  return require('@/assets/catalog/colors-of-year.json');
}
