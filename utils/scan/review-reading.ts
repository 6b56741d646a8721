import { D65_WHITE } from '@/constants/color-spaces';
import { CARD_REFLECTANCE } from '@/constants/measurement';
import type { CaptureOutcome, Reading } from '@/types/scan.types';
import { calculateDeltaE } from '@/utils/color/calculate-delta-e';
import { convertXyzToLab } from '@/utils/color/convert-lab';
import { scaleVector } from '@/utils/measurement/vector-math';

const CARD_LAB = convertXyzToLab(scaleVector(D65_WHITE, CARD_REFLECTANCE));
/** Two captures of one card differ by less than this while their brightness agrees within 10%. */
const MAX_CARD_DELTA_E = 2.5;

/** Accepts `reading` unless it equals the calibration card, which may still cover the wall. */
export function reviewReading(reading: Reading): CaptureOutcome {
  const resemblesCard =
    reading.isCalibrated && calculateDeltaE(CARD_LAB, reading.lab) < MAX_CARD_DELTA_E;
  const outcome: CaptureOutcome = { status: 'accepted', reading };
  return resemblesCard ? { status: 'resembles-card', nextOutcome: outcome } : outcome;
}
