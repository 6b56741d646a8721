import { useSyncExternalStore } from 'react';
import type { RecordStore, StoredRecord } from '@/store/create-record-store';

/** Every record of `store`, newest first. */
export function useRecords<Item extends StoredRecord>(store: RecordStore<Item>): readonly Item[] {
  return useSyncExternalStore(store.subscribe, store.listRecords);
}
