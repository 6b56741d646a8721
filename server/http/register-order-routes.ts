import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { SAMPLE_TOTAL_CENTS } from '@/constants/sample-order';
import type { Order, OrderState } from '@/server/database/schema.types';
import { applyDeadline } from '@/server/http/apply-deadline';
import { sendError, sendNotFound } from '@/server/http/send-error';
import { createOrder, type OrderRejection } from '@/server/orders/create-order';
import { findSyncedOrder } from '@/server/orders/find-synced-order';
import type { OrderDependencies } from '@/server/orders/order.types';
import type { ApiErrorBody, OrderResponse, OrderStatus } from '@/types/order-api.types';
import { createOrderRequestSchema } from '@/utils/orders/order-api-schemas';

const MAX_ORDERS_PER_MINUTE = 120;

const LOOKUP_ROUTES = [
  ['/sample-orders/:id', 'id'],
  ['/sample-orders/by-key/:id', 'idempotencyKey'],
] as const;

const STATUSES_BY_STATE: Record<OrderState, OrderStatus> = {
  pending: 'paying',
  open: 'paying',
  // The buyer was charged, so `failed` would invite a second payment.
  amount_mismatch: 'paying',
  declined: 'failed',
  expired: 'failed',
  paid: 'paid',
  shipped: 'shipped',
};

const REJECTION_BODIES: Record<OrderRejection, ApiErrorBody> = {
  idempotency_conflict: {
    code: 'idempotency_conflict',
    message: 'Idempotency-Key was already used with a different body',
  },
  price_changed: {
    code: 'price_changed',
    message: `amountCents must be ${SAMPLE_TOTAL_CENTS}`,
    amountCents: SAMPLE_TOTAL_CENTS,
  },
  unknown_color: { code: 'unknown_color', message: 'colorId is not in the catalog' },
};

const idempotencyKeySchema = z
  .string()
  .regex(/^[ -~]{1,255}$/)
  .optional();

function describeInvalidBody({ issues }: z.ZodError): ApiErrorBody {
  const fieldErrors = Object.fromEntries(
    issues.map(({ path, message }) => [path.join('.') || 'body', message]),
  );
  const message = `Invalid ${Object.keys(fieldErrors).join(', ')}`;
  return { code: 'invalid_request', message, fieldErrors };
}

function convertOrderToResponse({ id, orderNumber, state, checkoutUrl }: Order): OrderResponse {
  return {
    id,
    orderNumber,
    status: STATUSES_BY_STATE[state],
    checkoutUrl: checkoutUrl ?? undefined,
  };
}

export function registerOrderRoutes(
  server: FastifyInstance,
  dependencies: OrderDependencies,
): void {
  const config = { rateLimit: { max: MAX_ORDERS_PER_MINUTE } };

  server.post('/sample-orders', { config }, async (request, reply) => {
    const idempotencyKey = idempotencyKeySchema.safeParse(request.headers['idempotency-key']);
    if (!idempotencyKey.success) {
      const message = 'Idempotency-Key must have 1 to 255 printable ASCII characters';
      return sendError(reply, { code: 'invalid_request', message });
    }
    const body = createOrderRequestSchema.safeParse(request.body);
    if (!body.success) return sendError(reply, describeInvalidBody(body.error));

    const creation = await applyDeadline(createOrder(dependencies, body.data, idempotencyKey.data));
    if (creation.status === 'rejected') return sendError(reply, REJECTION_BODIES[creation.reason]);
    reply.code(creation.status === 'created' ? 201 : 200);
    return convertOrderToResponse(creation.order);
  });

  for (const [path, column] of LOOKUP_ROUTES) {
    server.get<{ Params: { id: string } }>(path, async (request, reply) => {
      reply.header('cache-control', 'no-store');
      const order = await applyDeadline(findSyncedOrder(dependencies, request.params.id, column));
      return order ? convertOrderToResponse(order) : sendNotFound(reply);
    });
  }
}
