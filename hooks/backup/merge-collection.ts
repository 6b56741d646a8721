import { NOUN_BY_COLLECTION } from '@/constants/backup';
import type { RecordStore, StoredRecord } from '@/store/create-record-store';
import type {
  BackupCollections,
  BackupRecordByCollection,
  CollectionName,
} from '@/types/backup.types';
import { hasSameContent } from '@/utils/backup/has-same-content';
import { splitIntoChunks } from '@/utils/records/split-into-chunks';
import { waitMilliseconds } from '@/utils/time/wait-milliseconds';

/** A store validates and serializes a batch synchronously, then awaits the device. */
const BATCH_SIZE = 100;

interface MergeResult {
  addedCount: number;
  replacedCount: number;
  keptLabels: string[];
}

interface MergeRule<Name extends CollectionName, Stored extends StoredRecord> {
  readonly name: Name;
  readonly store: RecordStore<Stored>;
  /** Without it, a stored record is never replaced. */
  readonly shouldReplace?: (imported: BackupRecordByCollection[Name], stored: Stored) => boolean;
  readonly saveRecords: (records: readonly BackupRecordByCollection[Name][]) => Promise<void>;
}

/** Merges by id and deletes nothing. After a rejection, a second call writes only what is left. */
export async function mergeCollection<Name extends CollectionName, Stored extends StoredRecord>(
  collections: BackupCollections,
  { name, store, shouldReplace, saveRecords }: MergeRule<Name, Stored>,
): Promise<MergeResult> {
  const result: MergeResult = { addedCount: 0, replacedCount: 0, keptLabels: [] };
  for (const batch of splitIntoChunks<BackupRecordByCollection[Name]>(
    collections[name],
    BATCH_SIZE,
  )) {
    const changedRecords: BackupRecordByCollection[Name][] = [];
    for (const imported of batch) {
      const stored = store.getRecord(imported.id);
      if (!stored || shouldReplace?.(imported, stored)) {
        changedRecords.push(imported);
        result[stored ? 'replacedCount' : 'addedCount']++;
      } else if (!hasSameContent(name, imported, stored)) {
        result.keptLabels.push(
          'name' in stored ? `“${stored.name}”` : `a ${NOUN_BY_COLLECTION[name]}`,
        );
      }
    }
    // Either branch yields to the event loop.
    await (changedRecords.length > 0 ? saveRecords(changedRecords) : waitMilliseconds(0));
  }
  return result;
}
