import { setTimeout as sleep } from 'node:timers/promises';
import Stripe from 'stripe';
import { DependencyError } from '@/server/dependency-error';
import { convertSessionToCheckout } from '@/server/payments/convert-stripe-session';
import { parseStripeWebhook } from '@/server/payments/parse-stripe-webhook';
import type {
  Checkout,
  CheckoutCreation,
  CheckoutRequest,
  PaymentProcessor,
} from '@/server/payments/payment.types';

interface StripeProcessorOptions {
  readonly secretKey: string;
  readonly webhookSecret: string;
  /** The page that Stripe redirects to. The order id is appended as `orderId`. */
  readonly returnUrl: string;
  /** Overrides the SDK's configuration, such as its host. */
  readonly clientConfig?: Stripe.StripeConfig;
}

/** The SDK restarts this timeout on every chunk, so routes also apply an overall deadline. */
const REQUEST_TIMEOUT_MS = 4_000;
const CONFLICT_TIMEOUT_MS = 8_000;
const CONFLICT_RETRY_DELAY_MS = 250;

function buildSessionParams(
  request: CheckoutRequest,
  returnUrl: string,
): Stripe.Checkout.SessionCreateParams {
  const { orderId, description, email, amountCents, currency } = request;
  const orderReturnUrl = `${returnUrl}?orderId=${orderId}`;
  return {
    mode: 'payment',
    origin_context: 'mobile_app',
    allowed_payment_method_types: ['card'],
    adaptive_pricing: { enabled: false },
    client_reference_id: orderId,
    customer_email: email,
    line_items: [
      {
        quantity: 1,
        price_data: { currency, unit_amount: amountCents, product_data: { name: description } },
      },
    ],
    payment_intent_data: { description, metadata: { order_id: orderId } },
    success_url: orderReturnUrl,
    cancel_url: orderReturnUrl,
  };
}

function throwDependencyError(error: unknown): never {
  if (!(error instanceof Stripe.errors.StripeError)) throw error;
  const code = [error.type, error.code, error.requestId].filter(Boolean).join(' ');
  throw new DependencyError('Payment processor', code, error);
}

export function createStripeProcessor(options: StripeProcessorOptions): PaymentProcessor {
  const { sessions } = new Stripe(options.secretKey, {
    timeout: REQUEST_TIMEOUT_MS,
    maxNetworkRetries: 1,
    telemetry: false,
    ...options.clientConfig,
  }).checkout;

  async function createCheckout(
    request: CheckoutRequest,
    deadlineMs: number,
  ): Promise<CheckoutCreation> {
    try {
      const params = buildSessionParams(request, options.returnUrl);
      const session = await sessions.create(params, { idempotencyKey: request.idempotencyKey });
      return { status: 'created', checkout: convertSessionToCheckout(session) };
    } catch (error) {
      if (!(error instanceof Stripe.errors.StripeError)) throw error;
      // Stripe replays a 500 for the key's lifetime, and rejects the key with changed parameters.
      if (error.statusCode === 500 || error.type === 'StripeIdempotencyError') {
        return { status: 'idempotency_key_unusable' };
      }
      // 409: another process is executing this key, and Stripe will replay its result.
      if (error.statusCode !== 409 || Date.now() > deadlineMs) throw error;
      await sleep(CONFLICT_RETRY_DELAY_MS);
      return createCheckout(request, deadlineMs);
    }
  }

  async function getCheckout(checkoutId: string): Promise<Checkout> {
    const session = await sessions.retrieve(checkoutId, { expand: ['payment_intent'] });
    return convertSessionToCheckout(session);
  }

  async function expireCheckout(checkoutId: string): Promise<Checkout> {
    try {
      return convertSessionToCheckout(await sessions.expire(checkoutId));
    } catch (error) {
      if (!(error instanceof Stripe.errors.StripeInvalidRequestError)) throw error;
      // Stripe refuses to expire a session that is already complete or expired.
      const checkout = await getCheckout(checkoutId);
      if (checkout.url !== null) throw error;
      return checkout;
    }
  }

  return {
    createCheckout: (request) =>
      createCheckout(request, Date.now() + CONFLICT_TIMEOUT_MS).catch(throwDependencyError),
    getCheckout: (checkoutId) => getCheckout(checkoutId).catch(throwDependencyError),
    expireCheckout: (checkoutId) => expireCheckout(checkoutId).catch(throwDependencyError),
    parseWebhook: (rawBody, headers) => parseStripeWebhook(rawBody, headers, options.webhookSecret),
  };
}
