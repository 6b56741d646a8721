import { z } from 'zod';
import type { Scan } from '@/types/scan.types';
import { idSchema, timestampSchema } from '@/utils/records/field-schemas';

/** Far outside any real color, and small enough that ΔE stays finite. */
const coordinateSchema = z.number().min(-10_000).max(10_000);

export const scanSchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  lab: z.object({ L: coordinateSchema, a: coordinateSchema, b: coordinateSchema }),
  hex: z.string().regex(/^#[0-9A-F]{6}$/),
  method: z.enum(['standard', 'flash', 'ambient']),
  lightState: z.enum(['good', 'warm', 'dim', 'shadow']),
  cctEstimate: z.number(),
  isCalibrated: z.boolean(),
  isLightUncertain: z.boolean().optional(),
  usedFreeQuota: z.boolean(),
  isImported: z.boolean().optional(),
}) satisfies z.ZodType<Scan>;
