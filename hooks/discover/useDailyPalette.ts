import { useEffect } from 'react';
import { useLocalDate } from '@/hooks/discover/useLocalDate';
import { useCatalog } from '@/hooks/useCatalog';
import { useStoredValue } from '@/hooks/useStoredValue';
import { dailyPaletteStore } from '@/store/daily-palette-store';
import { tasteStore } from '@/store/taste-store';
import type { DailyPalette } from '@/types/discover.types';
import { createDailyPalette } from '@/utils/daily/create-daily-palette';
import { resolveDailyPalette } from '@/utils/daily/resolve-daily-palette';

/** Today's palette. It is stored when first shown, so later likes count from tomorrow. */
export function useDailyPalette(): DailyPalette {
  const catalog = useCatalog();
  const date = useLocalDate();
  const { likedColorIds } = useStoredValue(tasteStore);
  const storedPalette = resolveDailyPalette(catalog, useStoredValue(dailyPaletteStore), date);
  const palette = storedPalette ?? createDailyPalette(catalog, date, likedColorIds);
  const isStored = storedPalette !== null;

  useEffect(() => {
    if (!isStored) storeDailyPalette(palette);
  }, [isStored, palette]);
  return palette;
}

/** A failure loses no work of the user's: the same date and likes give the same palette again. */
function storeDailyPalette({ colors, ...details }: DailyPalette): void {
  dailyPaletteStore
    .updateValue(() => ({ ...details, colorIds: colors.map(({ id }) => id) }))
    .catch((error: unknown) => console.warn('Storing the daily palette failed', error));
}
