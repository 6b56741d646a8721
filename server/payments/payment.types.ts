import type { IncomingHttpHeaders } from 'node:http';

/** A hosted payment page. */
export interface Checkout {
  readonly id: string;
  /** `declined` is not final: the page accepts another card. */
  readonly state: 'open' | 'declined' | 'expired' | 'paid';
  /** Null once the page accepts no payment. */
  readonly url: string | null;
  readonly amountCents: number | null;
  readonly currency: string | null;
}

export interface CheckoutRequest {
  readonly orderId: string;
  /** Requests with the same key return the same checkout. */
  readonly idempotencyKey: string;
  readonly description: string;
  readonly email: string;
  readonly amountCents: number;
  readonly currency: string;
}

export type CheckoutCreation =
  | { readonly status: 'created'; readonly checkout: Checkout }
  /** Every further request with this `idempotencyKey` would fail. */
  | { readonly status: 'idempotency_key_unusable' };

export type WebhookEvent =
  | { readonly type: 'order_changed'; readonly orderId: string }
  | { readonly type: 'unrelated' }
  | { readonly type: 'invalid_signature' };

/** The asynchronous methods reject with a `DependencyError` when the processor fails. */
export interface PaymentProcessor {
  createCheckout(request: CheckoutRequest): Promise<CheckoutCreation>;
  getCheckout(checkoutId: string): Promise<Checkout>;
  /** Resolves with a checkout that accepts no payment: expired, or already paid. */
  expireCheckout(checkoutId: string): Promise<Checkout>;
  parseWebhook(rawBody: Buffer, headers: IncomingHttpHeaders): WebhookEvent;
}
