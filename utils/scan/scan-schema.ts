import { z } from 'zod';
import type { Scan } from '@/types/scan.types';
import { idSchema, timestampSchema } from '@/utils/records/field-schemas';

export const scanSchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  lab: z.object({ L: z.number(), a: z.number(), b: z.number() }),
  hex: z.string().regex(/^#[0-9A-F]{6}$/),
  method: z.enum(['standard', 'flash', 'ambient']),
  lightState: z.enum(['good', 'warm', 'dim', 'shadow']),
  cctEstimate: z.number(),
  isCalibrated: z.boolean(),
  usedFreeQuota: z.boolean(),
}) satisfies z.ZodType<Scan>;
