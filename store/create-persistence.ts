import { Mutex } from 'async-mutex';
import type { ZodType } from 'zod';
import { openTable, type Table } from '@/store/open-table';
import type { KeyValueStorage } from '@/types/device.types';

export interface Hydratable {
  /** Loads the stored rows, and resolves to the number that were unreadable. */
  hydrate(storage: KeyValueStorage): Promise<number>;
}

interface Persistence<Row> extends Hydratable {
  /** Runs `write` after every earlier one, so that no update reads stale state. */
  runWrite(write: (table: Table<Row>) => Promise<void>): Promise<void>;
}

export function createPersistence<Row>(
  name: string,
  schema: ZodType<Row>,
  onHydrate: (rows: Row[], unreadableCount: number) => void,
): Persistence<Row> {
  const mutex = new Mutex();
  let openedTable: Table<Row> | null = null;
  return {
    hydrate: (storage) =>
      mutex.runExclusive(async () => {
        openedTable = null;
        const { table, rows, unreadableCount } = await openTable(storage, name, schema);
        openedTable = table;
        onHydrate(rows, unreadableCount);
        return unreadableCount;
      }),
    runWrite: (write) =>
      mutex.runExclusive(() => {
        if (!openedTable)
          throw new Error(`Store "${name}" was written before a successful hydrate`);
        return write(openedTable);
      }),
  };
}
