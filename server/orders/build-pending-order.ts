import { randomBytes } from 'node:crypto';
import { SAMPLE_CURRENCY } from '@/constants/sample-order';
import type { Order } from '@/server/database/schema.types';
import { createOrderNumber } from '@/server/orders/order-number';
import type { CatalogColor } from '@/types/catalog.types';
import type { CreateOrderRequest } from '@/types/order-api.types';

const ORDER_ID_BYTES = 16;

export function buildPendingOrder(
  request: CreateOrderRequest,
  color: Pick<CatalogColor, 'brand' | 'name' | 'code'>,
  idempotencyKey: string | undefined,
): Order {
  const createdAt = new Date();
  return {
    id: randomBytes(ORDER_ID_BYTES).toString('hex'),
    orderNumber: createOrderNumber(),
    idempotencyKey: idempotencyKey ?? null,
    replacesOrderId: request.replacesOrderId ?? null,
    state: 'pending',
    colorId: request.colorId,
    paintBrand: color.brand,
    paintName: color.name,
    paintCode: color.code,
    amountCents: request.amountCents,
    currency: SAMPLE_CURRENCY,
    checkoutAttempt: 0,
    checkoutId: null,
    checkoutUrl: null,
    createdAt,
    updatedAt: createdAt,
    ...request.contact,
  };
}
