import type { FrameKind, SimulatedScene } from '@/dev/camera/simulate-frame';
import { simulatePaint } from '@/dev/camera/simulate-paint';
import { ROOM_LIGHTS, TORCH, type Light } from '@/dev/camera/simulated-lights';
import type { SensorRgb } from '@/types/measurement.types';
import { convertHexToLab } from '@/utils/color/convert-hex';
import { clampValue } from '@/utils/math/clamp-value';
import { createRandom } from '@/utils/math/create-random';
import { addVectors, multiplyVectors, scaleVector } from '@/utils/measurement/vector-math';

const SHADOW_TRANSMITTANCE = 0.4;
const TORCH_REFERENCE_DISTANCE_CM = 20;
const TEXTURE_SEED = 7;
/** A shaky hand shades another side of the reticle in each frame, and moves the shadow. */
const SHAKE_OFFSETS: Record<FrameKind, number> = { auto: 0.26, daylight: -0.26, torch: 0 };

/** Radiances in cd/m² at the fixed white balance, as a row-major grid of `side` × `side` pixels. */
export function renderScene(scene: SimulatedScene, kind: FrameKind, side: number): SensorRgb[] {
  const shakeOffset = scene.isShaky ? SHAKE_OFFSETS[kind] : 0;
  const distanceFactor = (TORCH_REFERENCE_DISTANCE_CM / scene.distanceCm) ** 2;
  const torchReflectances = renderReflectances(scene, side, TORCH);
  return renderReflectances(scene, side, ROOM_LIGHTS[scene.light]).map((reflectance, index) => {
    const x = ((index % side) + 0.5) / side - 0.5;
    const y = (Math.floor(index / side) + 0.5) / side - 0.5;
    const shadowFactor =
      scene.light === 'shadow'
        ? clampValue(0.7 - 2 * (y + shakeOffset / 2), SHADOW_TRANSMITTANCE, 1)
        : 1;
    const ambient = reflectLight(
      reflectance,
      ROOM_LIGHTS[scene.light],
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

function renderReflectances(scene: SimulatedScene, side: number, light: Light): SensorRgb[] {
  const paintLab = convertHexToLab(scene.paintHex);
  const paint = simulatePaint(paintLab, light.white);
  const stripe = simulatePaint({ L: paintLab.L > 55 ? 25 : 90, a: 0, b: 0 }, light.white);
  const getRandom = createRandom(TEXTURE_SEED);
  return Array.from({ length: side * side }, (_, index) => {
    const column = index % side;
    const row = Math.floor(index / side);
    if (scene.paper === 'full' || (scene.paper === 'half' && column < side / 2)) return light.paper;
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

function reflectLight(reflectance: SensorRgb, light: Light, illuminanceFactor: number): SensorRgb {
  const luminance = (light.lux * illuminanceFactor) / Math.PI;
  return scaleVector(multiplyVectors(reflectance, light.white), luminance);
}
