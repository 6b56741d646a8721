import axios, { AxiosError } from 'axios';
import { createApiClient } from '@/services/create-api-client';
import { COLOR_ID, CONTACT } from '@/test/create-order';

const REQUEST = { colorId: COLOR_ID, contact: CONTACT, amountCents: 890 };
const ORDER = { id: 'server-1', orderNumber: 'SL-ZJNJ1MJB', status: 'paid' };

/** Replaces axios's transport. Without a `response`, a request ends only when it is aborted. */
function createHarness(response, baseUrl = 'https://api.test') {
  const adapter = jest.fn(async (config) => {
    if (!response) {
      await new Promise((resolve) => config.signal.addEventListener('abort', resolve));
      throw new axios.CanceledError();
    }
    const fullResponse = { status: 200, headers: {}, config, ...response };
    if (config.validateStatus(fullResponse.status)) return fullResponse;
    throw new AxiosError('Bad status', undefined, config, undefined, fullResponse);
  });
  axios.defaults.adapter = adapter;
  return { adapter, api: createApiClient(baseUrl) };
}

afterEach(() => jest.useRealTimers());

it('sends the key as Idempotency-Key and returns the order', async () => {
  const { adapter, api } = createHarness({ status: 201, data: ORDER });

  const result = await api.createOrder(REQUEST, 'key-1');

  expect(result).toEqual({ status: 'ok', order: ORDER });
  expect(adapter.mock.calls[0][0].headers.get('Idempotency-Key')).toBe('key-1');
});

it('returns the error body of a refusal', async () => {
  const error = { code: 'price_changed', message: 'amountCents must be 990', amountCents: 990 };
  const { api } = createHarness({ status: 422, data: error });

  expect(await api.createOrder(REQUEST, 'key-1')).toEqual({ status: 'rejected', error });
});

it.each([
  ['a captive portal page', { data: '<html>Sign in to Wi-Fi</html>' }],
  ['a 404 from a proxy', { status: 404, data: 'Not Found' }],
  ['an unknown status', { data: { ...ORDER, status: 'lost' } }],
  ['a checkoutUrl that is no web page', { data: { ...ORDER, checkoutUrl: 'tel:5550100' } }],
])('treats %s as unreachable', async (_fault, response) => {
  const { api } = createHarness(response);

  expect(await api.fetchOrder('server-1')).toEqual({ status: 'unreachable' });
});

it('aborts a request after exactly 15 s', async () => {
  jest.useFakeTimers();
  const onResult = jest.fn();
  void createHarness(null).api.createOrder(REQUEST, 'key-1').then(onResult);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(onResult).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);

  expect(onResult).toHaveBeenCalledWith({ status: 'unreachable' });
});

it('sends nothing with an empty base URL', async () => {
  const { adapter, api } = createHarness({ data: ORDER }, '');

  expect(await api.createOrder(REQUEST, 'key-1')).toEqual({ status: 'unreachable' });
  await expect(api.fetchCatalog(null)).rejects.toThrow('baseUrl is empty');
  expect(adapter).not.toHaveBeenCalled();
});

it('rejects a malformed list of Colors of the Year', async () => {
  const { api } = createHarness({ data: [{ year: 'soon' }] });

  await expect(api.fetchColorsOfYear()).rejects.toMatchObject({ name: 'ZodError' });
});

it('returns a changed catalog as unparsed text', async () => {
  const { api } = createHarness({ data: '{"revision":2}', headers: { etag: 'W/"2"' } });

  expect(await api.fetchCatalog('W/"1"')).toEqual({ text: '{"revision":2}', etag: 'W/"2"' });
});

it.each([304, 200])('returns null for a %d with the known ETag', async (status) => {
  const { adapter, api } = createHarness({ status, data: '', headers: { etag: 'W/"1"' } });

  expect(await api.fetchCatalog('W/"1"')).toBeNull();
  expect(adapter.mock.calls[0][0].headers.get('If-None-Match')).toBe('W/"1"');
});
