import type { AmbientCalibration } from '@/types/measurement.types';
import type { CaptureOutcome, Reading } from '@/types/scan.types';
import { calculateDeltaE } from '@/utils/color/calculate-delta-e';
import { convertXyzToLab } from '@/utils/color/convert-lab';
import { convertLinearRgbToXyz } from '@/utils/color/convert-srgb';
import {
  NEUTRAL_CARD,
  estimateCardReflectance,
} from '@/utils/measurement/estimate-card-reflectance';

/** Two captures of one card differ by less than this while their brightness agrees within 10%. */
const MAX_CARD_DELTA_E = 2.5;

/** Accepts `reading` unless it equals the calibration card, which may still cover the wall. */
export function reviewReading(reading: Reading, card: AmbientCalibration | null): CaptureOutcome {
  const outcome: CaptureOutcome = { status: 'accepted', reading };
  return card && reading.isCalibrated && isCardColor(reading, card)
    ? { status: 'resembles-card', nextOutcome: outcome }
    : outcome;
}

function isCardColor({ lab, method }: Reading, card: AmbientCalibration): boolean {
  const ambientCard = estimateCardReflectance(card.ambient.daylight.rgb);
  const cardColors = method === 'flash' ? [ambientCard, NEUTRAL_CARD] : [ambientCard];
  return cardColors
    .map((rgb) => convertXyzToLab(convertLinearRgbToXyz(rgb)))
    .some((cardLab) => calculateDeltaE(cardLab, lab) < MAX_CARD_DELTA_E);
}
