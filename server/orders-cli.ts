import { z } from 'zod';
import { openDatabase } from '@/server/database/open-database';
import { exitWithError } from '@/server/exit-with-error';
import { runOrderCommand } from '@/server/operator/run-order-command';
import { databaseUrlSchema, parseEnvironment } from '@/server/parse-environment';

async function runCli(): Promise<void> {
  const settings = parseEnvironment(z.object({ DATABASE_URL: databaseUrlSchema }), process.env);
  const database = openDatabase(settings.DATABASE_URL);
  const { exitCode, output } = await runOrderCommand(database, process.argv.slice(2));
  console[exitCode === 0 ? 'log' : 'error'](output);
  process.exitCode = exitCode;
  await database.destroy();
}

runCli().catch(exitWithError);
