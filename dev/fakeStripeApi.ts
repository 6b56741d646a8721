import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import Fastify, { type FastifyReply } from 'fastify';
import type Stripe from 'stripe';

/** The fields of a Checkout Session that the server reads. Tests assign to them. */
interface FakeSession extends Pick<
  Stripe.Checkout.Session,
  'id' | 'status' | 'payment_status' | 'url' | 'amount_total' | 'currency' | 'client_reference_id'
> {
  payment_intent: Pick<Stripe.PaymentIntent, 'id' | 'metadata' | 'last_payment_error'> | null;
  readonly createParams: Readonly<Record<string, string>>;
}

interface FakeStripeApi {
  readonly clientConfig: Pick<Stripe.StripeConfig, 'host' | 'port' | 'protocol'>;
  readonly sessions: FakeSession[];
  readonly requests: { readonly url: string; readonly idempotencyKey: unknown }[];
  readonly behavior: {
    /** `server_error` fails only session creation, and is stored under the idempotency key. */
    fault?: 'connection_reset' | 'no_response' | 'slow_body' | 'server_error';
    createDelayMs?: number;
    /** Delays the response after the session is read, so the response can be stale. */
    retrieveDelayMs?: number;
  };
  close(): Promise<void>;
}

interface StoredResponse {
  readonly statusCode: number;
  readonly body: object;
}

type SessionRoute = { Params: { id: string }; Querystring: { 'expand[0]'?: string } };

const SESSIONS_PATH = '/v1/checkout/sessions';

function buildError(statusCode: number, type: string, code?: string): StoredResponse {
  return { statusCode, body: { error: { type, code, message: code ?? type } } };
}

function sendResponse(reply: FastifyReply, { statusCode, body }: StoredResponse): FastifyReply {
  return reply.code(statusCode).send(body);
}

function buildSession(formBody: string): FakeSession {
  const createParams = Object.fromEntries(new URLSearchParams(formBody));
  const id = `cs_test_${randomUUID()}`;
  return {
    id,
    status: 'open',
    payment_status: 'unpaid',
    url: `https://checkout.stripe.test/${id}`,
    amount_total: Number(createParams['line_items[0][price_data][unit_amount]']),
    currency: createParams['line_items[0][price_data][currency]'],
    client_reference_id: createParams.client_reference_id,
    payment_intent: null,
    createParams,
  };
}

async function streamWhitespace({ raw: response }: FastifyReply): Promise<void> {
  while (!response.destroyed) {
    response.write(' ');
    await sleep(200);
  }
}

/** Stripe creates the PaymentIntent on the first attempt, and keeps the page open after a decline. */
export function submitCard(session: FakeSession, outcome: 'paid' | 'declined'): void {
  if (session.status !== 'open') throw new Error(`Session ${session.id} is ${session.status}`);
  session.payment_intent = {
    id: `pi_${session.id}`,
    metadata: { order_id: session.createParams['payment_intent_data[metadata][order_id]'] },
    last_payment_error: outcome === 'paid' ? null : { type: 'card_error', code: 'card_declined' },
  };
  if (outcome === 'paid')
    Object.assign(session, { status: 'complete', payment_status: 'paid', url: null });
}

/**
 * Serves Checkout Sessions and idempotency on loopback, for the real SDK. It follows the SDK's
 * types and docs.stripe.com/api/idempotent_requests, and was never compared with Stripe itself.
 */
export async function startFakeStripeApi(): Promise<FakeStripeApi> {
  const sessions: FakeStripeApi['sessions'] = [];
  const requests: FakeStripeApi['requests'] = [];
  const behavior: FakeStripeApi['behavior'] = {};
  const executionsByKey = new Map<unknown, { formBody: string; response?: StoredResponse }>();
  const server = Fastify({ forceCloseConnections: true });

  async function createSession(idempotencyKey: unknown, formBody: string): Promise<StoredResponse> {
    const execution = executionsByKey.get(idempotencyKey);
    if (execution) {
      if (execution.formBody !== formBody) return buildError(400, 'idempotency_error');
      return execution.response ?? buildError(409, 'idempotency_error', 'idempotency_key_in_use');
    }
    executionsByKey.set(idempotencyKey, { formBody });
    const session = behavior.fault === 'server_error' ? null : buildSession(formBody);
    const response = session
      ? { statusCode: 200, body: { ...session } }
      : buildError(500, 'api_error');
    if (session) sessions.push(session);
    await sleep(behavior.createDelayMs);
    executionsByKey.set(idempotencyKey, { formBody, response });
    return response;
  }

  server.addContentTypeParser('*', { parseAs: 'string' }, (_request, body, done) =>
    done(null, body),
  );

  server.addHook('preHandler', async (request, reply) => {
    requests.push({ url: request.url, idempotencyKey: request.headers['idempotency-key'] });
    if (behavior.fault === undefined || behavior.fault === 'server_error') return;
    reply.hijack();
    if (behavior.fault === 'connection_reset') request.socket.resetAndDestroy();
    if (behavior.fault === 'slow_body') await streamWhitespace(reply);
  });

  server.post<{ Body: string }>(SESSIONS_PATH, async ({ headers, body }, reply) =>
    sendResponse(reply, await createSession(headers['idempotency-key'], body)),
  );

  server.get<SessionRoute>(`${SESSIONS_PATH}/:id`, async ({ params, query }, reply) => {
    const session = sessions.find(({ id }) => id === params.id);
    if (!session)
      return sendResponse(reply, buildError(404, 'invalid_request_error', 'resource_missing'));
    const isExpanded = query['expand[0]'] === 'payment_intent';
    const paymentIntent = isExpanded ? session.payment_intent : session.payment_intent?.id;
    const body = { ...session, payment_intent: paymentIntent ?? null };
    await sleep(behavior.retrieveDelayMs);
    return body;
  });

  server.post<SessionRoute>(`${SESSIONS_PATH}/:id/expire`, async ({ params }, reply) => {
    const session = sessions.find(({ id, status }) => id === params.id && status === 'open');
    if (!session) return sendResponse(reply, buildError(400, 'invalid_request_error'));
    return Object.assign(session, { status: 'expired', url: null });
  });

  const { hostname, port } = new URL(await server.listen({ host: '127.0.0.1', port: 0 }));
  return {
    clientConfig: { host: hostname, port, protocol: 'http' },
    sessions,
    requests,
    behavior,
    close: () => server.close(),
  };
}
