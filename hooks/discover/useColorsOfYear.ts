import { useCatalog } from '@/hooks/useCatalog';
import { useStoredValue } from '@/hooks/useStoredValue';
import { colorsOfYearStore } from '@/store/colors-of-year-store';
import type { ColorOfYear } from '@/types/discover.types';
import { listColorsOfYear } from '@/utils/colors-of-year/list-colors-of-year';

export function useColorsOfYear(): ColorOfYear[] {
  return listColorsOfYear(useCatalog(), useStoredValue(colorsOfYearStore));
}
