import type { ZodType } from 'zod';
import type { KeyValueStorage, StorageEntry } from '@/types/device.types';
import { splitIntoChunks } from '@/utils/records/split-into-chunks';

/** Stored with each row. A change to a stored shape raises it and migrates in `decodeRow`. */
const FORMAT_VERSION = 1;
const READ_BATCH_SIZE = 500;

/** The rows of one type, each under its own `<name>/<id>` key. Writes reject on failure. */
export interface Table<Row> {
  writeRows(rows: readonly (readonly [id: string, row: Row])[]): Promise<void>;
  deleteRows(ids: readonly string[]): Promise<void>;
}

interface OpenedTable<Row> {
  readonly table: Table<Row>;
  readonly rows: Row[];
  readonly unreadableCount: number;
}

/**
 * Reads and validates every row. It rejects if the storage cannot be read, so nothing can write
 * before a read has succeeded. An unreadable row stays in storage, and moves to
 * `unreadable/<key>` if its key is written again.
 */
export async function openTable<Row>(
  storage: KeyValueStorage,
  name: string,
  schema: ZodType<Row>,
): Promise<OpenedTable<Row>> {
  const keyPrefix = `${name}/`;
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  const rows: Row[] = [];
  const unreadableTextByKey = new Map<string, string>();

  for (const batchKeys of splitIntoChunks(keys, READ_BATCH_SIZE)) {
    for (const [key, value] of await storage.multiGet(batchKeys)) {
      const text = value ?? '';
      try {
        rows.push(decodeRow(text, schema));
      } catch {
        unreadableTextByKey.set(key, text);
      }
    }
  }

  const encodeEntries = ([id, row]: readonly [string, Row]): StorageEntry[] => {
    const key = keyPrefix + id;
    // Validating here keeps out a row that the next launch could not read.
    const entry = [
      key,
      JSON.stringify({ version: FORMAT_VERSION, data: schema.parse(row) }),
    ] as const;
    const unreadableText = unreadableTextByKey.get(key);
    return unreadableText === undefined ? [entry] : [[`unreadable/${key}`, unreadableText], entry];
  };

  // AsyncStorage throws on an empty batch.
  const table: Table<Row> = {
    async writeRows(newRows) {
      if (newRows.length > 0) await storage.multiSet(newRows.flatMap(encodeEntries));
    },
    async deleteRows(ids) {
      if (ids.length > 0) await storage.multiRemove(ids.map((id) => keyPrefix + id));
    },
  };
  return { table, rows, unreadableCount: unreadableTextByKey.size };
}

function decodeRow<Row>(text: string, schema: ZodType<Row>): Row {
  const { version, data } = JSON.parse(text) as { version: unknown; data: unknown };
  if (version !== FORMAT_VERSION) throw new Error(`Unsupported row format version ${version}`);
  return schema.parse(data);
}
