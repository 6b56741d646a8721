import { D65_WHITE } from '@/constants/color-spaces';
import { MIN_AMBIENT_LUX, SHADOW_THRESHOLD_SPREAD } from '@/constants/measurement';
import type { Lab, Xyz } from '@/types/color.types';
import type { FlashSignals, TorchCalibration } from '@/types/measurement.types';
import { adaptXyz } from '@/utils/color/adapt-xyz';
import { convertChromaticityToXyz } from '@/utils/color/convert-chromaticity';
import { convertXyzToLab } from '@/utils/color/convert-lab';
import { calculateAmbientLab } from '@/utils/measurement/calculate-ambient-lab';
import {
  calculateReflectance,
  estimateReflectance,
} from '@/utils/measurement/calculate-reflectance';
import { estimateLight } from '@/utils/measurement/estimate-light';
import { scaleVector } from '@/utils/measurement/vector-math';

/** A 5000 K white LED, as a phone records it at the fixed white balance. */
const NOMINAL_TORCH: TorchCalibration = { x: 0.325, y: 0.36 };
/** At 20 cm. */
const ASSUMED_TORCH_LUX = 325;

/** The ambient reading's share of the result. */
interface BlendWeights {
  readonly lightness: number;
  readonly chroma: number;
}

/** Moving the phone by 1 cm changes the torch's light by 10%, and the room's not at all. */
const EVEN_LIGHT_WEIGHTS: BlendWeights = { lightness: 0.8, chroma: 0.35 };
const OUT_OF_GAMUT_WEIGHTS: BlendWeights = { lightness: 0.8, chroma: 0 };
/** A shadow can move between the card and the surface. */
const SHADOW_WEIGHTS: BlendWeights = { lightness: 0.6, chroma: 0 };
const NO_CARD_WEIGHTS: BlendWeights = { lightness: 0.3, chroma: 0.15 };

/** The surface's color under the torch, relative to the card at the same distance. */
export function calculateFlashLab(surface: FlashSignals, card: FlashSignals): Lab {
  const torchLab = convertTorchReflectanceToLab(
    calculateReflectance(surface.torch.xyz, card.torch.xyz),
  );
  const { illuminanceLux, spread } = estimateLight(surface.ambient, card.ambient);
  if (illuminanceLux < MIN_AMBIENT_LUX || surface.ambient.isUnderexposed) return torchLab;

  if (spread > SHADOW_THRESHOLD_SPREAD) {
    const litReflectance = calculateReflectance(
      scaleVector(surface.ambient.xyz, surface.ambient.peakRatio),
      scaleVector(card.ambient.xyz, card.ambient.peakRatio),
    );
    return blendLabs(torchLab, convertXyzToLab(litReflectance), SHADOW_WEIGHTS);
  }
  return blendLabs(
    torchLab,
    calculateAmbientLab(surface.ambient, card.ambient),
    surface.ambient.isOutOfGamut ? OUT_OF_GAMUT_WEIGHTS : EVEN_LIGHT_WEIGHTS,
  );
}

/** A rough color under the torch, without a card. */
export function estimateFlashLab(
  { ambient, torch }: FlashSignals,
  torchCalibration: TorchCalibration | null,
): Lab {
  const torchWhite = convertChromaticityToXyz(torchCalibration ?? NOMINAL_TORCH);
  const torchLab = convertTorchReflectanceToLab(
    estimateReflectance(adaptXyz(torch.xyz, torchWhite, D65_WHITE), ASSUMED_TORCH_LUX),
  );
  const { illuminanceLux, spread } = estimateLight(ambient, null);
  if (illuminanceLux < MIN_AMBIENT_LUX || spread > SHADOW_THRESHOLD_SPREAD) return torchLab;
  return blendLabs(torchLab, calculateAmbientLab(ambient, null), NO_CARD_WEIGHTS);
}

/**
 * Also corrects for a white LED's blue peak and yellow phosphor, which stretch b* and compress a*
 * even after adaptation. The coefficients are a fit to 24 LED spectra, not confirmed on a phone.
 */
function convertTorchReflectanceToLab(reflectance: Xyz): Lab {
  const { L, a, b } = convertXyzToLab(reflectance);
  return { L: L - 0.05 * b, a: a + 0.1 * (a + b), b: b + 0.08 * a - 0.24 * b };
}

function blendLabs(torchLab: Lab, ambientLab: Lab, weights: BlendWeights): Lab {
  return {
    L: torchLab.L + weights.lightness * (ambientLab.L - torchLab.L),
    a: torchLab.a + weights.chroma * (ambientLab.a - torchLab.a),
    b: torchLab.b + weights.chroma * (ambientLab.b - torchLab.b),
  };
}
