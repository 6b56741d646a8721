import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance, type FastifyLoggerOptions } from 'fastify';
import { sql } from 'kysely';
import { openDatabase } from '@/server/database/open-database';
import { applyDeadline } from '@/server/http/apply-deadline';
import { registerCatalogRoutes } from '@/server/http/register-catalog-routes';
import { registerOrderRoutes } from '@/server/http/register-order-routes';
import { registerReturnRoute } from '@/server/http/register-return-route';
import { registerWebhookRoute } from '@/server/http/register-webhook-route';
import { handleError, sendNotFound } from '@/server/http/send-error';
import { LOG_SERIALIZERS } from '@/server/log-serializers';
import { scheduleReconciliation } from '@/server/orders/schedule-reconciliation';
import type { PaymentProcessor } from '@/server/payments/payment.types';

interface ServerOptions {
  readonly databaseUrl: string;
  readonly paymentProcessor: PaymentProcessor;
  /** Addresses or CIDR ranges whose X-Forwarded-For is used. By default the header is ignored. */
  readonly trustedProxies?: string[];
  readonly logger?: Pick<FastifyLoggerOptions, 'level' | 'stream'>;
  readonly reconciliationIntervalMs?: number;
}

const MAX_BODY_BYTES = 16 * 1024;
const REQUEST_RECEIVE_TIMEOUT_MS = 30_000;
const MAX_REQUESTS_PER_MINUTE = 600;
const RECONCILIATION_INTERVAL_MS = 10 * 60_000;

export async function buildServer({
  databaseUrl,
  paymentProcessor,
  trustedProxies = [],
  logger,
  reconciliationIntervalMs = RECONCILIATION_INTERVAL_MS,
}: ServerOptions): Promise<FastifyInstance> {
  const server = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
    return503OnClosing: false,
    trustProxy: trustedProxies,
    logger: { ...logger, serializers: LOG_SERIALIZERS },
    // A URL that the router cannot decode names no resource.
    frameworkErrors: (_error, _request, reply) => sendNotFound(reply),
  });
  const database = openDatabase(databaseUrl);
  // Fastify runs onClose hooks in reverse order, so the pool outlives everything registered below.
  server.addHook('onClose', () => database.destroy());

  await server.register(rateLimit, { max: MAX_REQUESTS_PER_MINUTE, timeWindow: '1 minute' });
  server.setErrorHandler(handleError);
  server.setNotFoundHandler({ preHandler: server.rateLimit() }, (_request, reply) =>
    sendNotFound(reply),
  );

  const dependencies = { database, paymentProcessor, logger: server.log };
  registerOrderRoutes(server, dependencies);
  registerWebhookRoute(server, dependencies);
  registerReturnRoute(server);
  registerCatalogRoutes(server);
  server.get('/health', { logLevel: 'warn' }, async () => {
    await applyDeadline(sql`select 1`.execute(database));
    return { status: 'ok' };
  });
  scheduleReconciliation(server, dependencies, reconciliationIntervalMs);
  return server;
}
