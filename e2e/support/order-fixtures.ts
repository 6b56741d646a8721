import type { Page } from '@playwright/test';
import { createTemporaryDatabaseUrl, dropDatabase } from '@/dev/local-database';
import type { AppDriver, LaunchOptions } from '@/e2e/support/app-driver';
import { test as appTest } from '@/e2e/support/fixtures';
import { openDatabase } from '@/server/database/open-database';
import { COLOR_ID, CONTACT } from '@/test/create-order';
import { spawnEntry } from '@/test/server/spawn-entry';

export const FORM_PATH = `/order-sample?colorId=${COLOR_ID}`;
export const ORDERS_URL_PATTERN = /\/sample-orders$/;

const FIELD_LABELS = {
  name: 'Full name',
  line1: 'Street address',
  city: 'City',
  region: 'State',
  postal: 'ZIP code',
  email: 'E-mail',
};

async function startOrderServer() {
  const databaseUrl = createTemporaryDatabaseUrl();
  const cleanups = [];
  const context = { databaseUrl, addCleanup: (cleanup) => cleanups.push(cleanup) };
  const { waitForUrl } = spawnEntry(context, ['dev/server.ts'], { FAKE_PAYMENT_DELAY_MS: '200' });
  const database = openDatabase(databaseUrl);
  return {
    database,
    getPort: async () => Number(new URL(await waitForUrl()).port),
    async stop() {
      for (const cleanup of cleanups) await cleanup();
      await database.destroy();
      await dropDatabase(databaseUrl);
    },
  };
}

export function createOrderFormDriver(page: Page) {
  const getField = (name: string) =>
    page.getByRole('textbox', { name: FIELD_LABELS[name], exact: true });
  return {
    getField,
    async fillContact(overrides = {}) {
      for (const [name, text] of Object.entries({ ...CONTACT, ...overrides })) {
        await getField(name).fill(text);
      }
    },
    async readContact() {
      const readEntry = async (name: string) => [name, await getField(name).inputValue()];
      return Object.fromEntries(await Promise.all(Object.keys(FIELD_LABELS).map(readEntry)));
    },
    tapPay: () => page.getByRole('button', { name: /^Pay \$/ }).click(),
    /** Submits a card on the hosted payment page. */
    submitCard: (name: 'Pay' | 'Decline') =>
      page.frameLocator('iframe').getByRole('button', { name }).click(),
  };
}

/** `test` with the dev server, on a free loopback port and a database of its own for each worker. */
export const test = appTest.extend({
  orderServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provide) => {
      const server = await startOrderServer();
      try {
        await provide({ database: server.database, port: await server.getPort() });
      } finally {
        await server.stop();
      }
    },
    { scope: 'worker' },
  ],

  app: async ({ app, orderServer }, provide) => {
    await orderServer.database.deleteFrom('sampleOrders').execute();
    const launch = (options: LaunchOptions = {}) =>
      app.launch({ ...options, dev: { ...options.dev, device: { apiPort: orderServer.port } } });
    await provide({ ...app, launch } satisfies AppDriver);
  },

  form: ({ page }, provide) => provide(createOrderFormDriver(page)),

  listServerOrders: ({ orderServer }, provide) =>
    provide(() =>
      orderServer.database.selectFrom('sampleOrders').selectAll().orderBy('createdAt').execute(),
    ),
});
