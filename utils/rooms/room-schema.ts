import { z } from 'zod';
import {
  COAT_COUNTS,
  MAX_COVERAGE_M2_PER_L,
  MAX_LENGTH_M,
  MAX_SURFACE_COUNT,
  MIN_COVERAGE_M2_PER_L,
  MIN_LENGTH_M,
} from '@/constants/rooms';
import { SHEEN_OPTIONS } from '@/constants/sheens';
import { idSchema, nameSchema, timestampSchema } from '@/utils/records/field-schemas';

const lengthSchema = z.number().min(MIN_LENGTH_M).max(MAX_LENGTH_M);
const sizeSchema = z.object({ widthM: lengthSchema, heightM: lengthSchema });
const openingSchema = sizeSchema.extend({ kind: z.enum(['door', 'window', 'opening']) });

export const roomSchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  name: nameSchema,
  projectId: idSchema.optional(),
  walls: z.array(sizeSchema).max(MAX_SURFACE_COUNT),
  openings: z.array(openingSchema).max(MAX_SURFACE_COUNT),
  colorId: idSchema.optional(),
  sheen: z.enum(SHEEN_OPTIONS.map(({ value }) => value)),
  coats: z.literal(COAT_COUNTS),
  coverageM2PerL: z.number().min(MIN_COVERAGE_M2_PER_L).max(MAX_COVERAGE_M2_PER_L),
});

export const roomNameFormSchema = roomSchema.pick({ name: true });
