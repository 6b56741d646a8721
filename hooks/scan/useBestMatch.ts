import { useCatalog } from '@/hooks/useCatalog';
import type { ColorMatch } from '@/types/catalog.types';
import type { Scan } from '@/types/scan.types';
import { findNearestColors } from '@/utils/catalog/find-nearest-colors';

export function useBestMatch(scan: Scan): ColorMatch {
  const catalog = useCatalog();
  return findNearestColors(catalog, scan.lab, { limit: 1 })[0];
}
