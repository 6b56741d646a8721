import { incrementCheckoutAttempt } from '@/server/database/order-queries';
import type { Order } from '@/server/database/schema.types';
import { DependencyError } from '@/server/dependency-error';
import { describeOrderedPaint } from '@/server/orders/describe-ordered-paint';
import type { OrderDependencies } from '@/server/orders/order.types';
import { storeCheckout } from '@/server/orders/sync-order';

const inFlightCallsByOrderId = new Map<string, Promise<Order>>();

async function createCheckout(dependencies: OrderDependencies, order: Order): Promise<Order> {
  const creation = await dependencies.paymentProcessor.createCheckout({
    orderId: order.id,
    idempotencyKey: `order-${order.id}-${order.checkoutAttempt}`,
    description: `Paint sample with shipping: ${describeOrderedPaint(order)}, order ${order.orderNumber}`,
    email: order.email,
    amountCents: order.amountCents,
    currency: order.currency,
  });
  if (creation.status === 'created') return storeCheckout(dependencies, order, creation.checkout);

  // Any checkout under the old key cannot be paid, because its URL was never disclosed.
  await incrementCheckoutAttempt(dependencies.database, order);
  throw new DependencyError('Payment processor', creation.status);
}

/**
 * Gives a pending order its checkout. Concurrent requests in this process share one call, which
 * conserves the processor's rate limit; across processes the idempotency key deduplicates.
 */
export function openCheckout(dependencies: OrderDependencies, order: Order): Promise<Order> {
  const inFlightCall = inFlightCallsByOrderId.get(order.id);
  if (inFlightCall) return inFlightCall;

  const call = createCheckout(dependencies, order).finally(() =>
    inFlightCallsByOrderId.delete(order.id),
  );
  inFlightCallsByOrderId.set(order.id, call);
  return call;
}
