import { DIM_THRESHOLD_LUX } from '@/constants/measurement';
import type { Lab } from '@/types/color.types';
import type { AmbientSignal } from '@/types/measurement.types';
import { calculateCct } from '@/utils/color/calculate-cct';
import { convertXyzToLab } from '@/utils/color/convert-lab';
import {
  calculateReflectance,
  estimateReflectance,
} from '@/utils/measurement/calculate-reflectance';
import { correctLightSpectrum } from '@/utils/measurement/correct-light-spectrum';
import { estimateCardXyz } from '@/utils/measurement/estimate-card-xyz';
import {
  estimateLuxWithoutCard,
  removeFixedWhiteBalance,
} from '@/utils/measurement/estimate-light';
import { interpolateLabs } from '@/utils/measurement/interpolate-labs';

const ASSUMED_ROOM_LUX = 250;
const ASSUMED_DIM_LUX = 15;
/** Auto white balance takes some of the paint's color for the light's, and removes it. */
const AUTO_CHROMA_GAIN = 1.13;
/** The `auto` frames' share of a* and b*. It is small because their white balance drifts. */
const AUTO_CHROMA_WEIGHT = 0.22;

/** The surface's color from the torch-off frames, relative to `card` when there is one. */
export function calculateAmbientLab(surface: AmbientSignal, card: AmbientSignal | null): Lab {
  if (!card) return estimateLabWithoutCard(surface);

  const lightColor = calculateCct(removeFixedWhiteBalance(card.xyz));
  const cardXyz = estimateCardXyz(lightColor.kelvin);
  const daylightLab = convertXyzToLab(calculateReflectance(surface.xyz, card.xyz, cardXyz));
  const autoLab = convertXyzToLab(calculateReflectance(surface.autoXyz, card.autoXyz, cardXyz));
  // At a fixed white balance, warm light pushes yellow and red paint out of the sRGB gamut.
  const chromaWeight = surface.isOutOfGamut ? 1 : AUTO_CHROMA_WEIGHT;
  const lab = interpolateLabs(daylightLab, restoreChroma(autoLab), 0.5, chromaWeight);
  return correctLightSpectrum(lab, lightColor);
}

function estimateLabWithoutCard({ autoXyz }: AmbientSignal): Lab {
  const isDim = estimateLuxWithoutCard(autoXyz) < DIM_THRESHOLD_LUX;
  const reflectance = estimateReflectance(autoXyz, isDim ? ASSUMED_DIM_LUX : ASSUMED_ROOM_LUX);
  return restoreChroma(convertXyzToLab(reflectance));
}

function restoreChroma({ L, a, b }: Lab): Lab {
  return { L, a: a * AUTO_CHROMA_GAIN, b: b * AUTO_CHROMA_GAIN };
}
