import { discardCalibration } from '@/store/scan-session-store';
import { torchCalibrationStore } from '@/store/torch-calibration-store';

/** Clears the ambient calibration and the stored torch calibration. Rejects if the write fails. */
export function resetCalibration(): Promise<void> {
  discardCalibration();
  return torchCalibrationStore.updateValue(() => null);
}
