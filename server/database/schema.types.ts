import type { OrderContact } from '@/types/order-api.types';

export type OrderState =
  /** Stored, with no checkout yet. A retry with the same idempotency key creates it. */
  | 'pending'
  | 'open'
  /** The last card was declined. The checkout still accepts another. */
  | 'declined'
  | 'expired'
  /** Paid with an amount or currency other than the order's. It must not ship. */
  | 'amount_mismatch'
  | 'paid'
  | 'shipped';

export interface Order extends OrderContact {
  readonly id: string;
  readonly orderNumber: string;
  readonly idempotencyKey: string | null;
  readonly replacesOrderId: string | null;
  readonly state: OrderState;
  readonly colorId: string;
  /** Copied from the catalog, which can rename or drop a color before the order ships. */
  readonly paintBrand: string;
  readonly paintName: string;
  readonly paintCode: string;
  readonly amountCents: number;
  readonly currency: string;
  /** Part of the payment processor's idempotency key. */
  readonly checkoutAttempt: number;
  readonly checkoutId: string | null;
  readonly checkoutUrl: string | null;
  readonly createdAt: Date;
  readonly updatedAt: Date;
}

export interface DatabaseSchema {
  readonly sampleOrders: Order;
}
