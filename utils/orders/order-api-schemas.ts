import { z } from 'zod';
import type { ApiErrorBody, CreateOrderRequest, OrderResponse } from '@/types/order-api.types';
import { contactSchema } from '@/utils/orders/contact-schema';

/** 128 random bits in hexadecimal. */
export const orderIdSchema = z.string().regex(/^[0-9a-f]{32}$/);

export const createOrderRequestSchema = z.object({
  colorId: z.string().min(1).max(200),
  contact: contactSchema,
  amountCents: z.int(),
  replacesOrderId: orderIdSchema.optional(),
}) satisfies z.ZodType<CreateOrderRequest>;

export const orderResponseSchema = z.object({
  id: z.string().min(1),
  orderNumber: z.string().min(1),
  status: z.enum(['paying', 'paid', 'failed', 'shipped']),
  checkoutUrl: z
    .string()
    .regex(/^https?:\/\//)
    .optional(),
}) satisfies z.ZodType<OrderResponse>;

export const apiErrorBodySchema = z.discriminatedUnion('code', [
  z.object({
    code: z.literal('invalid_request'),
    message: z.string(),
    fieldErrors: z.record(z.string(), z.string()).optional(),
  }),
  z.object({ code: z.literal('price_changed'), message: z.string(), amountCents: z.int() }),
  z.object({
    code: z.enum([
      'body_too_large',
      'idempotency_conflict',
      'internal_error',
      'invalid_signature',
      'not_found',
      'rate_limited',
      'service_unavailable',
      'unknown_color',
    ]),
    message: z.string(),
  }),
]) satisfies z.ZodType<ApiErrorBody>;
