import { D65_WHITE } from '@/constants/color-spaces';
import { CARD_REFLECTANCE } from '@/constants/measurement';
import type { FrameKind, SimulatedScene } from '@/dev/camera/simulate-frame';
import type { Xyz } from '@/types/color.types';
import { adaptXyz } from '@/utils/color/adapt-xyz';
import { convertChromaticityToXyz } from '@/utils/color/convert-chromaticity';
import { convertHexToLab } from '@/utils/color/convert-hex';
import { convertKelvinToXyz } from '@/utils/color/convert-kelvin-to-xyz';
import { convertLabToXyz, convertXyzToLab } from '@/utils/color/convert-lab';
import { clampValue } from '@/utils/math/clamp-value';
import { createRandom } from '@/utils/math/create-random';
import { addVectors, interpolateVectors, scaleVector } from '@/utils/measurement/vector-math';

interface Light {
  readonly white: Xyz;
  readonly lux: number;
  /** 0 for a smooth spectrum, 1 for that of a low-CRI white LED. */
  readonly ledStrength: number;
}

const LIGHTS: Record<SimulatedScene['light'], Light> = {
  daylight: { white: convertKelvinToXyz(5800), lux: 300, ledStrength: 0 },
  bulb: { white: convertKelvinToXyz(2700), lux: 150, ledStrength: 0.5 },
  dim: { white: convertKelvinToXyz(5500), lux: 10, ledStrength: 0 },
  shadow: { white: convertKelvinToXyz(5800), lux: 300, ledStrength: 0 },
};
const SHADOW_TRANSMITTANCE = 0.4;
/** About 5000 K, with the green cast that a phone's sensor gives an LED. */
const TORCH: Light = {
  white: convertChromaticityToXyz({ x: 0.343, y: 0.372 }),
  lux: 325,
  ledStrength: 1,
};
const TORCH_REFERENCE_DISTANCE_CM = 20;
const PAPER_XYZ = scaleVector(D65_WHITE, CARD_REFLECTANCE);
const TEXTURE_SEED = 7;
/** A shaky hand shades another side of the reticle in each frame, and moves the shadow. */
const SHAKE_OFFSETS: Record<FrameKind, number> = { auto: 0.26, daylight: -0.26, torch: 0 };

export function getLightWhite(scene: SimulatedScene): Xyz {
  return LIGHTS[scene.light].white;
}

/** The radiance in front of the lens in cd/m², as a row-major grid of `side` × `side` pixels. */
export function renderScene(scene: SimulatedScene, kind: FrameKind, side: number): Xyz[] {
  const shakeOffset = scene.isShaky ? SHAKE_OFFSETS[kind] : 0;
  const distanceFactor = (TORCH_REFERENCE_DISTANCE_CM / scene.distanceCm) ** 2;
  return renderReflectances(scene, side).map((reflectance, index) => {
    const x = ((index % side) + 0.5) / side - 0.5;
    const y = (Math.floor(index / side) + 0.5) / side - 0.5;
    const shadowFactor =
      scene.light === 'shadow'
        ? clampValue(0.7 - 2 * (y + shakeOffset / 2), SHADOW_TRANSMITTANCE, 1)
        : 1;
    const ambient = reflectLight(
      reflectance,
      LIGHTS[scene.light],
      shadowFactor * (1 + shakeOffset * x),
    );
    if (kind !== 'torch') return ambient;

    const beamFactor = 1.05 + 0.15 * y - 0.3 * (x * x + y * y);
    return addVectors(ambient, reflectLight(reflectance, TORCH, distanceFactor * beamFactor));
  });
}

function renderReflectances(scene: SimulatedScene, side: number): Xyz[] {
  const paintLab = convertHexToLab(scene.paintHex);
  const paint = convertLabToXyz(paintLab);
  const stripe = convertLabToXyz({ L: paintLab.L > 55 ? 25 : 90, a: 0, b: 0 });
  const random = createRandom(TEXTURE_SEED);
  return Array.from({ length: side * side }, (_, index) => {
    const column = index % side;
    const row = Math.floor(index / side);
    if (scene.paper === 'full' || (scene.paper === 'half' && column < side / 2)) return PAPER_XYZ;
    switch (scene.surface) {
      case 'smooth':
        return paint;
      case 'fabric':
        return scaleVector(paint, (row + column) % 2 === 0 ? 1.18 : 0.82);
      case 'plaster':
        return scaleVector(paint, 0.88 + 0.24 * random());
      case 'scuffed':
        return row < side / 8 && column < side / 2 ? scaleVector(paint, 0.3) : paint;
      case 'patterned':
        return Math.floor((8 * column) / side) % 2 === 0 ? paint : stripe;
    }
  });
}

function reflectLight(reflectance: Xyz, light: Light, illuminanceFactor: number): Xyz {
  // An LED's blue peak and yellow phosphor stretch b* and compress a*.
  const { L, a, b } = convertXyzToLab(reflectance);
  const ledReflectance = convertLabToXyz({
    L: L + 0.07 * b,
    a: 0.92 * a - 0.12 * b,
    b: 1.33 * b - 0.1 * a,
  });
  const xyz = interpolateVectors(reflectance, ledReflectance, light.ledStrength);
  return scaleVector(
    adaptXyz(xyz, D65_WHITE, light.white),
    (light.lux * illuminanceFactor) / Math.PI,
  );
}
