import { readFile } from 'node:fs/promises';
import { createConnection } from 'mysql2/promise';
import { createDatabase, createTemporaryDatabaseUrl, dropDatabase } from '@/dev/local-database';
import { migrateDatabase } from '@/server/database/migrate-database';
import { openDatabase } from '@/server/database/open-database';
import { runOrderCommand } from '@/server/operator/run-order-command';
import { getOrder, postOrder } from '@/test/server/order-requests';
import { setUpTestContext } from '@/test/server/set-up-test-context';

const context = setUpTestContext();
let databaseUrl;

beforeEach(async () => {
  databaseUrl = createTemporaryDatabaseUrl();
  await createDatabase(databaseUrl);
  context.addCleanup(() => dropDatabase(databaseUrl));
});

describe('an empty database', () => {
  it('accepts orders after two concurrent migrations', async () => {
    await Promise.all([migrateDatabase(databaseUrl), migrateDatabase(databaseUrl)]);

    const actual = await postOrder(await context.startServer({ databaseUrl }));

    expect(actual.status).toBe(201);
  });
});

describe('a migrated version 1 database', () => {
  let url;

  beforeEach(async () => {
    const connection = await createConnection({ uri: databaseUrl, multipleStatements: true });
    await connection.query(await readFile('test/server/fixtures/database-v1.sql', 'utf8'));
    await connection.end();
    await migrateDatabase(databaseUrl);
    url = await context.startServer({ databaseUrl });
  });

  it.each([
    ['1efe609120152f4fa062137e4ac60862', 'SL-18W85VB9', 'paid'],
    ['ee03a8120d9e78434511ad5d8044b6d3', 'SL-D5DS0JRY', 'shipped'],
    ['ae5178a124fb53a4359b4d56c59d0aef', 'SL-NCTXAR3R', 'failed'],
    ['60f7c441b1336bf1cec9c3f8b5b30ad6', 'SL-WH53FPAR', 'paying'],
  ])('returns order %s as %s, %s', async (id, orderNumber, status) => {
    const actual = await getOrder(url, id);

    expect(actual.body).toEqual({ id, orderNumber, status });
  });

  it.each([
    ['51d2abad970329d699e655fe6cd4b716', 'cs_test_9fd760d9-9c48-41b5-a5f6-8e4f668bbeb8'],
    ['5c1c14915f1aca001875ab1da580d1dc', 'cs_test_b68a2955-65e9-4292-9449-44c943876176'],
  ])('records a payment of the payable order %s', async (id, sessionId) => {
    context.stripe.sessions.push({
      id: sessionId,
      payment_status: 'paid',
      amount_total: 890,
      currency: 'usd',
    });

    const actual = await getOrder(url, id);

    expect(actual.body.status).toBe('paid');
  });

  it('resumes the pending order under its idempotency key', async () => {
    const actual = await postOrder(url, { key: 'key-pending' });

    expect(actual.body).toMatchObject({ orderNumber: 'SL-A2XMVF04', status: 'paying' });
  });

  it('lists the paid order with its exact name', async () => {
    const database = openDatabase(databaseUrl);
    context.addCleanup(() => database.destroy());

    const actual = await runOrderCommand(database, ['list']);

    expect(actual.output).toContain('Ship to:  Zoë O’Neil 🎨\n');
  });
});
