import type { Scan } from '@/types/scan.types';

/** An imported scan has none, or importing a file repeatedly would give unlimited free scans. */
export function hasFreeRetake({ isCalibrated, isImported }: Scan): boolean {
  return !isCalibrated && !isImported;
}
