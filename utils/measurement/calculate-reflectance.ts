import { D65_WHITE } from '@/constants/color-spaces';
import { CARD_REFLECTANCE } from '@/constants/measurement';
import type { Xyz } from '@/types/color.types';
import { adaptXyz } from '@/utils/color/adapt-xyz';
import { scaleVector } from '@/utils/measurement/vector-math';

const CARD_XYZ = scaleVector(D65_WHITE, CARD_REFLECTANCE);
/** The whitest wall paints have an LRV of about 94. */
const MAX_REFLECTANCE = 0.94;
const TYPICAL_REFLECTANCE = 0.5;
/** In log space. The illuminance is a guess, so an extreme value is partly the light's doing. */
const TYPICAL_REFLECTANCE_WEIGHT = 0.2;

/** The surface's color under D65, from its radiance and the card's under the same light. */
export function calculateReflectance(surfaceXyz: Xyz, cardXyz: Xyz): Xyz {
  return limitReflectance(adaptXyz(surfaceXyz, cardXyz, CARD_XYZ));
}

/** A guess at the surface's color under D65, from a white-balanced radiance and no card. */
export function estimateReflectance(surfaceXyz: Xyz, assumedLux: number): Xyz {
  const xyz = scaleVector(surfaceXyz, Math.PI / assumedLux);
  if (xyz[1] <= 0) return [0, 0, 0];
  return limitReflectance(
    scaleVector(xyz, (TYPICAL_REFLECTANCE / xyz[1]) ** TYPICAL_REFLECTANCE_WEIGHT),
  );
}

function limitReflectance([X, Y, Z]: Xyz): Xyz {
  return scaleVector(
    [Math.max(0, X), Math.max(0, Y), Math.max(0, Z)],
    MAX_REFLECTANCE / Math.max(MAX_REFLECTANCE, Y),
  );
}
