import type { Database } from '@/server/database/open-database';
import type { Order, OrderState } from '@/server/database/schema.types';
import { DependencyError } from '@/server/dependency-error';

type UniqueColumn = 'id' | 'idempotencyKey' | 'orderNumber';
type OrderChanges = Partial<Pick<Order, 'state' | 'checkoutId' | 'checkoutUrl'>>;

export function findOrder(
  database: Database,
  column: UniqueColumn,
  value: string,
): Promise<Order | undefined> {
  return database
    .selectFrom('sampleOrders')
    .selectAll()
    .where(column, '=', value)
    .executeTakeFirst();
}

export function getOrder(database: Database, id: string): Promise<Order> {
  return database
    .selectFrom('sampleOrders')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}

/** Oldest first. */
export function listOrders(database: Database, state: OrderState): Promise<Order[]> {
  return database
    .selectFrom('sampleOrders')
    .selectAll()
    .where('state', '=', state)
    .orderBy('createdAt')
    .execute();
}

export async function listOrderIds(
  database: Database,
  states: readonly OrderState[],
): Promise<string[]> {
  const rows = await database
    .selectFrom('sampleOrders')
    .select('id')
    .where('state', 'in', states)
    .execute();
  return rows.map((row) => row.id);
}

/** Returns `order`, or the order that a concurrent request stored under the same idempotency key. */
export async function insertOrder(database: Database, order: Order): Promise<Order> {
  try {
    await database.insertInto('sampleOrders').values(order).execute();
    return order;
  } catch (error) {
    const isDuplicate = error instanceof DependencyError && error.code === 'ER_DUP_ENTRY';
    if (!isDuplicate || order.idempotencyKey === null) throw error;
    const storedOrder = await findOrder(database, 'idempotencyKey', order.idempotencyKey);
    if (!storedOrder) throw error;
    return storedOrder;
  }
}

/** Applies `changes` only if the stored state is in `expectedStates`, and returns whether it was. */
export async function updateOrder(
  database: Database,
  id: string,
  expectedStates: readonly OrderState[],
  changes: OrderChanges,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('sampleOrders')
    .set({ ...changes, updatedAt: new Date() })
    .where('id', '=', id)
    .where('state', 'in', expectedStates)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** Concurrent callers that saw the same attempt fail increment it once. */
export async function incrementCheckoutAttempt(database: Database, order: Order): Promise<void> {
  await database
    .updateTable('sampleOrders')
    .set({ checkoutAttempt: order.checkoutAttempt + 1 })
    .where('id', '=', order.id)
    .where('checkoutAttempt', '=', order.checkoutAttempt)
    .execute();
}
