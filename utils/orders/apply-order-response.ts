import type { OrderResponse } from '@/types/order-api.types';
import type { SampleOrder } from '@/types/order.types';
import { isOrderPaid } from '@/utils/orders/order-stage';

/** Responses can arrive out of order, so none downgrades a paid order. Returns `order` if unchanged. */
export function applyOrderResponse(
  order: SampleOrder,
  { id, orderNumber, status, checkoutUrl }: OrderResponse,
  now: Date,
): SampleOrder {
  if (isOrderPaid(order) && status !== 'shipped') return order;
  if (order.serverId === id && order.status === status && order.checkoutUrl === checkoutUrl) {
    return order;
  }
  const confirmedAt = isOrderPaid({ status })
    ? (order.confirmedAt ?? now.toISOString())
    : undefined;
  return { ...order, serverId: id, orderNumber, status, checkoutUrl, confirmedAt };
}
