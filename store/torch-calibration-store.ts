import { createValueStore } from '@/store/create-value-store';
import type { TorchCalibration } from '@/types/measurement.types';
import { torchCalibrationSchema } from '@/utils/measurement/torch-calibration-schema';

export const torchCalibrationStore = createValueStore<TorchCalibration | null>(
  'torch-calibration',
  torchCalibrationSchema.nullable(),
  { initialValue: null },
);
