import { MIN_AMBIENT_LUX } from '@/constants/measurement';
import type { FrameSet } from '@/types/camera.types';
import type { AmbientCalibration, Calibrations, LightCheck } from '@/types/measurement.types';
import type { CaptureOutcome, Reading } from '@/types/scan.types';
import { checkLight } from '@/utils/measurement/check-light';
import { isCalibrationStale } from '@/utils/measurement/is-calibration-stale';
import { measureFlash } from '@/utils/measurement/measure-flash';
import { measureTorchOff } from '@/utils/measurement/measure-torch-off';
import { isLightChangeLikely } from '@/utils/scan/is-light-change-likely';
import { reviewReading } from '@/utils/scan/review-reading';

/** Decides whether `frames` give a result, a refusal or a question. Flash accepts any light. */
export function evaluateCapture(
  frames: FrameSet,
  method: 'standard' | 'flash',
  calibrations: Calibrations,
): CaptureOutcome {
  const { ambientCalibration: card } = calibrations;
  if (card && isCalibrationStale(frames, card)) {
    return { status: 'needs-coaching', reason: 'light-changed' };
  }

  const measurement =
    method === 'flash' ? measureFlash(frames, calibrations) : measureTorchOff(frames, card);
  if (measurement.status === 'refused') {
    return { status: 'needs-coaching', reason: measurement.reason };
  }

  const light = checkLight(frames, card);
  // In darkness the torch-off frames are noise, and flash does not use them.
  const isLightUncertain =
    card !== null && light.illuminanceLux >= MIN_AMBIENT_LUX && isLightChangeLikely(frames, card);
  const reading: Reading = {
    lab: measurement.lab,
    method,
    lightState: light.lightState,
    cctEstimate: light.cctKelvin,
    isCalibrated: measurement.isCalibrated,
    isLightUncertain,
  };
  const outcome =
    method === 'flash' ? reviewReading(reading, card) : applyLightCheck(reading, light, card);
  return isLightUncertain ? { status: 'light-uncertain', nextOutcome: outcome } : outcome;
}

function applyLightCheck(
  reading: Reading,
  { lightState, allowsAmbientEstimate, ...metrics }: LightCheck,
  card: AmbientCalibration | null,
): CaptureOutcome {
  if (lightState !== 'good') {
    const nextOutcome = allowsAmbientEstimate
      ? reviewReading({ ...reading, method: 'ambient' }, card)
      : null;
    return { status: 'light-refused', lightState, metrics, nextOutcome };
  }
  const outcome = reviewReading(reading, card);
  return reading.isCalibrated ? outcome : { status: 'uncalibrated', nextOutcome: outcome };
}
