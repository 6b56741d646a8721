import type { FrameSet } from '@/types/camera.types';
import type { Calibrations } from '@/types/measurement.types';
import type { CaptureOutcome, Reading } from '@/types/scan.types';
import { checkLight } from '@/utils/measurement/check-light';
import { isCalibrationStale } from '@/utils/measurement/is-calibration-stale';
import { measureFlash } from '@/utils/measurement/measure-flash';
import { measureTorchOff } from '@/utils/measurement/measure-torch-off';
import { reviewReading } from '@/utils/scan/review-reading';

/** Decides whether `frames` give a result, a refusal or a question. Flash accepts any light. */
export function evaluateCapture(
  frames: FrameSet,
  method: 'standard' | 'flash',
  calibrations: Calibrations,
): CaptureOutcome {
  const { ambientCalibration } = calibrations;
  if (ambientCalibration && isCalibrationStale(frames, ambientCalibration)) {
    return { status: 'needs-coaching', reason: 'light-changed' };
  }

  const measurement =
    method === 'flash'
      ? measureFlash(frames, calibrations)
      : measureTorchOff(frames, ambientCalibration);
  if (measurement.status === 'refused')
    return { status: 'needs-coaching', reason: measurement.reason };

  const { lab, isCalibrated } = measurement;
  const { lightState, allowsAmbientEstimate, ...metrics } = checkLight(frames, ambientCalibration);
  const reading: Reading = {
    lab,
    method,
    lightState,
    cctEstimate: metrics.cctKelvin,
    isCalibrated,
  };
  if (method === 'flash') return reviewReading(reading);

  if (lightState !== 'good') {
    const ambientReading: Reading | null = allowsAmbientEstimate
      ? { ...reading, method: 'ambient' }
      : null;
    return { status: 'light-refused', lightState, metrics, ambientReading };
  }
  return isCalibrated ? reviewReading(reading) : { status: 'uncalibrated', reading };
}
