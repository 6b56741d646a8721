import type { BackupRecordByCollection } from '@/types/backup.types';
import type { Palette } from '@/types/palette.types';
import type { Scan } from '@/types/scan.types';

export function isNewerPalette(imported: Palette, stored: Palette): boolean {
  return Date.parse(imported.updatedAt) > Date.parse(stored.updatedAt);
}

/** A retake keeps the id of the rough match that it replaces. */
export function isRetakenScan(imported: BackupRecordByCollection['scans'], stored: Scan): boolean {
  return imported.isCalibrated && !stored.isCalibrated;
}
