import { CONTACT, getOrder, postOrder, sendRequest } from '@/test/server/order-requests';
import { setUpTestContext } from '@/test/server/set-up-test-context';
import { apiErrorBodySchema } from '@/utils/orders/order-api-schemas';

const context = setUpTestContext();
let url;

beforeEach(async () => {
  url = await context.startServer();
});

describe('POST /sample-orders', () => {
  it.each([
    ['an unknown color', { colorId: 'no-such-color' }, 422, 'unknown_color'],
    ['a tampered amount', { amountCents: 1 }, 422, 'price_changed'],
    ['an amount as a string', { amountCents: '890' }, 400, 'invalid_request'],
    ['a missing contact', { contact: undefined }, 400, 'invalid_request'],
    ['a control character', { contact: { ...CONTACT, name: 'A\u0000B' } }, 400, 'invalid_request'],
    ['a malformed replacesOrderId', { replacesOrderId: 'SL-1' }, 400, 'invalid_request'],
    ['a key of 256 characters', { key: 'k'.repeat(256) }, 400, 'invalid_request'],
    ['an oversized body', { padding: 'x'.repeat(17_000) }, 413, 'body_too_large'],
  ])('rejects %s without a row or a Stripe call', async (_title, changes, status, code) => {
    const actual = await postOrder(url, changes);

    expect(actual.status).toBe(status);
    expect(apiErrorBodySchema.parse(actual.body).code).toBe(code);
    expect(await context.listRows()).toEqual([]);
    expect(context.stripe.requests).toEqual([]);
  });

  it('returns the current price for a stale amount', async () => {
    const actual = await postOrder(url, { amountCents: 790 });

    expect(actual.body).toMatchObject({ code: 'price_changed', amountCents: 890 });
  });

  it('names each invalid field', async () => {
    const actual = await postOrder(url, { contact: { ...CONTACT, city: '', postal: '123' } });

    expect(actual.body.fieldErrors).toEqual({
      'contact.city': 'Enter your city.',
      'contact.postal': 'Enter a 5- or 9-digit ZIP code.',
    });
  });

  it.each([
    ['application/json', '{"colorId":'],
    ['application/json', 'null'],
    ['application/json', ''],
    ['text/plain', 'sample'],
    ['application/xml', '<order/>'],
  ])('answers 400 to the %s body %j', async (contentType, body) => {
    const init = { method: 'POST', headers: { 'content-type': contentType }, body };

    const actual = await sendRequest(`${url}/sample-orders`, init);

    expect(actual).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
  });
});

describe('GET /sample-orders/:id', () => {
  it('returns no contact fields', async () => {
    const { body: order } = await postOrder(url);

    const actual = await getOrder(url, order.id);

    expect(Object.keys(actual.body)).toEqual(['id', 'orderNumber', 'status', 'checkoutUrl']);
  });

  it.each([
    ['an unknown id', () => '0'.repeat(32)],
    ['the order number', (order) => order.orderNumber],
    ['a prefix of the id', (order) => order.id.slice(0, 31)],
    ['a non-ASCII id', () => '🎨'],
    ['an invalid percent-encoding', () => '%E0%A4%A'],
    ['an id of 2,000 characters', () => 'a'.repeat(2000)],
  ])('answers the same 404 to %s', async (_title, getId) => {
    const { body: order } = await postOrder(url);

    const actual = await getOrder(url, getId(order));

    expect(actual.status).toBe(404);
    expect(actual.body).toEqual({ code: 'not_found', message: 'Resource not found' });
  });
});

describe('GET /sample-orders/by-key', () => {
  async function lookUpNewOrder(key) {
    const creation = await postOrder(url, { key });
    return { creation, lookup: await getOrder(url, `by-key/${key}`) };
  }

  it('finds the order of a random UUID key', async () => {
    const { creation, lookup } = await lookUpNewOrder('3f0c2a9e-7b1d-4c58-9a6e-2d4f8b1c7e05');

    expect(lookup).toMatchObject({ status: 200, body: creation.body });
  });

  it('reports an order that has no payment page yet as paying', async () => {
    context.stripe.behavior.fault = 'connection_reset';

    const { lookup } = await lookUpNewOrder('3f0c2a9e-7b1d-4c58-9a6e-2d4f8b1c7e05');

    expect(lookup.body).toEqual({
      id: expect.any(String),
      orderNumber: expect.any(String),
      status: 'paying',
    });
  });

  it('answers 404 for a guessable key', async () => {
    const { lookup } = await lookUpNewOrder('order-1');

    expect(lookup.status).toBe(404);
  });
});
