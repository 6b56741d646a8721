import { SAMPLE_TOTAL_CENTS } from '@/constants/sample-order';
import { findOrder, insertOrder } from '@/server/database/order-queries';
import type { Order } from '@/server/database/schema.types';
import { buildPendingOrder } from '@/server/orders/build-pending-order';
import { openCheckout } from '@/server/orders/open-checkout';
import type { OrderDependencies } from '@/server/orders/order.types';
import { expireOrder, syncOrder } from '@/server/orders/sync-order';
import type { CreateOrderRequest } from '@/types/order-api.types';
import { findColorById } from '@/utils/catalog/find-color-by-id';
import { loadBundledCatalog } from '@/utils/catalog/load-bundled-catalog';
import { isSameContact } from '@/utils/orders/is-same-contact';

export type OrderRejection = 'idempotency_conflict' | 'price_changed' | 'unknown_color';

type OrderCreation =
  | { readonly status: 'created' | 'existing'; readonly order: Order }
  | { readonly status: 'rejected'; readonly reason: OrderRejection };

function isSameRequest(order: Order, request: CreateOrderRequest): boolean {
  return (
    order.colorId === request.colorId &&
    order.amountCents === request.amountCents &&
    order.replacesOrderId === (request.replacesOrderId ?? null) &&
    isSameContact(order, request.contact)
  );
}

async function resumeOrder(
  dependencies: OrderDependencies,
  order: Order,
  request: CreateOrderRequest,
): Promise<OrderCreation> {
  if (!isSameRequest(order, request)) return { status: 'rejected', reason: 'idempotency_conflict' };
  const advanceOrder = order.state === 'pending' ? openCheckout : syncOrder;
  return { status: 'existing', order: await advanceOrder(dependencies, order) };
}

/** Every step can be repeated, so a retry with the same key finishes an interrupted request. */
export async function createOrder(
  dependencies: OrderDependencies,
  request: CreateOrderRequest,
  idempotencyKey: string | undefined,
): Promise<OrderCreation> {
  const { database } = dependencies;
  const color = findColorById(loadBundledCatalog(), request.colorId);
  const hasCurrentPrice = request.amountCents === SAMPLE_TOTAL_CENTS;

  // The insert detects a retry. A request that can return before it is looked up here, so that a
  // retry finds its order even after the price or the catalog has changed.
  const canReturnEarly = !color || !hasCurrentPrice || request.replacesOrderId !== undefined;
  if (idempotencyKey && canReturnEarly) {
    const existingOrder = await findOrder(database, 'idempotencyKey', idempotencyKey);
    if (existingOrder) return resumeOrder(dependencies, existingOrder, request);
  }

  if (!color) return { status: 'rejected', reason: 'unknown_color' };
  if (!hasCurrentPrice) return { status: 'rejected', reason: 'price_changed' };

  const replacedOrder =
    request.replacesOrderId && (await findOrder(database, 'id', request.replacesOrderId));
  if (replacedOrder) {
    const closedOrder = await expireOrder(dependencies, replacedOrder);
    if (closedOrder.state !== 'expired') return { status: 'existing', order: closedOrder };
  }

  const newOrder = buildPendingOrder(request, color, idempotencyKey);
  const storedOrder = await insertOrder(database, newOrder);
  if (storedOrder.id !== newOrder.id) return resumeOrder(dependencies, storedOrder, request);
  return { status: 'created', order: await openCheckout(dependencies, newOrder) };
}
