import { submitCard } from '@/dev/fakeStripeApi';
import { CONTACT, getOrder, postOrder } from '@/test/server/order-requests';
import { setUpTestContext } from '@/test/server/set-up-test-context';
import { waitUntil } from '@/test/server/wait-until';

const context = setUpTestContext();
let url;

beforeEach(async () => {
  url = await context.startServer();
});

describe('a new order', () => {
  it('returns a random id, an order number and the payment page', async () => {
    const actual = await postOrder(url);

    expect(actual.status).toBe(201);
    expect(actual.body).toEqual({
      id: expect.stringMatching(/^[0-9a-f]{32}$/),
      orderNumber: expect.stringMatching(/^SL-[0-9A-Z]{8}$/),
      status: 'paying',
      checkoutUrl: context.stripe.sessions[0].url,
    });
  });

  it('asks Stripe for a card payment of $8.90 that names the order', async () => {
    const { body: order } = await postOrder(url);

    expect(context.stripe.sessions[0].createParams).toMatchObject({
      mode: 'payment',
      'allowed_payment_method_types[0]': 'card',
      'line_items[0][quantity]': '1',
      'line_items[0][price_data][unit_amount]': '890',
      'line_items[0][price_data][currency]': 'usd',
      client_reference_id: order.id,
      'payment_intent_data[metadata][order_id]': order.id,
      success_url: `https://orders.test/payment-return?orderId=${order.id}`,
    });
  });

  it.each([
    ['postal', '02134-1234', '02134-1234'],
    ['name', 'Zoë O’Neil 🎨', 'Zoë O’Neil 🎨'],
    ['email', ' A@Example.com ', 'A@Example.com'],
    ['region', 'Calif.', 'CA'],
    ['line1', `1 O'Hare \\ "B"? -- <i>`, `1 O'Hare \\ "B"? -- <i>`],
    ['city', '漢'.repeat(100), '漢'.repeat(100)],
  ])('stores the %s %j', async (field, text, expected) => {
    await postOrder(url, { contact: { ...CONTACT, [field]: text } });

    expect(await context.listRows()).toMatchObject([{ [field]: expected }]);
  });
});

describe('Idempotency-Key', () => {
  it('creates one order and one payment page for a double tap', async () => {
    context.stripe.behavior.createDelayMs = 100;

    const [first, second] = await Promise.all([
      postOrder(url, { key: 'a' }),
      postOrder(url, { key: 'a' }),
    ]);

    expect(second.body).toEqual(first.body);
    expect(await context.listStates()).toEqual(['open']);
    expect(context.stripe.sessions).toHaveLength(1);
  });

  it('returns the same order to a retry after a client timeout', async () => {
    context.stripe.behavior.createDelayMs = 500;
    const controller = new AbortController();
    const abortedRequest = postOrder(url, { key: 'a', signal: controller.signal });
    const session = await waitUntil(() => context.stripe.sessions[0]);
    controller.abort();
    await Promise.allSettled([abortedRequest]);

    const actual = await postOrder(url, { key: 'a' });

    expect(actual.body).toMatchObject({ id: session.client_reference_id, status: 'paying' });
    expect(context.stripe.sessions).toHaveLength(1);
  });

  it('returns the same payment page after the browser was closed', async () => {
    const { body: expected } = await postOrder(url, { key: 'a' });

    const actual = await postOrder(url, { key: 'a' });

    expect(actual).toMatchObject({ status: 200, body: expected });
  });

  it('returns the current status to a retry after payment', async () => {
    const { body: order } = await postOrder(url, { key: 'a' });
    submitCard(context.stripe.sessions[0], 'paid');

    const actual = await postOrder(url, { key: 'a' });

    expect(actual.body).toEqual({ id: order.id, orderNumber: order.orderNumber, status: 'paid' });
  });

  it('returns the order to a retry after the price and the catalog changed', async () => {
    const { body: order } = await postOrder(url, { key: 'a' });
    const earlierValues = { amountCents: 790, colorId: 'discontinued' };
    await context.database.updateTable('sampleOrders').set(earlierValues).execute();

    const actual = await postOrder(url, { key: 'a', ...earlierValues });

    expect(actual.body.id).toBe(order.id);
  });

  it.each([
    { contact: { ...CONTACT, line1: '14 Elm St' } },
    { colorId: 'sherwin-williams-sw-6244' },
    { amountCents: 1 },
    { replacesOrderId: '0'.repeat(32) },
  ])('answers 409 and changes nothing for the same key with %j', async (changes) => {
    await postOrder(url, { key: 'a' });
    const expectedRows = await context.listRows();

    const actual = await postOrder(url, { key: 'a', ...changes });

    expect(actual).toMatchObject({ status: 409, body: { code: 'idempotency_conflict' } });
    expect(await context.listRows()).toEqual(expectedRows);
  });

  it.each([
    ['a', 'b'],
    ['a', 'A'],
    [undefined, undefined],
  ])('orders the same color twice with the keys %s and %s', async (firstKey, secondKey) => {
    await postOrder(url, { key: firstKey });

    await postOrder(url, { key: secondKey });

    expect(await context.listStates()).toEqual(['open', 'open']);
  });
});

describe('replacesOrderId', () => {
  it('expires the declined payment page before it creates the next', async () => {
    const { body: order } = await postOrder(url);
    const [session] = context.stripe.sessions;
    submitCard(session, 'declined');

    await postOrder(url, { replacesOrderId: order.id });

    expect(await context.listStates()).toEqual(['expired', 'open']);
    expect(context.stripe.requests.slice(-2).map((request) => request.url)).toEqual([
      `/v1/checkout/sessions/${session.id}/expire`,
      '/v1/checkout/sessions',
    ]);
  });

  it('returns the replaced order and creates nothing if it was paid meanwhile', async () => {
    const { body: order } = await postOrder(url);
    submitCard(context.stripe.sessions[0], 'declined');
    await getOrder(url, order.id);
    submitCard(context.stripe.sessions[0], 'paid');

    const actual = await postOrder(url, { key: 'b', replacesOrderId: order.id });

    expect(actual).toMatchObject({ status: 200, body: { id: order.id, status: 'paid' } });
    expect(await context.listStates()).toEqual(['paid']);
    expect(context.stripe.sessions).toHaveLength(1);
  });

  it('replaces an order whose page Stripe has already expired', async () => {
    const { body: order } = await postOrder(url);
    context.stripe.sessions[0].status = 'expired';

    await postOrder(url, { replacesOrderId: order.id });

    expect(await context.listStates()).toEqual(['expired', 'open']);
  });

  it('creates nothing while the old page cannot be expired', async () => {
    const { body: order } = await postOrder(url);
    context.stripe.behavior.fault = 'connection_reset';

    const actual = await postOrder(url, { replacesOrderId: order.id });

    expect(actual.status).toBe(503);
    expect(await context.listStates()).toEqual(['open']);
  });

  it('ignores an unknown id, which has no page to expire', async () => {
    const actual = await postOrder(url, { replacesOrderId: '0'.repeat(32) });

    expect(actual.status).toBe(201);
  });
});
