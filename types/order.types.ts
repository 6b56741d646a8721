import type { CreateOrderRequest, OrderContact, OrderStatus } from '@/types/order-api.types';

/** What the buyer confirms with Pay. */
export interface OrderInput extends Omit<CreateOrderRequest, 'replacesOrderId'> {
  /** The scan whose labels the form shows. It never leaves the device. */
  readonly scanId?: string;
}

/** One request to the server, and the last known state of the order that it created. */
export interface SampleOrder extends OrderInput, CreateOrderRequest {
  /** A UUID, sent as the request's `Idempotency-Key`. */
  readonly id: string;
  readonly createdAt: string;
  /** `draft` until the server responds, so the order may or may not exist there. */
  readonly status: 'draft' | OrderStatus;
  readonly serverId?: string;
  readonly orderNumber?: string;
  readonly checkoutUrl?: string;
  /** When this device learned of the payment. */
  readonly confirmedAt?: string;
}

/** `status`, with `paying` and `failed` each split by whether the payment page is still open. */
export type OrderStage =
  'draft' | 'awaiting-card' | 'processing' | 'declined' | 'closed' | 'paid' | 'shipped';

export type SubmissionFailure =
  | { readonly type: 'unreachable' | 'unavailable' | 'unknown-color' }
  | { readonly type: 'price-changed'; readonly amountCents: number }
  | { readonly type: 'invalid-contact'; readonly messages: Partial<OrderContact> };

export type SubmissionResult =
  | { readonly type: 'responded'; readonly order: SampleOrder }
  | { readonly type: 'cancelled' }
  | SubmissionFailure;
