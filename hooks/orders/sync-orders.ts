import { refreshOrder, type OrderServices } from '@/hooks/orders/order-requests';
import { orderStore } from '@/store/order-store';
import { isOrderFinal } from '@/utils/orders/order-stage';

/** Well below the server's rate limit. */
const MAX_SYNCED_ORDER_COUNT = 100;

/** Refreshes the orders that are not final, newest first. Resolves to false at the first failure. */
export async function syncOrders(services: OrderServices): Promise<boolean> {
  const openOrders = orderStore.listRecords().filter((order) => !isOrderFinal(order));
  for (const order of openOrders.slice(0, MAX_SYNCED_ORDER_COUNT)) {
    const { type } = await refreshOrder(services, order);
    if (type !== 'responded' && type !== 'unknown-order') return false;
  }
  return true;
}
