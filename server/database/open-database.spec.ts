import { submitCard } from '@/dev/fakeStripeApi';
import { openDatabase } from '@/server/database/open-database';
import { listOrders } from '@/server/database/order-queries';
import { postOrder, postWebhook, sendRequest } from '@/test/server/order-requests';
import { setUpTestContext } from '@/test/server/set-up-test-context';
import { startDatabaseProxy } from '@/test/server/start-database-proxy';
import { waitUntil } from '@/test/server/wait-until';

const context = setUpTestContext();
let proxy;

beforeEach(async () => {
  proxy = await startDatabaseProxy(context);
});

describe('when the database is down', () => {
  let url;

  beforeEach(async () => {
    url = await context.startServer({ databaseUrl: proxy.databaseUrl });
  });

  it('answers 503 to an order without calling Stripe', async () => {
    proxy.refuseConnections();

    const actual = await postOrder(url);

    expect(actual).toMatchObject({ status: 503, body: { code: 'service_unavailable' } });
    expect(context.stripe.requests).toEqual([]);
  });

  it('withholds the payment page if its id cannot be stored', async () => {
    context.stripe.behavior.createDelayMs = 2000;
    const response = postOrder(url);
    await waitUntil(() => context.stripe.sessions[0]);
    proxy.refuseConnections();

    const actual = await response;

    expect(actual.body).toEqual({ code: 'service_unavailable', message: expect.any(String) });
    expect(await context.listStates()).toEqual(['pending']);
  });

  it('answers 503 to a webhook, so that Stripe redelivers it', async () => {
    await postOrder(url);
    submitCard(context.stripe.sessions[0], 'paid');
    proxy.refuseConnections();

    const actual = await postWebhook(url, 'checkout.session.completed', context.stripe.sessions[0]);

    expect(actual.status).toBe(503);
  });

  it.each([
    ['/health', 503],
    ['/colors-of-year', 200],
  ])('answers %s with %i', async (path, expectedStatus) => {
    proxy.refuseConnections();

    const actual = await sendRequest(url + path);

    expect(actual.status).toBe(expectedStatus);
  });

  it('recovers without a restart', async () => {
    await sendRequest(`${url}/health`);
    proxy.refuseConnections();
    await postOrder(url, { key: 'a' });
    proxy.acceptConnections();

    const actual = await postOrder(url, { key: 'a' });

    expect(actual.status).toBe(201);
  });
});

describe('when a connection stops responding', () => {
  it('times out the query and replaces the connection', async () => {
    const database = openDatabase(proxy.databaseUrl, 2000);
    context.addCleanup(() => database.destroy());
    await listOrders(database, 'paid');

    proxy.stallOpenConnections();

    await expect(listOrders(database, 'paid')).rejects.toThrow('PROTOCOL_SEQUENCE_TIMEOUT');
    await expect(listOrders(database, 'paid')).resolves.toEqual([]);
  });
});
