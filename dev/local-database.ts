import { randomBytes } from 'node:crypto';
import { sql, type RawBuilder } from 'kysely';
import { openDatabase } from '@/server/database/open-database';

export const LOCAL_SERVER_URL = 'mysql://root@127.0.0.1:3306';

const DDL_TIMEOUT_MS = 30_000;

/** Connects without selecting the database of `databaseUrl`, which might not exist. */
async function executeOnServer(
  databaseUrl: string,
  buildStatement: (databaseName: RawBuilder<unknown>) => RawBuilder<unknown>,
): Promise<void> {
  const url = new URL(databaseUrl);
  const databaseName = sql.id(decodeURIComponent(url.pathname.slice(1)));
  url.pathname = '';
  const connection = openDatabase(url.href, DDL_TIMEOUT_MS);
  try {
    await buildStatement(databaseName).execute(connection.withoutPlugins());
  } finally {
    await connection.destroy();
  }
}

export function createDatabase(databaseUrl: string): Promise<void> {
  return executeOnServer(databaseUrl, (name) => sql`create database if not exists ${name}`);
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return executeOnServer(databaseUrl, (name) => sql`drop database if exists ${name}`);
}

/** Returns the URL of a database that does not exist yet, on the server of `TEST_DATABASE_URL`. */
export function createTemporaryDatabaseUrl(): string {
  const url = new URL(process.env.TEST_DATABASE_URL || LOCAL_SERVER_URL);
  url.pathname = `/swatchlight_test_${randomBytes(8).toString('hex')}`;
  return url.href;
}
