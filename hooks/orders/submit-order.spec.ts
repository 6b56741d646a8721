import { submitOrder } from '@/hooks/orders/submit-order';
import { orderStore } from '@/store/order-store';
import { COLOR_ID, CONTACT, createDraftOrder, createOrder } from '@/test/create-order';
import {
  createOrderResult,
  createOrderServices,
  createRejection,
  UNREACHABLE,
} from '@/test/create-order-services';

const INPUT = { colorId: COLOR_ID, contact: CONTACT, amountCents: 890 };
const EDITED_INPUT = { ...INPUT, contact: { ...CONTACT, line1: '14 Elm St' } };
const NEW_KEY = expect.stringMatching(/^[0-9a-f-]{36}$/);
const checkoutUrl = 'https://checkout.test/1';

async function createHarness(orders = []) {
  const services = await createOrderServices(orders);
  const confirmRepeat = jest.fn().mockResolvedValue(false);
  const tapPay = (input = INPUT) => submitOrder({ ...services, input, confirmRepeat });
  return { ...services, confirmRepeat, tapPay, requests: services.api.createOrder.mock.calls };
}

describe('the request key', () => {
  it('is in storage before the request is sent', async () => {
    const { api, storage, tapPay } = await createHarness();
    let wasStored = false;
    api.createOrder.mockImplementation(async (_request, key) => {
      wasStored = storage.entries.has(`order/${key}`);
      return UNREACHABLE;
    });

    await tapPay();

    expect(wasStored).toBe(true);
  });

  it('blocks the request if it cannot be stored', async () => {
    const { storage, requests, tapPay } = await createHarness();
    jest.spyOn(storage, 'multiSet').mockRejectedValue(new Error('Disk full'));

    await expect(tapPay()).rejects.toThrow('Disk full');

    expect(requests).toEqual([]);
  });

  it('is shared by concurrent submissions', async () => {
    const { api, requests, tapPay } = await createHarness();
    api.createOrder.mockResolvedValue(createOrderResult('paying', { checkoutUrl }));

    await Promise.all([tapPay(), tapPay()]);

    expect(requests[1]).toEqual(requests[0]);
    expect(orderStore.listRecords()).toHaveLength(1);
  });

  it.each([
    ['a timeout', UNREACHABLE],
    ['a 503', createRejection('service_unavailable')],
  ])('is reused after %s and a relaunch, and the order is not failed', async (_fault, failure) => {
    const { api, storage, requests, tapPay } = await createHarness();
    api.createOrder.mockResolvedValue(failure);
    await tapPay();
    await orderStore.hydrate(storage);

    await tapPay();

    expect(requests[1]).toEqual(requests[0]);
    expect(orderStore.listRecords()).toMatchObject([{ status: 'draft' }]);
  });
});

it('keeps scanId out of the request', async () => {
  const { requests, tapPay } = await createHarness();

  await tapPay({ ...INPUT, scanId: 'scan-1' });

  expect(requests).toEqual([[INPUT, NEW_KEY]]);
});

it('stops at a changed price and keeps no order', async () => {
  const { api, requests, tapPay } = await createHarness();
  api.createOrder.mockResolvedValue(createRejection('price_changed', { amountCents: 990 }));

  const result = await tapPay();

  expect(result).toEqual({ type: 'price-changed', amountCents: 990 });
  expect(requests).toHaveLength(1);
  expect(orderStore.listRecords()).toEqual([]);
});

