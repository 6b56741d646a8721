import { createDraftOrder, createOrder } from '@/test/create-order';
import { applyOrderResponse } from '@/utils/orders/apply-order-response';

const NOW = new Date('2026-03-14T18:00:00.000Z');
const IDS = { id: 'server-1', orderNumber: 'SL-ZJNJ1MJB' };
const checkoutUrl = 'https://checkout.test/1';

it('gives a draft its server id and keeps its key', () => {
  const order = applyOrderResponse(
    createDraftOrder(),
    { ...IDS, status: 'paying', checkoutUrl },
    NOW,
  );

  expect(order).toEqual(
    createOrder({ id: 'key-1', serverId: 'server-1', status: 'paying', checkoutUrl }),
  );
});

it('moves a declined order to paid, and drops its payment page', () => {
  const declinedOrder = createOrder({ status: 'failed', checkoutUrl });

  const order = applyOrderResponse(declinedOrder, { ...IDS, status: 'paid' }, NOW);

  expect(order).toEqual(createOrder({ status: 'paid', confirmedAt: '2026-03-14T18:00:00.000Z' }));
});

it('keeps confirmedAt when a paid order ships', () => {
  const paidOrder = createOrder({ confirmedAt: '2026-03-01T09:00:00.000Z' });

  const order = applyOrderResponse(paidOrder, { ...IDS, status: 'shipped' }, NOW);

  expect(order).toMatchObject({ status: 'shipped', confirmedAt: '2026-03-01T09:00:00.000Z' });
});

it.each([
  ['paid', 'paying'],
  ['paid', 'failed'],
  ['shipped', 'paid'],
  ['paying', 'paying'],
])('returns the same %s order for a %s response', (storedStatus, status) => {
  const order = createOrder({ status: storedStatus });

  expect(applyOrderResponse(order, { ...IDS, status }, NOW)).toBe(order);
});
