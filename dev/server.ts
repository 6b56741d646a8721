import cors from '@fastify/cors';
import { z } from 'zod';
import { registerFakeCheckoutPage } from '@/dev/fakeCheckoutPage';
import { createFakePaymentProcessor } from '@/dev/fakePaymentProcessor';
import { createDatabase, LOCAL_SERVER_URL } from '@/dev/local-database';
import { buildServer } from '@/server/build-server';
import { migrateDatabase } from '@/server/database/migrate-database';
import { DependencyError } from '@/server/dependency-error';
import { exitWithError } from '@/server/exit-with-error';
import { databaseUrlSchema, parseEnvironment, portSchema } from '@/server/parse-environment';
import { runServer } from '@/server/run-server';

const environmentSchema = z.object({
  DATABASE_URL: databaseUrlSchema.default(`${LOCAL_SERVER_URL}/swatchlight_dev`),
  FAKE_PAYMENT_DELAY_MS: z.coerce.number('must be a non-negative number').min(0).default(500),
  // Every interface, so that a phone on the same network can connect.
  HOST: z.string().default('0.0.0.0'),
  PORT: portSchema,
});

async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await createDatabase(databaseUrl);
    await migrateDatabase(databaseUrl);
  } catch (error) {
    if (!(error instanceof DependencyError)) throw error;
    throw new Error(
      `Sample orders are off: the database at ${new URL(databaseUrl).host} is unavailable ` +
        `(${error.code}). Start MySQL or set DATABASE_URL, then run "npm run dev:server".`,
    );
  }
}

async function startDevServer(): Promise<void> {
  const settings = parseEnvironment(environmentSchema, process.env);
  await prepareDatabase(settings.DATABASE_URL);

  const paymentProcessor = createFakePaymentProcessor(settings.FAKE_PAYMENT_DELAY_MS);
  const server = await buildServer({
    databaseUrl: settings.DATABASE_URL,
    paymentProcessor,
    logger: { level: 'warn' },
  });
  await server.register(cors, { exposedHeaders: ['etag', 'retry-after'] });
  registerFakeCheckoutPage(server, paymentProcessor);
  const serverUrl = await runServer(server, settings.HOST, settings.PORT);
  console.log(`Order server listening at ${serverUrl}`);
}

startDevServer().catch(exitWithError);
