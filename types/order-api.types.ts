export interface OrderContact {
  readonly name: string;
  readonly line1: string;
  readonly city: string;
  /** A two-letter USPS code, once parsed. */
  readonly region: string;
  /** `12345` or `12345-6789`, once parsed. */
  readonly postal: string;
  readonly email: string;
}

/** `failed` can still become `paid` while the response has a `checkoutUrl`. */
export type OrderStatus = 'paying' | 'paid' | 'failed' | 'shipped';

/** The body of `POST /sample-orders`. */
export interface CreateOrderRequest {
  readonly colorId: string;
  readonly contact: OrderContact;
  /** The total that the buyer saw. The server rejects any value but the current price. */
  readonly amountCents: number;
  /** An unpaid order whose payment page is closed first. If it is paid, it is returned instead. */
  readonly replacesOrderId?: string;
}

/** The response of `POST /sample-orders` and `GET /sample-orders/:id`. */
export interface OrderResponse {
  readonly id: string;
  readonly orderNumber: string;
  readonly status: OrderStatus;
  /** The hosted payment page. Present only while the order is payable. */
  readonly checkoutUrl?: string;
}

/** The body of every 4xx and 5xx response. `message` is for developers, not for display. */
export type ApiErrorBody =
  | {
      readonly code: 'invalid_request';
      readonly message: string;
      /** Messages keyed by path, such as `contact.postal`. Those under `contact` are for display. */
      readonly fieldErrors?: Readonly<Record<string, string>>;
    }
  | {
      readonly code: 'price_changed';
      readonly message: string;
      /** The current total. */
      readonly amountCents: number;
    }
  | {
      readonly code:
        | 'body_too_large'
        | 'idempotency_conflict'
        | 'internal_error'
        | 'invalid_signature'
        | 'not_found'
        | 'rate_limited'
        | 'service_unavailable'
        | 'unknown_color';
      readonly message: string;
    };

export type ApiErrorCode = ApiErrorBody['code'];
