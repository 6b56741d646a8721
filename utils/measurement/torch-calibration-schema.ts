import { z } from 'zod';
import type { TorchCalibration } from '@/types/measurement.types';

/** The bounds enclose every white that `calibrateCard` accepts. */
export const torchCalibrationSchema = z.object({
  x: z.number().min(0.2).max(0.5),
  y: z.number().min(0.2).max(0.5),
}) satisfies z.ZodType<TorchCalibration>;
