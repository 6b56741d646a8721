import {
  ASSUMED_TORCH_LUX,
  MIN_AMBIENT_LUX,
  SHADOW_THRESHOLD_SPREAD,
} from '@/constants/measurement';
import type { Lab } from '@/types/color.types';
import type { FlashSignals, ReflectanceSample, TorchCalibration } from '@/types/measurement.types';
import { calculateDeltaE } from '@/utils/color/calculate-delta-e';
import { convertChromaticityToXyz } from '@/utils/color/convert-chromaticity';
import { calculateAmbientLab, listAmbientSamples } from '@/utils/measurement/calculate-ambient-lab';
import { compareWithCard } from '@/utils/measurement/compare-with-card';
import { NEUTRAL_CARD } from '@/utils/measurement/estimate-card-reflectance';
import { estimateCardResponse } from '@/utils/measurement/estimate-card-response';
import { estimateLight } from '@/utils/measurement/estimate-light';
import { estimateTorchRatio } from '@/utils/measurement/estimate-torch-ratio';
import { fitLab } from '@/utils/measurement/fit-lab';
import { createColorErrors } from '@/utils/measurement/sensor-color';
import { mapVector } from '@/utils/measurement/vector-math';

/** A 5000 K white LED, as a phone records it at the fixed white balance. */
const NOMINAL_TORCH: TorchCalibration = { x: 0.325, y: 0.36 };

/** Moving the phone by 1 cm changes the torch's light by 10%, and the room's not at all. */
const MIN_TORCH_LEVEL_ERROR = 0.1;
/** A torch level further than this many errors from the room light's shows a larger movement. */
const MAX_TORCH_LEVEL_SCORE = 2.5;
const TORCH_COLOR_ERROR = 0.035;
const NO_CARD_ERRORS = { levelError: 0.05, colorError: 0.05 };
/** Other sources light a shadow, and noise colors a dark room. */
const UNUSABLE_COLOR_ERROR = 0.5;

/** More than the spectra of two white lights can shift one paint. */
const MAX_DISAGREEMENT_DELTA_E = 15;
const MAX_SHADOW_LOG_RATIO = 0.1;

/** The surface's color under both lights, relative to the card at about the same distance. */
export function calculateFlashLab(surface: FlashSignals, card: FlashSignals): Lab {
  if (!isAmbientUsable(surface, card)) return calculateTorchLab(surface, card);
  return fitLab([
    createTorchSample(surface, card),
    ...listAmbientSamples(surface.ambient, card.ambient),
  ]);
}

/** A rough color under the torch, without a card. */
export function estimateFlashLab(
  surface: FlashSignals,
  torchCalibration: TorchCalibration | null,
): Lab {
  const torchXyz = convertChromaticityToXyz(torchCalibration ?? NOMINAL_TORCH);
  const card = estimateCardResponse(surface.torch.xyz, torchXyz, ASSUMED_TORCH_LUX);
  const torchSample = compareWithCard(surface.torch.response, card, {
    ...NO_CARD_ERRORS,
    lightRgb: card.rgb,
    cardReflectance: NEUTRAL_CARD,
  });
  if (!isAmbientUsable(surface, null)) return fitLab([torchSample]);
  return fitLab([torchSample, ...listAmbientSamples(surface.ambient, null)]);
}

/** True when the torch frame shows another color than the ambient frames. */
export function hasColorChanged(surface: FlashSignals, card: FlashSignals): boolean {
  if (!isAmbientUsable(surface, card) || surface.ambient.isOutOfGamut) return false;
  const ambientLab = calculateAmbientLab(surface.ambient, card.ambient);
  return calculateDeltaE(calculateTorchLab(surface, card), ambientLab) > MAX_DISAGREEMENT_DELTA_E;
}

/** Takes the color from the torch. The brightest cells in room light still steady the lightness. */
function calculateTorchLab(surface: FlashSignals, card: FlashSignals): Lab {
  const torchSample = createTorchSample(surface, card);
  if (surface.ambient.isUnderexposed || card.ambient.isUnderexposed) return fitLab([torchSample]);

  const shadowLogRatio = calculateShadowLogRatio(surface, card);
  const levelSamples = listAmbientSamples(surface.ambient, card.ambient).map((sample) => ({
    ...sample,
    logRgb: mapVector(sample.logRgb, (value) => value + shadowLogRatio),
    errors: [...sample.errors, ...createColorErrors(UNUSABLE_COLOR_ERROR)],
  }));
  return fitLab([torchSample, ...levelSamples]);
}

function createTorchSample(surface: FlashSignals, card: FlashSignals): ReflectanceSample {
  const disagreement = Math.abs(Math.log(estimateTorchRatio(surface, card) ?? 1));
  return compareWithCard(surface.torch.response, card.torch.response, {
    lightRgb: card.torch.response.rgb,
    cardReflectance: NEUTRAL_CARD,
    levelError: Math.max(MIN_TORCH_LEVEL_ERROR, disagreement / MAX_TORCH_LEVEL_SCORE),
    colorError: TORCH_COLOR_ERROR,
  });
}

function isAmbientUsable(surface: FlashSignals, card: FlashSignals | null): boolean {
  const { illuminanceLux, spread } = estimateLight(surface.ambient, card?.ambient ?? null);
  const hasSameShadow =
    card !== null && Math.abs(calculateShadowLogRatio(surface, card)) <= MAX_SHADOW_LOG_RATIO;
  return (
    !surface.ambient.isUnderexposed &&
    illuminanceLux >= MIN_AMBIENT_LUX &&
    (spread <= SHADOW_THRESHOLD_SPREAD || hasSameShadow)
  );
}

/** 0 when a shadow covers as much of the card as of the surface, and so cancels in their ratio. */
function calculateShadowLogRatio(surface: FlashSignals, card: FlashSignals): number {
  return Math.log(surface.ambient.peakRatio / card.ambient.peakRatio);
}
