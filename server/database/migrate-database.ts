import { Migrator, type Migration } from 'kysely';
import { createSampleOrders } from '@/server/database/migrations/001-create-sample-orders';
import { openDatabase } from '@/server/database/open-database';

/** Append only: each deployed database records these names. */
const MIGRATIONS: Record<string, Migration> = {
  '001-create-sample-orders': createSampleOrders,
};

const MIGRATION_QUERY_TIMEOUT_MS = 60 * 60_000;

/** Safe to run from several processes at once: Kysely holds a database lock meanwhile. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const database = openDatabase(databaseUrl, MIGRATION_QUERY_TIMEOUT_MS);
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await migrator.migrateToLatest();
  await database.destroy();
  if (error) throw error;
}
