import type { FastifyInstance } from 'fastify';
import { listOrderIds } from '@/server/database/order-queries';
import { findSyncedOrder } from '@/server/orders/find-synced-order';
import type { OrderDependencies } from '@/server/orders/order.types';
import { PAYABLE_STATES } from '@/server/orders/sync-order';

/** Sequential, to stay far below the payment processor's rate limit. */
async function reconcileOrders(
  dependencies: OrderDependencies,
  signal: AbortSignal,
): Promise<void> {
  const logFailure = (error: unknown): void =>
    dependencies.logger.error({ err: error }, 'Reconciliation failed');

  const orderIds = await listOrderIds(dependencies.database, PAYABLE_STATES).catch(logFailure);
  for (const orderId of orderIds ?? []) {
    if (signal.aborted) return;
    await findSyncedOrder(dependencies, orderId).catch(logFailure);
  }
}

/** Finds payments whose webhook was lost: when `server` listens, then `intervalMs` after each pass. */
export function scheduleReconciliation(
  server: FastifyInstance,
  dependencies: OrderDependencies,
  intervalMs: number,
): void {
  const controller = new AbortController();
  let timer: NodeJS.Timeout | undefined;
  let currentPass: Promise<void> | undefined;

  function startPass(): void {
    currentPass = reconcileOrders(dependencies, controller.signal).then(() => {
      timer = setTimeout(startPass, intervalMs);
    });
  }

  server.addHook('onListen', async () => startPass());
  server.addHook('preClose', async () => controller.abort());
  server.addHook('onClose', async () => {
    await currentPass;
    clearTimeout(timer);
  });
}
