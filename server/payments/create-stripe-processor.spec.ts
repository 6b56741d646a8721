import { postOrder } from '@/test/server/order-requests';
import { setUpTestContext } from '@/test/server/set-up-test-context';

const APP_TIMEOUT_MS = 15_000;
const context = setUpTestContext();

describe('when Stripe fails', () => {
  it.each(['connection_reset', 'no_response', 'slow_body', 'server_error'])(
    'answers 503 before the app times out, and records no decline, on %s',
    async (fault) => {
      const url = await context.startServer();
      context.stripe.behavior.fault = fault;

      const actual = await postOrder(url, { signal: AbortSignal.timeout(APP_TIMEOUT_MS) });

      expect(actual).toMatchObject({ status: 503, body: { code: 'service_unavailable' } });
      expect(await context.listStates()).toEqual(['pending']);
    },
  );

  it.each([
    ['reuses the Stripe key', 'connection_reset', 1],
    ['uses a new Stripe key', 'server_error', 2],
  ])('%s for a retry after %s', async (_title, fault, expectedKeyCount) => {
    const url = await context.startServer();
    context.stripe.behavior.fault = fault;
    await postOrder(url, { key: 'a' });
    context.stripe.behavior.fault = undefined;

    await postOrder(url, { key: 'a' });

    const stripeKeys = new Set(context.stripe.requests.map((request) => request.idempotencyKey));
    expect(stripeKeys.size).toBe(expectedKeyCount);
    expect(await context.listStates()).toEqual(['open']);
  });

  it('uses a new Stripe key once a deployment has changed the session parameters', async () => {
    await postOrder(await context.startServer(), { key: 'a' });
    const pendingValues = { state: 'pending', checkoutId: null, checkoutUrl: null };
    await context.database.updateTable('sampleOrders').set(pendingValues).execute();
    const url = await context.startServer({ returnUrl: 'https://moved.test/payment-return' });
    await postOrder(url, { key: 'a' });

    const actual = await postOrder(url, { key: 'a' });

    expect(actual.body.checkoutUrl).toBe(context.stripe.sessions[1].url);
  });

  it('answers 503 before the app times out when a call never settles', async () => {
    const url = await context.startServer({
      paymentProcessor: { createCheckout: () => new Promise(() => {}) },
    });

    const actual = await postOrder(url, { signal: AbortSignal.timeout(APP_TIMEOUT_MS) });

    expect(actual).toMatchObject({ status: 503, body: { code: 'service_unavailable' } });
  });
});
