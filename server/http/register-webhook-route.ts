import type { FastifyInstance } from 'fastify';
import { applyDeadline } from '@/server/http/apply-deadline';
import { sendError } from '@/server/http/send-error';
import { findSyncedOrder } from '@/server/orders/find-synced-order';
import type { OrderDependencies } from '@/server/orders/order.types';

const MAX_EVENT_BYTES = 1024 * 1024;
/** High, because all events come from a few addresses. */
const MAX_EVENTS_PER_MINUTE = 6_000;

export function registerWebhookRoute(
  server: FastifyInstance,
  dependencies: OrderDependencies,
): void {
  const options = {
    bodyLimit: MAX_EVENT_BYTES,
    config: { rateLimit: { max: MAX_EVENTS_PER_MINUTE } },
  };

  server.register(async (scope) => {
    // The signature covers the exact bytes, so this scope does not parse the body.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
      done(null, body),
    );

    scope.post<{ Body?: Buffer }>('/payment-webhook', options, async (request, reply) => {
      const rawBody = request.body ?? Buffer.alloc(0);
      const event = dependencies.paymentProcessor.parseWebhook(rawBody, request.headers);
      if (event.type === 'invalid_signature') {
        return sendError(reply, { code: event.type, message: 'Signature verification failed' });
      }
      if (event.type === 'order_changed') {
        await applyDeadline(findSyncedOrder(dependencies, event.orderId));
      }
      return { received: true };
    });
  });
}
