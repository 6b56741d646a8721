import { useSyncExternalStore } from 'react';
import type { RecordStore, StoredRecord } from '@/store/create-record-store';

/** Renders again only when this one record changes. */
export function useRecord<Item extends StoredRecord>(
  store: RecordStore<Item>,
  id: string | null | undefined,
): Item | null {
  return useSyncExternalStore(store.subscribe, () => (id ? store.getRecord(id) : null));
}
