import { createTemporaryDatabaseUrl, dropDatabase } from '@/dev/local-database';
import { CONTACT, getOrder, postOrder, sendRequest } from '@/test/server/order-requests';
import { spawnEntry } from '@/test/server/spawn-entry';
import { startDatabaseProxy } from '@/test/server/start-database-proxy';

const cleanups = [];
const context = {
  databaseUrl: createTemporaryDatabaseUrl(),
  addCleanup: (cleanup) => cleanups.push(cleanup),
};
let url;

async function postOrderWithEmail(email, changes) {
  return (await postOrder(url, { contact: { ...CONTACT, email }, ...changes })).body;
}

function submitCard(order, outcome) {
  return sendRequest(`${order.checkoutUrl}/${outcome}`, { method: 'POST' });
}

beforeAll(async () => {
  url = await spawnEntry(context, ['dev/server.ts'], { FAKE_PAYMENT_DELAY_MS: '0' }).waitForUrl();
});

afterAll(async () => {
  await Promise.all(cleanups.map((cleanup) => cleanup()));
  await dropDatabase(context.databaseUrl);
});

describe('the dev entry', () => {
  it.each([
    ['ada@example.com', 'paid'],
    ['declined@example.com', 'failed'],
    [' Declined@Example.com ', 'failed'],
    ['checkout@example.com', 'paying'],
  ])('answers an order from %j with %s', async (email, expectedStatus) => {
    const actual = await postOrderWithEmail(email);

    expect(actual.status).toBe(expectedStatus);
  });

  it('accepts a good card after a decline on its checkout page', async () => {
    const order = await postOrderWithEmail('checkout@example.com');

    const declinedPage = await submitCard(order, 'declined');
    const returnPage = await submitCard(order, 'paid');

    expect(declinedPage.body).toContain('Your card was declined.');
    expect(returnPage.body).toContain(`swatchlight://orders/${order.id}`);
    expect((await getOrder(url, order.id)).body.status).toBe('paid');
  });

  it('closes the checkout page of a replaced order', async () => {
    const order = await postOrderWithEmail('checkout@example.com');
    await postOrderWithEmail('ada@example.com', { replacesOrderId: order.id });

    await submitCard(order, 'paid');

    expect((await sendRequest(order.checkoutUrl)).body).toContain('This checkout is expired.');
  });

  it('allows requests from the browser preview', async () => {
    const actual = await postOrder(url, { headers: { origin: 'http://localhost:8081' } });

    expect(actual.headers.get('access-control-allow-origin')).toBe('*');
  });

  it('reports an unavailable database in one line', async () => {
    const proxy = await startDatabaseProxy(context);
    proxy.refuseConnections();

    const actual = await spawnEntry(context, ['dev/server.ts'], { DATABASE_URL: proxy.databaseUrl })
      .exit;

    expect(actual.output).toMatch(
      /^Sample orders are off: the database at .* is unavailable .*\n$/,
    );
  });
});
