import type { SampleOrder } from '@/types/order.types';
import { isOrderPaid } from '@/utils/orders/order-stage';

/** Omits each unpaid order that another one replaces, so a purchase appears once. */
export function listCurrentOrders(orders: readonly SampleOrder[]): SampleOrder[] {
  const replacedIds = new Set(orders.map((order) => order.replacesOrderId));
  return orders.filter(
    (order) => !order.serverId || !replacedIds.has(order.serverId) || isOrderPaid(order),
  );
}
