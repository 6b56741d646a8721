import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useCatalog } from '@/hooks/useCatalog';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useServices } from '@/hooks/useServices';
import { colorsOfYearStore } from '@/store/colors-of-year-store';
import { resolvePicks } from '@/utils/colors-of-year/resolve-picks';

const STALE_TIME_MS = 60 * 60 * 1000;

/** Downloads the picks when the screen gains focus. A failure keeps the stored ones, silently. */
export function useColorsOfYearRefresh(): void {
  const { api } = useServices();
  const catalog = useCatalog();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  useQuery({
    queryKey: ['colors-of-year'],
    queryFn: async () => {
      const picks = await api.fetchColorsOfYear();
      if (resolvePicks(catalog, picks).length > 0) await colorsOfYearStore.updateValue(() => picks);
      return picks;
    },
    enabled: isFocused && isForeground,
    staleTime: STALE_TIME_MS,
    retry: false,
  });
}