describe('an edit after an unanswered request', () => {
  it('sends nothing while the outcome stays unknown', async () => {
    const { requests, tapPay } = await createHarness([createDraftOrder()]);

    const result = await tapPay(EDITED_INPUT);

    expect(result).toEqual({ type: 'unreachable' });
    expect(requests).toEqual([]);
    expect(orderStore.listRecords()).toEqual([createDraftOrder()]);
  });

  it('sends only the edit, under a new key, if the request never arrived', async () => {
    const { api, requests, tapPay } = await createHarness([createDraftOrder()]);
    api.fetchOrderByKey.mockResolvedValue(createRejection('not_found'));

    await tapPay(EDITED_INPUT);

    expect(requests).toEqual([[EDITED_INPUT, NEW_KEY]]);
    expect(orderStore.getRecord('key-1')).toBeNull();
  });

  it('sends nothing if the request was paid', async () => {
    const { api, requests, tapPay } = await createHarness([createDraftOrder()]);
    api.fetchOrderByKey.mockResolvedValue(createOrderResult('paid'));

    const result = await tapPay(EDITED_INPUT);

    expect(result.order).toMatchObject({ status: 'paid', contact: CONTACT });
    expect(requests).toEqual([]);
  });

  it('replaces the order if the request left it payable', async () => {
    const { api, requests, tapPay } = await createHarness([createDraftOrder()]);
    api.fetchOrderByKey.mockResolvedValue(createOrderResult('paying', { checkoutUrl }));

    await tapPay(EDITED_INPUT);

    expect(requests).toEqual([[{ ...EDITED_INPUT, replacesOrderId: 'server-1' }, NEW_KEY]]);
  });

  it('completes an order that has no payment page yet, then replaces it', async () => {
    const { api, requests, tapPay } = await createHarness([createDraftOrder()]);
    api.fetchOrderByKey.mockResolvedValue(createOrderResult('paying'));
    api.createOrder.mockResolvedValueOnce(createOrderResult('paying', { checkoutUrl }));

    await tapPay(EDITED_INPUT);

    expect(requests).toEqual([
      [INPUT, 'key-1'],
      [{ ...EDITED_INPUT, replacesOrderId: 'server-1' }, NEW_KEY],
    ]);
  });

  it('does not replace an order whose payment is still processing', async () => {
    const { api, requests, tapPay } = await createHarness([createOrder({ status: 'paying' })]);
    api.createOrder.mockResolvedValue(createOrderResult('paying'));

    await tapPay(EDITED_INPUT);

    expect(requests).toEqual([[INPUT, 'key-1']]);
  });

  it('still replaces the declined order if its first replacement never arrived', async () => {
    const { api, requests, tapPay } = await createHarness([
      createOrder({ status: 'failed', checkoutUrl }),
      createDraftOrder({ id: 'key-2', replacesOrderId: 'server-1' }),
    ]);
    api.fetchOrderByKey.mockResolvedValue(createRejection('not_found'));

    await tapPay(EDITED_INPUT);

    expect(requests).toEqual([[{ ...EDITED_INPUT, replacesOrderId: 'server-1' }, NEW_KEY]]);
  });
});

describe('after a decline', () => {
  it('does not retry by itself', async () => {
    const { api, requests, tapPay } = await createHarness([createDraftOrder()]);
    api.createOrder.mockResolvedValue(createOrderResult('failed'));

    const result = await tapPay();

    expect(result.order.status).toBe('failed');
    expect(requests).toHaveLength(1);
  });

  it('keeps only the old order if it was paid before its replacement', async () => {
    const { api, tapPay } = await createHarness([createOrder({ status: 'failed', checkoutUrl })]);
    api.createOrder.mockResolvedValue(createOrderResult('paid', { id: 'server-1' }));

    await tapPay(EDITED_INPUT);

    expect(orderStore.listRecords()).toMatchObject([
      { id: 'key-1', status: 'paid', contact: CONTACT },
    ]);
  });

  it('replaces an expired payment page in the same tap', async () => {
    const { api, requests, tapPay } = await createHarness([
      createOrder({ status: 'failed', checkoutUrl }),
    ]);
    api.createOrder.mockResolvedValueOnce(createOrderResult('failed'));

    await tapPay();

    expect(requests).toEqual([
      [INPUT, 'key-1'],
      [{ ...INPUT, replacesOrderId: 'server-1' }, NEW_KEY],
    ]);
  });
});

describe('the same color after 5 minutes', () => {
  const purchase = createOrder({ confirmedAt: '2026-03-14T17:30:00.000Z' });

  it('sends nothing without confirmation', async () => {
    const { requests, tapPay } = await createHarness([purchase]);

    const result = await tapPay();

    expect(result).toEqual({ type: 'cancelled' });
    expect(requests).toEqual([]);
  });

  it('uses a new key after confirmation', async () => {
    const { confirmRepeat, requests, tapPay } = await createHarness([purchase]);
    confirmRepeat.mockResolvedValue(true);

    await tapPay();

    expect(requests).toEqual([[INPUT, NEW_KEY]]);
  });
});
