import { createDraftOrder, createOrder } from '@/test/create-order';
import { listCurrentOrders } from '@/utils/orders/list-current-orders';

const replacement = createDraftOrder({ id: 'key-2', replacesOrderId: 'server-1' });

it('omits a failed order that has a replacement', () => {
  expect(listCurrentOrders([replacement, createOrder({ status: 'failed' })])).toEqual([
    replacement,
  ]);
});

it('keeps an order that was paid before its replacement arrived', () => {
  expect(listCurrentOrders([replacement, createOrder({ status: 'paid' })])).toHaveLength(2);
});
