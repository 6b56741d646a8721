import { setTimeout as sleep } from 'node:timers/promises';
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
  const { signal } = controller;
  let loop: Promise<void> | undefined;

  async function runLoop(): Promise<void> {
    while (!signal.aborted) {
      await reconcileOrders(dependencies, signal);
      // `sleep` rejects only on abort, which ends the loop.
      await sleep(intervalMs, undefined, { signal }).catch(() => undefined);
    }
  }

  server.addHook('onListen', async () => {
    loop = runLoop();
  });
  server.addHook('preClose', async () => controller.abort());
  server.addHook('onClose', async () => loop);
}
