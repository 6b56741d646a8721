import type { Lab } from '@/types/color.types';
import type { AmbientSignal } from '@/types/measurement.types';
import { convertXyzToLab } from '@/utils/color/convert-lab';
import { convertLabToLch } from '@/utils/color/convert-lch';
import {
  calculateReflectance,
  estimateReflectance,
} from '@/utils/measurement/calculate-reflectance';
import { classifyLight } from '@/utils/measurement/classify-light';
import { correctLedSpectrum, estimateLedStrength } from '@/utils/measurement/correct-led-spectrum';
import { estimateLight } from '@/utils/measurement/estimate-light';
import { interpolateVectors } from '@/utils/measurement/vector-math';

const ASSUMED_ROOM_LUX = 250;
const ASSUMED_DIM_LUX = 15;
/** Restores some of the paint's color that auto white balance took for the light's. */
const DAYLIGHT_FRAME_WEIGHT = 0.3;

/** The surface's color from the torch-off frames, relative to `card` when there is one. */
export function calculateAmbientLab(surface: AmbientSignal, card: AmbientSignal | null): Lab {
  if (!card) return estimateLabWithoutCard(surface);

  const ledStrength = estimateLedStrength(estimateLight(surface, card).cctKelvin);
  return correctLedSpectrum(calculateLabWithCard(surface, card), ledStrength);
}

function calculateLabWithCard(surface: AmbientSignal, card: AmbientSignal): Lab {
  const lab = convertXyzToLab(calculateReflectance(surface.xyz, card.xyz));
  if (!surface.isOutOfGamut) return lab;

  // At a fixed white balance, warm light pushes yellow paint out of the sRGB gamut. Clipping and
  // auto white balance both remove chroma, so the more saturated reading is the better one.
  const autoLab = convertXyzToLab(calculateReflectance(surface.autoXyz, card.autoXyz));
  return convertLabToLch(autoLab).C > convertLabToLch(lab).C ? { ...autoLab, L: lab.L } : lab;
}

function estimateLabWithoutCard(surface: AmbientSignal): Lab {
  const lightState = classifyLight(estimateLight(surface, null));
  const xyz =
    lightState === 'good'
      ? interpolateVectors(surface.autoXyz, surface.xyz, DAYLIGHT_FRAME_WEIGHT)
      : surface.autoXyz;
  return convertXyzToLab(
    estimateReflectance(xyz, lightState === 'dim' ? ASSUMED_DIM_LUX : ASSUMED_ROOM_LUX),
  );
}
