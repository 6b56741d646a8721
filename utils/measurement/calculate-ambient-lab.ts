import { D65_WHITE } from '@/constants/color-spaces';
import { AUTO_CHROMA_GAIN, DIM_THRESHOLD_LUX } from '@/constants/measurement';
import type { Lab } from '@/types/color.types';
import type { AmbientSignal, ReflectanceSample } from '@/types/measurement.types';
import { compareWithCard } from '@/utils/measurement/compare-with-card';
import {
  NEUTRAL_CARD,
  estimateCardReflectance,
} from '@/utils/measurement/estimate-card-reflectance';
import { estimateCardResponse } from '@/utils/measurement/estimate-card-response';
import { estimateLuxWithoutCard } from '@/utils/measurement/estimate-light';
import { fitLab } from '@/utils/measurement/fit-lab';

const ASSUMED_ROOM_LUX = 250;
const ASSUMED_DIM_LUX = 15;

/** The room light drifts by about 5% after calibration. Two samples share that error. */
const DRIFT_ERROR = 0.05 * Math.SQRT2;
const DAYLIGHT_ERRORS = { levelError: DRIFT_ERROR, colorError: 0.03 };
/** Auto white balance drifts too, but it keeps in range some colors that clip in `daylight`. */
const AUTO_ERRORS = { levelError: DRIFT_ERROR, colorError: 0.08 };
/** These only weigh the sample against a torch's: the assumed card already holds the prior. */
const NO_CARD_ERRORS = { levelError: 0.15, colorError: 0.06 };

/** The surface's color from the torch-off frames, relative to `card` when there is one. */
export function calculateAmbientLab(surface: AmbientSignal, card: AmbientSignal | null): Lab {
  return fitLab(listAmbientSamples(surface, card));
}

export function listAmbientSamples(
  surface: AmbientSignal,
  card: AmbientSignal | null,
): ReflectanceSample[] {
  if (!card) return [estimateSampleWithoutCard(surface)];

  const lightRgb = card.daylight.rgb;
  const lighting = { lightRgb, cardReflectance: estimateCardReflectance(lightRgb) };
  return [
    compareWithCard(surface.daylight, card.daylight, { ...lighting, ...DAYLIGHT_ERRORS }),
    compareWithCard(surface.auto, card.auto, {
      ...lighting,
      ...AUTO_ERRORS,
      chromaGain: AUTO_CHROMA_GAIN,
    }),
  ];
}

function estimateSampleWithoutCard({ auto, autoXyz }: AmbientSignal): ReflectanceSample {
  const isDim = estimateLuxWithoutCard(autoXyz) < DIM_THRESHOLD_LUX;
  const card = estimateCardResponse(autoXyz, D65_WHITE, isDim ? ASSUMED_DIM_LUX : ASSUMED_ROOM_LUX);
  return compareWithCard(auto, card, {
    ...NO_CARD_ERRORS,
    lightRgb: card.rgb,
    cardReflectance: NEUTRAL_CARD,
    chromaGain: AUTO_CHROMA_GAIN,
  });
}
