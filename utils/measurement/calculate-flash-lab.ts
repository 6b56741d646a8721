import { D65_WHITE } from '@/constants/color-spaces';
import {
  ASSUMED_TORCH_LUX,
  MIN_AMBIENT_LUX,
  SHADOW_THRESHOLD_SPREAD,
} from '@/constants/measurement';
import type { Lab } from '@/types/color.types';
import type { FlashSignals, LightColor, TorchCalibration } from '@/types/measurement.types';
import { adaptXyz } from '@/utils/color/adapt-xyz';
import { calculateDeltaE } from '@/utils/color/calculate-delta-e';
import { convertChromaticityToXyz } from '@/utils/color/convert-chromaticity';
import { convertXyzToLab } from '@/utils/color/convert-lab';
import { clampValue } from '@/utils/math/clamp-value';
import { calculateAmbientLab } from '@/utils/measurement/calculate-ambient-lab';
import {
  calculateReflectance,
  estimateReflectance,
} from '@/utils/measurement/calculate-reflectance';
import { correctLightSpectrum } from '@/utils/measurement/correct-light-spectrum';
import { NEUTRAL_CARD_XYZ } from '@/utils/measurement/estimate-card-xyz';
import { estimateLight } from '@/utils/measurement/estimate-light';
import { estimateTorchRatio } from '@/utils/measurement/estimate-torch-ratio';
import { interpolateLabs } from '@/utils/measurement/interpolate-labs';
import { scaleVector } from '@/utils/measurement/vector-math';

/** A 5000 K white LED, as a phone records it at the fixed white balance. */
const NOMINAL_TORCH: TorchCalibration = { x: 0.325, y: 0.36 };
/** Every torch is a white LED, and a weak one's measured color is too noisy to improve on this. */
const TORCH_COLOR: LightColor = { kelvin: 5000, duv: 0.018 };

/** The largest log ratio of torch to ambient lightness that exposure errors explain. */
const MAX_EXPOSURE_LOG_ERROR = 0.17;
/** More than the spectra of two white lights can shift one paint. */
const MAX_DISAGREEMENT_DELTA_E = 15;
const MAX_SHADOW_LOG_RATIO = 0.1;
const NO_CARD_AMBIENT_WEIGHT = 0.3;

/** The surface's color under the torch, relative to the card at about the same distance. */
export function calculateFlashLab(surface: FlashSignals, card: FlashSignals): Lab {
  const torchLab = calculateTorchLab(surface, card);
  if (!isAmbientUsable(surface, card)) return torchLab;
  const ambientLab = calculateAmbientLab(surface.ambient, card.ambient);
  return interpolateLabs(torchLab, ambientLab, 0, 1 - calculateTorchWeight(surface, card));
}

/** A rough color under the torch, without a card. */
export function estimateFlashLab(
  surface: FlashSignals,
  torchCalibration: TorchCalibration | null,
): Lab {
  const torchWhite = convertChromaticityToXyz(torchCalibration ?? NOMINAL_TORCH);
  const reflectance = estimateReflectance(
    adaptXyz(surface.torch.xyz, torchWhite, D65_WHITE),
    ASSUMED_TORCH_LUX,
  );
  const torchLab = correctLightSpectrum(convertXyzToLab(reflectance), TORCH_COLOR);
  if (!isAmbientUsable(surface, null)) return torchLab;
  const ambientLab = calculateAmbientLab(surface.ambient, null);
  return interpolateLabs(torchLab, ambientLab, NO_CARD_AMBIENT_WEIGHT, NO_CARD_AMBIENT_WEIGHT);
}

/** True when the torch frame shows another color than the ambient frames. */
export function hasColorChanged(surface: FlashSignals, card: FlashSignals): boolean {
  if (!isAmbientUsable(surface, card) || surface.ambient.isOutOfGamut) return false;
  const ambientLab = calculateAmbientLab(surface.ambient, card.ambient);
  return calculateDeltaE(calculateTorchLab(surface, card), ambientLab) > MAX_DISAGREEMENT_DELTA_E;
}

function calculateTorchLab(surface: FlashSignals, card: FlashSignals): Lab {
  // Moving the phone by 1 cm changes the torch's light by 10%, and the room's not at all.
  const torchRatio = estimateTorchRatio(surface, card);
  const logRatio = Math.log(torchRatio ?? 1);
  const ambientLogError =
    calculateTorchWeight(surface, card) *
    clampValue(logRatio, -MAX_EXPOSURE_LOG_ERROR, MAX_EXPOSURE_LOG_ERROR);
  const cardRadiance = scaleVector(card.torch.xyz, Math.exp(logRatio - ambientLogError));
  const lab = convertXyzToLab(
    calculateReflectance(surface.torch.xyz, cardRadiance, NEUTRAL_CARD_XYZ),
  );
  const correctedLab = correctLightSpectrum(lab, TORCH_COLOR);
  if (torchRatio === null) return correctedLab;

  // The lightness now derives mostly from the room light, so it takes that light's correction.
  const { cctKelvin } = estimateLight(surface.ambient, card.ambient);
  return { ...correctedLab, L: correctLightSpectrum(lab, { kelvin: cctKelvin, duv: 0 }).L };
}

/**
 * Two lights' errors partly cancel, so a dominant torch counts as much as the room light. A weak one
 * counts less, because subtraction amplifies its errors by 1 + 1 / gain.
 */
function calculateTorchWeight(surface: FlashSignals, card: FlashSignals): number {
  const gain = Math.min(surface.torch.gain, card.torch.gain);
  return 0.5 / (1 + 1 / gain);
}

function isAmbientUsable(surface: FlashSignals, card: FlashSignals | null): boolean {
  const { illuminanceLux, spread } = estimateLight(surface.ambient, card?.ambient ?? null);
  return (
    !surface.ambient.isUnderexposed &&
    illuminanceLux >= MIN_AMBIENT_LUX &&
    (spread <= SHADOW_THRESHOLD_SPREAD || (card !== null && hasSameShadow(surface, card)))
  );
}

/** A shadow cancels in surface ÷ card when it covers as much of one as of the other. */
function hasSameShadow(surface: FlashSignals, card: FlashSignals): boolean {
  return (
    Math.abs(Math.log(surface.ambient.peakRatio / card.ambient.peakRatio)) <= MAX_SHADOW_LOG_RATIO
  );
}
