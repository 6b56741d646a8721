import type { OrderContact } from '@/types/order-api.types';

export const SAMPLE_PRICE_CENTS = 595;
export const SAMPLE_SHIPPING_CENTS = 295;
export const SAMPLE_TOTAL_CENTS = SAMPLE_PRICE_CENTS + SAMPLE_SHIPPING_CENTS;
export const SAMPLE_CURRENCY = 'usd';

/** In UTF-16 code units. The e-mail limit is that of RFC 5321. */
export const CONTACT_MAX_LENGTHS = {
  name: 100,
  line1: 200,
  city: 100,
  email: 254,
} as const satisfies Partial<Record<keyof OrderContact, number>>;

/** The return page opens the app at this prefix plus the order id. */
export const ORDER_DEEP_LINK_PREFIX = 'swatchlight://orders/';
