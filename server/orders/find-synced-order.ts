import { z } from 'zod';
import { findOrder } from '@/server/database/order-queries';
import type { Order } from '@/server/database/schema.types';
import type { OrderDependencies } from '@/server/orders/order.types';
import { syncOrder } from '@/server/orders/sync-order';
import { orderIdSchema } from '@/utils/orders/order-api-schemas';

/** Only a random UUID is a lookup key, since another client's idempotency key may be guessable. */
const LOOKUP_SCHEMAS = { id: orderIdSchema, idempotencyKey: z.uuidv4() };

/** Returns undefined for a `value` that is malformed or unknown. */
export async function findSyncedOrder(
  dependencies: OrderDependencies,
  value: string,
  column: keyof typeof LOOKUP_SCHEMAS = 'id',
): Promise<Order | undefined> {
  if (!LOOKUP_SCHEMAS[column].safeParse(value).success) return undefined;
  const order = await findOrder(dependencies.database, column, value);
  return order && syncOrder(dependencies, order);
}
