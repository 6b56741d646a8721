import { startFakeStripeApi } from '@/dev/fakeStripeApi';
import { createDatabase, createTemporaryDatabaseUrl, dropDatabase } from '@/dev/local-database';
import { buildServer } from '@/server/build-server';
import { migrateDatabase } from '@/server/database/migrate-database';
import { openDatabase } from '@/server/database/open-database';
import { createStripeProcessor } from '@/server/payments/create-stripe-processor';
import { WEBHOOK_SECRET } from '@/test/server/order-requests';

/** Gives a test file its own database, and each test an empty table and a new fake of Stripe. */
export function setUpTestContext() {
  const databaseUrl = createTemporaryDatabaseUrl();
  const database = openDatabase(databaseUrl);
  const cleanups = [];
  const context = {
    databaseUrl,
    database,
    stripe: undefined,
    logText: '',
    addCleanup: (cleanup) => cleanups.unshift(cleanup),
    listRows: () => database.selectFrom('sampleOrders').selectAll().orderBy('createdAt').execute(),
    listStates: async () => (await context.listRows()).map((row) => row.state),
    /** Starts the server in this process, with the real Stripe SDK, and returns its URL. */
    async startServer({ returnUrl = 'https://orders.test/payment-return', ...options } = {}) {
      const server = await buildServer({
        databaseUrl,
        paymentProcessor: createStripeProcessor({
          secretKey: 'sk_test_key',
          webhookSecret: WEBHOOK_SECRET,
          returnUrl,
          clientConfig: context.stripe.clientConfig,
        }),
        logger: { level: 'trace', stream: { write: (line) => (context.logText += line) } },
        ...options,
      });
      context.addCleanup(() => server.close());
      return server.listen({ host: '127.0.0.1', port: 0 });
    },
  };

  beforeAll(async () => {
    await createDatabase(databaseUrl);
    await migrateDatabase(databaseUrl);
  });
  beforeEach(async () => {
    await database.deleteFrom('sampleOrders').execute();
    context.logText = '';
    context.stripe = await startFakeStripeApi();
    context.addCleanup(context.stripe.close);
  });
  afterEach(async () => {
    for (const cleanup of cleanups.splice(0)) await cleanup();
  });
  afterAll(async () => {
    await database.destroy();
    await dropDatabase(databaseUrl);
  });
  return context;
}
