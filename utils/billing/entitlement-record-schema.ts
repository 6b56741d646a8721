import { z } from 'zod';
import type { EntitlementRecord } from '@/types/billing.types';
import { timestampSchema } from '@/utils/records/field-schemas';

const subscriptionSchema = z.object({
  plan: z.enum(['monthly', 'yearly']),
  purchasedAt: timestampSchema,
  willRenew: z.boolean(),
  periodEndsAt: timestampSchema.optional(),
  trialEndsAt: timestampSchema.optional(),
});

const entitlementSchema = z.object({
  plan: z.enum(['monthly', 'yearly', 'lifetime']),
  subscription: subscriptionSchema.optional(),
});

export const entitlementRecordSchema: z.ZodType<EntitlementRecord> = z.object({
  entitlement: entitlementSchema.nullable(),
  allowanceMs: z.number().nonnegative(),
  updatedAt: z.object({ epochMs: z.number(), uptimeMs: z.number() }),
  offeredTrialDays: z.int().positive().optional(),
});
