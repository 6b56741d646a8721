import { syncOrders } from '@/hooks/orders/sync-orders';
import { orderStore } from '@/store/order-store';
import { createDraftOrder, createOrder } from '@/test/create-order';
import {
  createOrderResult,
  createOrderServices,
  createRejection,
} from '@/test/create-order-services';

const createPaidOrders = (count) =>
  Array.from({ length: count }, (_, index) =>
    createOrder({ id: `key-${index}`, serverId: `server-${index}` }),
  );

it.each(['shipped', 'failed'])('makes no request for a final %s order', async (status) => {
  const services = await createOrderServices([createOrder({ status })]);

  await syncOrders(services);

  expect(services.api.fetchOrder).not.toHaveBeenCalled();
});

it('finds the payment of a request whose response was lost', async () => {
  const services = await createOrderServices([createDraftOrder()]);
  services.api.fetchOrderByKey.mockResolvedValue(createOrderResult('paid'));

  await syncOrders(services);

  expect(orderStore.getRecord('key-1')).toMatchObject({ status: 'paid', serverId: 'server-1' });
});

it('keeps a request that never arrived, and does not send it', async () => {
  const services = await createOrderServices([createDraftOrder()]);
  services.api.fetchOrderByKey.mockResolvedValue(createRejection('not_found'));

  expect(await syncOrders(services)).toBe(true);

  expect(orderStore.listRecords()).toEqual([createDraftOrder()]);
  expect(services.api.createOrder).not.toHaveBeenCalled();
});

it('drops an unsent replacement once the declined order is paid', async () => {
  const services = await createOrderServices([
    createOrder({ status: 'failed', checkoutUrl: 'https://checkout.test/1' }),
    createDraftOrder({ id: 'key-2', replacesOrderId: 'server-1' }),
  ]);
  services.api.fetchOrderByKey.mockResolvedValue(createRejection('not_found'));
  services.api.fetchOrder.mockResolvedValue(createOrderResult('paid'));

  await syncOrders(services);

  expect(orderStore.listRecords()).toMatchObject([{ id: 'key-1', status: 'paid' }]);
});

it('stops at the first failure', async () => {
  const services = await createOrderServices(createPaidOrders(3));

  expect(await syncOrders(services)).toBe(false);

  expect(services.api.fetchOrder).toHaveBeenCalledTimes(1);
});

it('checks at most 100 orders', async () => {
  const services = await createOrderServices(createPaidOrders(1000));
  services.api.fetchOrder.mockImplementation(async (id) => createOrderResult('paid', { id }));

  await syncOrders(services);

  expect(services.api.fetchOrder).toHaveBeenCalledTimes(100);
});
