import { D65_WHITE } from '@/constants/color-spaces';
import type { FrameKind, SimulatedScene } from '@/dev/camera/simulate-frame';
import type { Lab, Xyz } from '@/types/color.types';
import type { LightColor } from '@/types/measurement.types';
import { adaptXyz } from '@/utils/color/adapt-xyz';
import { calculateCct } from '@/utils/color/calculate-cct';
import { convertChromaticityToXyz } from '@/utils/color/convert-chromaticity';
import { convertHexToLab } from '@/utils/color/convert-hex';
import { convertKelvinToXyz } from '@/utils/color/convert-kelvin-to-xyz';
import { convertLabToXyz, convertXyzToLab } from '@/utils/color/convert-lab';
import { clampValue } from '@/utils/math/clamp-value';
import { createRandom } from '@/utils/math/create-random';
import { correctLightSpectrum } from '@/utils/measurement/correct-light-spectrum';
import { NEUTRAL_CARD_XYZ, estimateCardXyz } from '@/utils/measurement/estimate-card-xyz';
import { addVectors, scaleVector } from '@/utils/measurement/vector-math';

interface Light {
  readonly white: Xyz;
  readonly lux: number;
  readonly color: LightColor;
  /** The paper's color in this light, which excites its brighteners. */
  readonly paperXyz: Xyz;
}

const LIGHTS: Record<SimulatedScene['light'], Light> = {
  daylight: createRoomLight(5800, 300),
  bulb: createRoomLight(2700, 150),
  dim: createRoomLight(5500, 10),
  shadow: createRoomLight(5800, 300),
};
const SHADOW_TRANSMITTANCE = 0.4;
/** About 5000 K, with the green cast that a phone's sensor gives an LED. */
const TORCH: Light = {
  white: convertChromaticityToXyz({ x: 0.343, y: 0.372 }),
  lux: 325,
  color: { kelvin: 5000, duv: 0.018 },
  paperXyz: NEUTRAL_CARD_XYZ,
};
const TORCH_REFERENCE_DISTANCE_CM = 20;
const INVERSION_ITERATION_COUNT = 3;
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
  const torchReflectances = renderReflectances(scene, side, TORCH);
  return renderReflectances(scene, side, LIGHTS[scene.light]).map((reflectance, index) => {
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
    return addVectors(
      ambient,
      reflectLight(torchReflectances[index], TORCH, distanceFactor * beamFactor),
    );
  });
}

function renderReflectances(scene: SimulatedScene, side: number, light: Light): Xyz[] {
  const paintLab = convertHexToLab(scene.paintHex);
  const paint = convertLabToXyz(paintLab);
  const stripe = convertLabToXyz({ L: paintLab.L > 55 ? 25 : 90, a: 0, b: 0 });
  const getRandom = createRandom(TEXTURE_SEED);
  return Array.from({ length: side * side }, (_, index) => {
    const column = index % side;
    const row = Math.floor(index / side);
    if (scene.paper === 'full' || (scene.paper === 'half' && column < side / 2))
      return light.paperXyz;
    switch (scene.surface) {
      case 'smooth':
        return paint;
      case 'fabric':
        return scaleVector(paint, (row + column) % 2 === 0 ? 1.18 : 0.82);
      case 'plaster':
        return scaleVector(paint, 0.88 + 0.24 * getRandom());
      case 'scuffed':
        return row < side / 8 && column < side / 2 ? scaleVector(paint, 0.3) : paint;
      case 'patterned':
        return Math.floor((8 * column) / side) % 2 === 0 ? paint : stripe;
    }
  });
}

function reflectLight(reflectance: Xyz, light: Light, illuminanceFactor: number): Xyz {
  const lab = convertXyzToLab(reflectance);
  return scaleVector(
    adaptXyz(convertLabToXyz(applyLightSpectrum(lab, light.color)), D65_WHITE, light.white),
    (light.lux * illuminanceFactor) / Math.PI,
  );
}

/** Inverts the app's own correction by iteration, so these scenes cannot test its accuracy. */
function applyLightSpectrum(lab: Lab, lightColor: LightColor): Lab {
  let { L, a, b } = lab;
  for (let iteration = 0; iteration < INVERSION_ITERATION_COUNT; iteration += 1) {
    const correctedLab = correctLightSpectrum({ L, a, b }, lightColor);
    L += lab.L - correctedLab.L;
    a += lab.a - correctedLab.a;
    b += lab.b - correctedLab.b;
  }
  return { L, a, b };
}

function createRoomLight(kelvin: number, lux: number): Light {
  const white = convertKelvinToXyz(kelvin);
  return { white, lux, color: calculateCct(white), paperXyz: estimateCardXyz(kelvin) };
}
