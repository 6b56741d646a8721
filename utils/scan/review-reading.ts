import type { CaptureOutcome, Reading } from '@/types/scan.types';
import { calculateDeltaE } from '@/utils/color/calculate-delta-e';
import { convertXyzToLab } from '@/utils/color/convert-lab';
import { NEUTRAL_CARD_XYZ, estimateCardXyz } from '@/utils/measurement/estimate-card-xyz';

/** Two captures of one card differ by less than this while their brightness agrees within 10%. */
const MAX_CARD_DELTA_E = 2.5;

/** Accepts `reading` unless it equals the calibration card, which may still cover the wall. */
export function reviewReading(reading: Reading): CaptureOutcome {
  const ambientCardXyz = estimateCardXyz(reading.cctEstimate);
  const cardXyzs =
    reading.method === 'flash' ? [ambientCardXyz, NEUTRAL_CARD_XYZ] : [ambientCardXyz];
  const resemblesCard =
    reading.isCalibrated &&
    cardXyzs.some((xyz) => calculateDeltaE(convertXyzToLab(xyz), reading.lab) < MAX_CARD_DELTA_E);
  const outcome: CaptureOutcome = { status: 'accepted', reading };
  return resemblesCard ? { status: 'resembles-card', nextOutcome: outcome } : outcome;
}
