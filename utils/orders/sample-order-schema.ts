import { z } from 'zod';
import type { OrderContact } from '@/types/order-api.types';
import type { SampleOrder } from '@/types/order.types';
import { orderResponseSchema } from '@/utils/orders/order-api-schemas';
import { idSchema, timestampSchema } from '@/utils/records/field-schemas';

/** Accepts any text, so that half-typed input loads, as do orders placed under earlier rules. */
export const storedContactSchema: z.ZodType<OrderContact> = z.object({
  name: z.string(),
  line1: z.string(),
  city: z.string(),
  region: z.string(),
  postal: z.string(),
  email: z.string(),
});

export const sampleOrderSchema: z.ZodType<SampleOrder> = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  colorId: idSchema,
  scanId: idSchema.optional(),
  contact: storedContactSchema,
  amountCents: z.int(),
  replacesOrderId: z.string().optional(),
  status: z.enum(['draft', ...orderResponseSchema.shape.status.options]),
  serverId: z.string().optional(),
  orderNumber: z.string().optional(),
  checkoutUrl: orderResponseSchema.shape.checkoutUrl,
  confirmedAt: timestampSchema.optional(),
});
