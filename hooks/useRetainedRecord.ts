import { useState } from 'react';
import { useRecord } from '@/hooks/useRecord';
import type { RecordStore, StoredRecord } from '@/store/create-record-store';

/**
 * `useRecord` for a screen that deletes its own record. Call the returned function before the
 * deletion, so that the screen does not render "Not found" during its exit transition.
 */
export function useRetainedRecord<Item extends StoredRecord>(
  store: RecordStore<Item>,
  id: string,
): readonly [record: Item | null, retainRecord: () => void] {
  const record = useRecord(store, id);
  const [retainedRecord, setRetainedRecord] = useState<Item | null>(null);
  return [record ?? retainedRecord, () => setRetainedRecord(record)];
}
