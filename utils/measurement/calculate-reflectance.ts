import { D65_WHITE } from '@/constants/color-spaces';
import { CARD_REFLECTANCE } from '@/constants/measurement';
import type { Xyz } from '@/types/color.types';
import type { AmbientCalibration, AmbientSignal } from '@/types/measurement.types';
import { adaptXyz } from '@/utils/color/adapt-xyz';
import { classifyLight } from '@/utils/measurement/classify-light';
import { estimateLight } from '@/utils/measurement/estimate-light';
import { interpolateVectors, scaleVector } from '@/utils/measurement/vector-math';

const CARD_XYZ = scaleVector(D65_WHITE, CARD_REFLECTANCE);

export function calculateReflectance(surfaceXyz: Xyz, cardXyz: Xyz): Xyz {
  return adaptXyz(surfaceXyz, cardXyz, CARD_XYZ);
}

export function estimateReflectance(xyz: Xyz, assumedLux: number): Xyz {
  const reflectance = 0.5 ** 0.2 * ((Math.PI * xyz[1]) / assumedLux) ** 0.8;
  return scaleVector(xyz, Math.min(0.9, reflectance) / xyz[1]);
}

export function calculateAmbientReflectance(
  surface: AmbientSignal,
  card: AmbientCalibration | null,
): Xyz {
  if (card) return calculateReflectance(surface.xyz, card.ambientXyz);
  const lightState = classifyLight(estimateLight(surface, null));
  return estimateReflectance(
    interpolateVectors(surface.autoXyz, surface.xyz, lightState === 'good' ? 0.3 : 0),
    lightState === 'dim' ? 15 : 250,
  );
}
