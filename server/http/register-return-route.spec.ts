import { postOrder, sendRequest } from '@/test/server/order-requests';
import { setUpTestContext } from '@/test/server/set-up-test-context';

const context = setUpTestContext();
let url;

beforeEach(async () => {
  url = await context.startServer();
});

describe('GET /payment-return', () => {
  it('links to the order in the app', async () => {
    const actual = await sendRequest(
      `${url}/payment-return?orderId=0123456789abcdef0123456789abcdef`,
    );

    expect(actual.body).toContain('href="swatchlight://orders/0123456789abcdef0123456789abcdef"');
  });

  it('changes nothing when it is opened without paying', async () => {
    const { body: order } = await postOrder(url);
    const expectedRows = await context.listRows();

    const actual = await sendRequest(`${url}/payment-return?orderId=${order.id}`);

    expect(actual.status).toBe(200);
    expect(await context.listRows()).toEqual(expectedRows);
  });

  it.each(['orderId="><b>bold</b>', 'orderId=../settings', 'orderId=a&orderId=b', 'status=<b>'])(
    'leaves the query %s out of the page',
    async (query) => {
      const expected = await sendRequest(`${url}/payment-return`);

      const actual = await sendRequest(`${url}/payment-return?${query}`);

      expect(actual).toMatchObject({ status: 200, body: expected.body });
    },
  );
});
