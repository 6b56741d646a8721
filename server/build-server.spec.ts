import { sql } from 'kysely';
import { submitCard } from '@/dev/fakeStripeApi';
import {
  CONTACT,
  getOrder,
  postOrder,
  postWebhook,
  sendRequest,
} from '@/test/server/order-requests';
import { setUpTestContext } from '@/test/server/set-up-test-context';

const context = setUpTestContext();

async function repeatRequest(requestCount, sendIndexedRequest) {
  for (let index = 0; index < requestCount; index++) await sendIndexedRequest(index);
}

describe('rate limits', () => {
  function postInvalidOrder(url, forwardedFor) {
    return postOrder(url, { contact: null, headers: { 'x-forwarded-for': forwardedFor } });
  }

  it('refuses the 601st guessed order id in a minute', async () => {
    const url = await context.startServer();
    await repeatRequest(600, (index) => getOrder(url, index));

    const actual = await getOrder(url, '0'.repeat(32));

    expect(actual).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
    expect(actual.headers.get('retry-after')).toMatch(/^\d+$/);
  });

  it('ignores X-Forwarded-For by default', async () => {
    const url = await context.startServer();
    await repeatRequest(120, (index) => postInvalidOrder(url, `192.0.2.${index}`));

    const actual = await postInvalidOrder(url, '192.0.2.200');

    expect(actual.status).toBe(429);
  });

  it('counts each client separately behind a trusted proxy', async () => {
    const url = await context.startServer({ trustedProxies: ['loopback'] });
    await repeatRequest(120, () => postInvalidOrder(url, '192.0.2.1'));

    const sameClient = await postInvalidOrder(url, '192.0.2.1');
    const otherClient = await postInvalidOrder(url, '192.0.2.2');

    expect([sameClient.status, otherClient.status]).toEqual([429, 400]);
  });

  it('ignores addresses that a client prepends behind a trusted proxy', async () => {
    const url = await context.startServer({ trustedProxies: ['loopback'] });
    await repeatRequest(120, (index) => postInvalidOrder(url, `198.51.100.${index}, 192.0.2.1`));

    const actual = await postInvalidOrder(url, '198.51.100.200, 192.0.2.1');

    expect(actual.status).toBe(429);
  });
});

describe('logs', () => {
  const CONTACT_PATTERN = /Ada Park|Elm St|Allston|02134-1234|example\.com/;

  it('hold the order number, but no contact data or order id', async () => {
    const url = await context.startServer();

    const { body: order } = await postOrder(url);
    submitCard(context.stripe.sessions[0], 'paid');
    await getOrder(url, `${order.id}?email=ada@example.com`);

    expect(context.logText).toContain(order.orderNumber);
    expect(context.logText).not.toContain(order.id);
    expect(context.logText).not.toMatch(CONTACT_PATTERN);
  });

  it('hold no contact data from rejected requests', async () => {
    const url = await context.startServer();

    await postOrder(url, { colorId: 'no-such-color' });
    await postOrder(url, { contact: { ...CONTACT, region: 'Allston' } });
    await postWebhook(url, 'customer.created', CONTACT, { secret: 'whsec_other' });
    await sendRequest(`${url}/ada@example.com`);
    await sendRequest(`${url}/ada@example.com/%E0%A4%A`);

    expect(context.logText).toContain('/payment-webhook');
    expect(context.logText).not.toMatch(CONTACT_PATTERN);
  });

  it('hold only the code of a database error that quotes a value', async () => {
    const url = await context.startServer();
    await sql`create unique index email_unique on sample_orders (email)`.execute(context.database);
    context.addCleanup(() =>
      sql`drop index email_unique on sample_orders`.execute(context.database),
    );
    await postOrder(url);

    await postOrder(url);

    expect(context.logText).toContain('Database request failed with ER_DUP_ENTRY');
    expect(context.logText).not.toMatch(CONTACT_PATTERN);
  });

  it('hold only the type and stack frames of an unexpected error', async () => {
    const createCheckout = async ({ email }) => {
      throw Object.assign(new RangeError(`Rejected ${email}`), { email });
    };
    const url = await context.startServer({ paymentProcessor: { createCheckout } });

    const actual = await postOrder(url);

    expect(actual.body).toEqual({ code: 'internal_error', message: 'Internal server error' });
    expect(context.logText).toMatch(/RangeError.*open-checkout/);
    expect(context.logText).not.toMatch(CONTACT_PATTERN);
  });
});
