import type { SampleOrder } from '@/types/order.types';
import { listCurrentOrders } from '@/utils/orders/list-current-orders';
import { isOrderPaid } from '@/utils/orders/order-stage';

/** A color has at most one, because each new order replaces it. */
export function findUnpaidOrder(
  orders: readonly SampleOrder[],
  colorId: string,
): SampleOrder | undefined {
  return listCurrentOrders(orders).find(
    (order) => order.colorId === colorId && !isOrderPaid(order),
  );
}
