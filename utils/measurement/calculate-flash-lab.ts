import { D65_WHITE } from '@/constants/color-spaces';
import {
  ASSUMED_TORCH_LUX,
  MIN_AMBIENT_LUX,
  SHADOW_THRESHOLD_SPREAD,
} from '@/constants/measurement';
import type { Lab } from '@/types/color.types';
import type { FlashSignals, TorchCalibration } from '@/types/measurement.types';
import { adaptXyz } from '@/utils/color/adapt-xyz';
import { calculateDeltaE } from '@/utils/color/calculate-delta-e';
import { convertChromaticityToXyz } from '@/utils/color/convert-chromaticity';
import { convertXyzToLab } from '@/utils/color/convert-lab';
import { calculateAmbientLab } from '@/utils/measurement/calculate-ambient-lab';
import {
  calculateReflectance,
  estimateReflectance,
} from '@/utils/measurement/calculate-reflectance';
import { correctLedSpectrum, estimateLedStrength } from '@/utils/measurement/correct-led-spectrum';
import { estimateLight } from '@/utils/measurement/estimate-light';
import { estimateTorchRatio } from '@/utils/measurement/estimate-torch-ratio';
import { scaleVector } from '@/utils/measurement/vector-math';

/** A 5000 K white LED, as a phone records it at the fixed white balance. */
const NOMINAL_TORCH: TorchCalibration = { x: 0.325, y: 0.36 };

/** The share of an apparent change in torch brightness that is corrected, in log space. */
const TORCH_RATIO_WEIGHT = 0.8;
/** The ambient reading's share of a* and b*. Two lights' spectral errors partly cancel. */
const AMBIENT_CHROMA_WEIGHT = 0.35;
/** More than the spectra of two white lights can shift one paint. */
const MAX_DISAGREEMENT_DELTA_E = 15;
const NO_CARD_LIGHTNESS_WEIGHT = 0.3;
const NO_CARD_CHROMA_WEIGHT = 0.15;

/** The surface's color under the torch, relative to the card at about the same distance. */
export function calculateFlashLab(surface: FlashSignals, card: FlashSignals): Lab {
  const torchLab = calculateTorchLab(surface, card);
  if (!isAmbientUsable(surface, card) || surface.ambient.isOutOfGamut) return torchLab;
  return blendLabs(
    torchLab,
    calculateAmbientLab(surface.ambient, card.ambient),
    0,
    AMBIENT_CHROMA_WEIGHT,
  );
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
  const torchLab = correctLedSpectrum(convertXyzToLab(reflectance), 1);
  if (!isAmbientUsable(surface, null)) return torchLab;
  const ambientLab = calculateAmbientLab(surface.ambient, null);
  return blendLabs(torchLab, ambientLab, NO_CARD_LIGHTNESS_WEIGHT, NO_CARD_CHROMA_WEIGHT);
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
  const cardXyz = scaleVector(card.torch.xyz, (torchRatio ?? 1) ** TORCH_RATIO_WEIGHT);
  const lab = convertXyzToLab(calculateReflectance(surface.torch.xyz, cardXyz));
  const correctedLab = correctLedSpectrum(lab, 1);
  if (torchRatio === null) return correctedLab;

  // The lightness now derives from the room light, so it takes that light's correction.
  const { cctKelvin } = estimateLight(surface.ambient, card.ambient);
  return { ...correctedLab, L: correctLedSpectrum(lab, estimateLedStrength(cctKelvin)).L };
}

function isAmbientUsable(surface: FlashSignals, card: FlashSignals | null): boolean {
  const { illuminanceLux, spread } = estimateLight(surface.ambient, card?.ambient ?? null);
  return (
    !surface.ambient.isUnderexposed &&
    illuminanceLux >= MIN_AMBIENT_LUX &&
    spread <= SHADOW_THRESHOLD_SPREAD
  );
}

function blendLabs(
  torchLab: Lab,
  ambientLab: Lab,
  lightnessWeight: number,
  chromaWeight: number,
): Lab {
  return {
    L: torchLab.L + lightnessWeight * (ambientLab.L - torchLab.L),
    a: torchLab.a + chromaWeight * (ambientLab.a - torchLab.a),
    b: torchLab.b + chromaWeight * (ambientLab.b - torchLab.b),
  };
}
