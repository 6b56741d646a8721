import { findOrder } from '@/server/database/order-queries';
import type { Order } from '@/server/database/schema.types';
import type { OrderDependencies } from '@/server/orders/order.types';
import { syncOrder } from '@/server/orders/sync-order';
import { orderIdSchema } from '@/utils/orders/order-api-schemas';

/** Returns undefined for an `id` that is malformed or unknown. */
export async function findSyncedOrder(
  dependencies: OrderDependencies,
  id: string,
): Promise<Order | undefined> {
  if (!orderIdSchema.safeParse(id).success) return undefined;
  const order = await findOrder(dependencies.database, 'id', id);
  return order && syncOrder(dependencies, order);
}
