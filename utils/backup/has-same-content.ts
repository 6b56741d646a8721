import type { BackupRecordByCollection, CollectionName } from '@/types/backup.types';
import { RECORD_SCHEMAS } from '@/utils/backup/backup-schemas';

/** Compares the fields that a backup holds, apart from the logo. */
export function hasSameContent(
  name: CollectionName,
  imported: BackupRecordByCollection[CollectionName],
  stored: object,
): boolean {
  // Parsing strips the device's own fields and orders the keys as in `imported`.
  const storedJson = JSON.stringify(RECORD_SCHEMAS[name].parse(stored));
  return storedJson === JSON.stringify({ ...imported, logoPngBase64: undefined });
}
