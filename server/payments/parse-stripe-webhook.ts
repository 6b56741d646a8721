import type { IncomingHttpHeaders } from 'node:http';
import Stripe from 'stripe';
import type { WebhookEvent } from '@/server/payments/payment.types';

function getOrderId(event: Stripe.Event): string | null | undefined {
  switch (event.type) {
    case 'checkout.session.completed':
    case 'checkout.session.expired':
      return event.data.object.client_reference_id;
    case 'payment_intent.payment_failed':
      return event.data.object.metadata.order_id;
    default:
      return null;
  }
}

/** Reads only the order id: events repeat and arrive out of order, so their state is unreliable. */
export function parseStripeWebhook(
  rawBody: Buffer,
  headers: IncomingHttpHeaders,
  webhookSecret: string,
): WebhookEvent {
  try {
    const signature = headers['stripe-signature'] ?? '';
    const orderId = getOrderId(Stripe.webhooks.constructEvent(rawBody, signature, webhookSecret));
    return orderId ? { type: 'order_changed', orderId } : { type: 'unrelated' };
  } catch (error) {
    if (error instanceof Stripe.errors.StripeSignatureVerificationError) {
      return { type: 'invalid_signature' };
    }
    throw error;
  }
}
