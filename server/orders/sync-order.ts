import { getOrder, updateOrder } from '@/server/database/order-queries';
import type { Order, OrderState } from '@/server/database/schema.types';
import type { OrderDependencies } from '@/server/orders/order.types';
import type { Checkout } from '@/server/payments/payment.types';

/** Only these states follow the payment processor, so no late response downgrades a paid order. */
export const PAYABLE_STATES: readonly OrderState[] = ['open', 'declined'];

function isPayable(order: Order): order is Order & { readonly checkoutId: string } {
  return PAYABLE_STATES.includes(order.state);
}

function getNextState(order: Order, checkout: Checkout): OrderState {
  const hasExpectedAmount =
    checkout.amountCents === order.amountCents && checkout.currency === order.currency;
  return checkout.state === 'paid' && !hasExpectedAmount ? 'amount_mismatch' : checkout.state;
}

/** Stores `checkout` on a pending or payable order, and returns the stored order. */
export async function storeCheckout(
  { database, logger }: OrderDependencies,
  order: Order,
  checkout: Checkout,
): Promise<Order> {
  const state = getNextState(order, checkout);
  if (state === order.state && checkout.url === order.checkoutUrl) return order;

  const changes = { state, checkoutId: checkout.id, checkoutUrl: checkout.url };
  const expectedStates = order.state === 'pending' ? [order.state] : PAYABLE_STATES;
  const isUpdated = await updateOrder(database, order.id, expectedStates, changes);
  if (!isUpdated) return getOrder(database, order.id);

  const level = state === 'amount_mismatch' ? 'error' : 'info';
  logger[level]({ orderNumber: order.orderNumber, state }, 'Order state changed');
  return { ...order, ...changes };
}

/** Updates an order from the payment processor, for status reads, webhooks and reconciliation. */
export async function syncOrder(dependencies: OrderDependencies, order: Order): Promise<Order> {
  if (!isPayable(order)) return order;
  const checkout = await dependencies.paymentProcessor.getCheckout(order.checkoutId);
  return storeCheckout(dependencies, order, checkout);
}

/** Closes the order's payment page. The result is `expired` unless the buyer paid first. */
export async function expireOrder(dependencies: OrderDependencies, order: Order): Promise<Order> {
  if (!isPayable(order)) return order;
  const checkout = await dependencies.paymentProcessor.expireCheckout(order.checkoutId);
  return storeCheckout(dependencies, order, checkout);
}
