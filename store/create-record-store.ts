import type { ZodType } from 'zod';
import { createStore } from 'zustand/vanilla';
import { createPersistence, type Hydratable } from '@/store/create-persistence';
import type { Table } from '@/store/open-table';

export interface StoredRecord {
  readonly id: string;
  /** From `Date.prototype.toISOString`. */
  readonly createdAt: string;
}

/** A write changes memory only after storage has accepted it, and rejects otherwise. */
export interface RecordStore<Item extends StoredRecord> extends Hydratable {
  subscribe(listener: () => void): () => void;
  getRecord(id: string): Item | null;
  /** Newest first. The array keeps its identity until the next write. */
  listRecords(): readonly Item[];
  saveRecord(record: Item): Promise<void>;
  saveRecords(records: readonly Item[]): Promise<void>;
  /** Does nothing if the record no longer exists. */
  updateRecord(id: string, update: (record: Item) => Item): Promise<void>;
  deleteRecords(ids: readonly string[]): Promise<void>;
}

export function createRecordStore<Item extends StoredRecord>(
  name: string,
  schema: ZodType<Item>,
): RecordStore<Item> {
  // The map changes in place and one save never sorts the list, so saving stays fast at any size.
  const recordsById = new Map<string, Item>();
  let sortedRecords: readonly Item[] | null = null;
  const revisionStore = createStore(() => 0);

  const publishChange = (patchedRecords: readonly Item[] | null = null): void => {
    sortedRecords = patchedRecords;
    revisionStore.setState((revision) => revision + 1);
  };

  const { hydrate, runWrite } = createPersistence(name, schema, (records) => {
    recordsById.clear();
    for (const record of records.sort(compareByCreation)) recordsById.set(record.id, record);
    publishChange();
  });

  const writeRecords = async (table: Table<Item>, records: readonly Item[]): Promise<void> => {
    await table.writeRows(records.map((record) => [record.id, record]));
    const patchedRecords =
      sortedRecords && records.length === 1
        ? patchSortedRecords(sortedRecords, records[0], recordsById.get(records[0].id))
        : null;
    for (const record of records) recordsById.set(record.id, record);
    publishChange(patchedRecords);
  };

  return {
    hydrate,
    subscribe: revisionStore.subscribe,
    getRecord: (id) => recordsById.get(id) ?? null,
    listRecords: () =>
      (sortedRecords ??= [...recordsById.values()].sort(compareByCreation).reverse()),
    saveRecord: (record) => runWrite((table) => writeRecords(table, [record])),
    saveRecords: (records) => runWrite((table) => writeRecords(table, records)),
    updateRecord: (id, update) =>
      runWrite(async (table) => {
        const record = recordsById.get(id);
        if (record) await writeRecords(table, [update(record)]);
      }),
    deleteRecords: (ids) =>
      runWrite(async (table) => {
        await table.deleteRows(ids);
        for (const id of ids) recordsById.delete(id);
        publishChange();
      }),
  };
}

function compareByCreation(first: StoredRecord, second: StoredRecord): number {
  return Number(first.createdAt > second.createdAt) - Number(first.createdAt < second.createdAt);
}

/** Applies an edit, or adds the newest record. Returns null for a change that needs a sort. */
function patchSortedRecords<Item extends StoredRecord>(
  records: readonly Item[],
  record: Item,
  previousRecord: Item | undefined,
): Item[] | null {
  if (!previousRecord) {
    return record.createdAt >= (records[0]?.createdAt ?? '') ? [record].concat(records) : null;
  }
  if (previousRecord.createdAt !== record.createdAt) return null;
  const patchedRecords = records.slice();
  patchedRecords[records.indexOf(previousRecord)] = record;
  return patchedRecords;
}
