import { submitCard } from '@/dev/fakeStripeApi';
import { getOrder, postOrder, postWebhook } from '@/test/server/order-requests';
import { setUpTestContext } from '@/test/server/set-up-test-context';
import { waitUntil } from '@/test/server/wait-until';

const context = setUpTestContext();
let url;
let order;
let session;

beforeEach(async () => {
  url = await context.startServer();
  order = (await postOrder(url)).body;
  [session] = context.stripe.sessions;
});

describe('a status read', () => {
  it('returns the same payment page while the order is unpaid', async () => {
    const actual = await getOrder(url, order.id);

    expect(actual.body).toEqual(order);
  });

  it('finds a payment whose webhook was lost', async () => {
    submitCard(session, 'paid');

    const actual = await getOrder(url, order.id);

    expect(actual.body).toEqual({ id: order.id, orderNumber: order.orderNumber, status: 'paid' });
  });

  it('reports a decline as failed and still payable', async () => {
    submitCard(session, 'declined');

    const actual = await getOrder(url, order.id);

    expect(actual.body).toMatchObject({ status: 'failed', checkoutUrl: order.checkoutUrl });
  });

  it('reports failed, then paid, for a decline followed by a good card', async () => {
    submitCard(session, 'declined');
    const afterDecline = await getOrder(url, order.id);
    submitCard(session, 'paid');

    const afterPayment = await getOrder(url, order.id);

    expect([afterDecline.body.status, afterPayment.body.status]).toEqual(['failed', 'paid']);
  });

  it.each([
    ['expired', 'failed'],
    ['complete', 'paying'],
  ])('reports an unpaid %s session as %s, without a page', async (sessionStatus, status) => {
    session.status = sessionStatus;

    const actual = await getOrder(url, order.id);

    expect(actual.body).toEqual({ id: order.id, orderNumber: order.orderNumber, status });
  });

  it.each([{ amount_total: 1 }, { currency: 'mxn' }])(
    'withholds paid from a payment with %j',
    async (changes) => {
      submitCard(Object.assign(session, changes), 'paid');

      const actual = await getOrder(url, order.id);

      expect(actual.body.status).toBe('paying');
      expect(await context.listStates()).toEqual(['amount_mismatch']);
    },
  );

  it('answers 503, not a stored decline, while Stripe is down', async () => {
    submitCard(session, 'declined');
    await getOrder(url, order.id);
    submitCard(session, 'paid');
    context.stripe.behavior.fault = 'connection_reset';

    const actual = await getOrder(url, order.id);

    expect(actual.status).toBe(503);
  });

  it('does not need Stripe for a paid order', async () => {
    submitCard(session, 'paid');
    await getOrder(url, order.id);
    context.stripe.behavior.fault = 'connection_reset';

    const actual = await getOrder(url, order.id);

    expect(actual.body.status).toBe('paid');
  });
});

describe('a webhook', () => {
  it('records a decline from the PaymentIntent metadata', async () => {
    submitCard(session, 'declined');

    await postWebhook(url, 'payment_intent.payment_failed', session.payment_intent);

    expect(await context.listStates()).toEqual(['declined']);
  });

  it('records an expired session', async () => {
    session.status = 'expired';

    await postWebhook(url, 'checkout.session.expired', session);

    expect(await context.listStates()).toEqual(['expired']);
  });

  it('records a payment once when it is delivered 10 times concurrently', async () => {
    submitCard(session, 'paid');

    const responses = await Promise.all(
      Array.from({ length: 10 }, () => postWebhook(url, 'checkout.session.completed', session)),
    );

    expect(responses.map((response) => response.status)).toEqual(Array(10).fill(200));
    expect(await context.listStates()).toEqual(['paid']);
    expect(context.logText.match(/"state":"paid"/g)).toHaveLength(1);
  });

  it('does not downgrade a payment when an earlier decline finishes later', async () => {
    submitCard(session, 'declined');
    const requestCount = context.stripe.requests.length;
    context.stripe.behavior.retrieveDelayMs = 1000;
    const lateWebhook = postWebhook(url, 'payment_intent.payment_failed', session.payment_intent);
    await waitUntil(() => context.stripe.requests.length > requestCount);
    context.stripe.behavior.retrieveDelayMs = 0;
    submitCard(session, 'paid');

    await postWebhook(url, 'checkout.session.completed', session);
    await lateWebhook;

    expect(await context.listStates()).toEqual(['paid']);
  });

  it('does not return a shipped order to the shipping list', async () => {
    submitCard(session, 'paid');
    await context.database.updateTable('sampleOrders').set({ state: 'shipped' }).execute();

    await postWebhook(url, 'checkout.session.completed', session);

    expect(await context.listStates()).toEqual(['shipped']);
  });

  it('takes the payment status from Stripe, not from the event', async () => {
    await postWebhook(url, 'checkout.session.completed', { ...session, payment_status: 'paid' });

    expect(await context.listStates()).toEqual(['open']);
  });

  it.each([
    ['another secret', { secret: 'whsec_other' }],
    ['an old timestamp', { timestamp: 1_700_000_000 }],
  ])('answers 400 and changes nothing when signed with %s', async (_title, signatureOptions) => {
    submitCard(session, 'paid');

    const actual = await postWebhook(url, 'checkout.session.completed', session, signatureOptions);

    expect(actual).toMatchObject({ status: 400, body: { code: 'invalid_signature' } });
    expect(await context.listStates()).toEqual(['open']);
  });

  it('answers 400 without a body or signature', async () => {
    const actual = await fetch(`${url}/payment-webhook`, { method: 'POST' });

    expect(actual.status).toBe(400);
  });

  it.each([
    ['customer.created', { id: 'cus_1' }],
    ['checkout.session.completed', { client_reference_id: null }],
    ['checkout.session.completed', { client_reference_id: 'café-42' }],
    ['checkout.session.completed', { client_reference_id: '0'.repeat(32) }],
    ['payment_intent.payment_failed', { metadata: {} }],
  ])('answers 200 and changes nothing for an unrelated %s %j', async (type, object) => {
    submitCard(session, 'paid');

    const actual = await postWebhook(url, type, object);

    expect(actual.status).toBe(200);
    expect(await context.listStates()).toEqual(['open']);
  });
});
