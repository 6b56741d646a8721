import { CamelCasePlugin, Kysely, MysqlDialect } from 'kysely';
import { createPool } from 'mysql2';
import { createPoolAdapter } from '@/server/database/create-pool-adapter';
import type { DatabaseSchema } from '@/server/database/schema.types';

export type Database = Kysely<DatabaseSchema>;

const CONNECT_TIMEOUT_MS = 3_000;
const QUERY_TIMEOUT_MS = 5_000;
const MAX_CONNECTION_COUNT = 10;
const MAX_QUEUED_QUERY_COUNT = 2_000;

/** Connects on first use, and again after a lost connection. */
export function openDatabase(databaseUrl: string, queryTimeoutMs = QUERY_TIMEOUT_MS): Database {
  const pool = createPool({
    uri: databaseUrl,
    charset: 'utf8mb4',
    timezone: 'Z',
    connectTimeout: CONNECT_TIMEOUT_MS,
    connectionLimit: MAX_CONNECTION_COUNT,
    queueLimit: MAX_QUEUED_QUERY_COUNT,
  });
  return new Kysely({
    dialect: new MysqlDialect({ pool: createPoolAdapter(pool, queryTimeoutMs) }),
    plugins: [new CamelCasePlugin()],
  });
}
