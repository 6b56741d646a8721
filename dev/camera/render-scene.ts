import { D65_WHITE } from '@/constants/color-spaces';
import { CARD_REFLECTANCE } from '@/constants/measurement';
import type { FrameKind, SimulatedScene } from '@/dev/camera/simulate-frame';
import type { Xyz } from '@/types/color.types';
import { adaptXyz } from '@/utils/color/adapt-xyz';
import { convertHexToLab } from '@/utils/color/convert-hex';
import { convertKelvinToXyz } from '@/utils/color/convert-kelvin-to-xyz';
import { convertLabToXyz, convertXyzToLab } from '@/utils/color/convert-lab';
import { clampValue } from '@/utils/math/clamp-value';
import { createRandom } from '@/utils/math/create-random';
import { addVectors, scaleVector } from '@/utils/measurement/vector-math';

const LIGHTS = {
  daylight: { kelvin: 5800, lux: 300 },
  bulb: { kelvin: 2700, lux: 150 },
  dim: { kelvin: 4500, lux: 10 },
  shadow: { kelvin: 5800, lux: 360 },
};
const SHADOW_TRANSMITTANCE = 0.4;
const TORCH_WHITE = convertKelvinToXyz(5300);
const TORCH_CANDELA = 13;
const PAPER_XYZ = scaleVector(D65_WHITE, CARD_REFLECTANCE);
const TEXTURE_SEED = 7;
/** A shaky hand tilts the phone, which shades another side of the reticle in each frame. */
const SHAKE_GRADIENTS = { auto: 0.26, daylight: -0.26, torch: 0 };

export function getLightWhite(scene: SimulatedScene): Xyz {
  return convertKelvinToXyz(LIGHTS[scene.light].kelvin);
}

/** The radiance in front of the lens in cd/m², as a row-major grid of `side` × `side` pixels. */
export function renderScene(scene: SimulatedScene, kind: FrameKind, side: number): Xyz[] {
  const lightWhite = getLightWhite(scene);
  const torchLux = TORCH_CANDELA / (scene.distanceCm / 100) ** 2;
  return renderReflectances(scene, side).map((reflectance, index) => {
    const x = ((index % side) + 0.5) / side - 0.5;
    const y = (Math.floor(index / side) + 0.5) / side - 0.5;
    const shadowFactor =
      scene.light === 'shadow' ? clampValue(0.7 - 2 * y, SHADOW_TRANSMITTANCE, 1) : 1;
    const shakeFactor = scene.isShaky ? 1 + SHAKE_GRADIENTS[kind] * x : 1;
    const ambientLux = LIGHTS[scene.light].lux * shadowFactor * shakeFactor;
    const ambient = reflectLight(reflectance, lightWhite, ambientLux);
    if (kind !== 'torch') return ambient;

    const beamFactor = 1.05 + 0.15 * y - 0.3 * (x * x + y * y);
    return addVectors(
      ambient,
      reflectLight(applyLedSpectrum(reflectance), TORCH_WHITE, torchLux * beamFactor),
    );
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

function reflectLight(reflectance: Xyz, lightWhite: Xyz, lux: number): Xyz {
  return scaleVector(adaptXyz(reflectance, D65_WHITE, lightWhite), lux / Math.PI);
}

/** A white LED's blue peak and yellow phosphor stretch b* and compress a*. */
function applyLedSpectrum(reflectance: Xyz): Xyz {
  const { L, a, b } = convertXyzToLab(reflectance);
  return convertLabToXyz({ L: L + 0.06 * b, a: 0.92 * a - 0.11 * b, b: 1.28 * b - 0.09 * a });
}
