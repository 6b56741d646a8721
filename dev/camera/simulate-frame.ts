import { inverse } from 'ml-matrix';
import { METER_CONSTANT, MIDDLE_GRAY } from '@/constants/measurement';
import { LINEAR_RGB_TO_SENSOR } from '@/constants/spectral-model';
import { renderScene } from '@/dev/camera/render-scene';
import { ROOM_LIGHTS } from '@/dev/camera/simulated-lights';
import type { CameraFrame, Exposure, FrameSet, MeterSample } from '@/types/camera.types';
import type { Matrix3 } from '@/types/color.types';
import type { SensorRgb } from '@/types/measurement.types';
import { calculateCct } from '@/utils/color/calculate-cct';
import { convertLinearRgbToXyz, encodeSrgbChannel } from '@/utils/color/convert-srgb';
import { transformVector } from '@/utils/color/transform-vector';
import { clampValue } from '@/utils/math/clamp-value';
import { createRandom } from '@/utils/math/create-random';
import { removeFixedWhiteBalance } from '@/utils/measurement/estimate-light';
import { calculateLuminance } from '@/utils/measurement/grid-statistics';
import { convertSensorToLog } from '@/utils/measurement/sensor-color';
import {
  averageVectors,
  divideVectors,
  interpolateVectors,
  mapVector,
  scaleVector,
} from '@/utils/measurement/vector-math';

export interface SimulatedScene {
  /** `#RRGGBB`. */
  readonly paintHex: string;
  /** `bulb` is 2700 K. `shadow` is daylight with a shadow over the lower half of the reticle. */
  readonly light: 'daylight' | 'bulb' | 'dim' | 'shadow';
  readonly distanceCm: number;
  /** How much of the reticle the white paper covers. `half` is the left half. */
  readonly paper: 'none' | 'half' | 'full';
  /** `patterned` has bold vertical stripes. */
  readonly surface: 'smooth' | 'fabric' | 'plaster' | 'scuffed' | 'patterned';
  /** Makes the frames of one capture disagree, so that flash asks to hold still. */
  readonly isShaky: boolean;
}

export type FrameKind = keyof FrameSet;

const DEFAULT_GRID_SIDE = 16;
const F_NUMBER = 1.8;
const MIN_ISO = 50;
const MAX_ISO = 6400;
const PREFERRED_EXPOSURE_TIME_S = 1 / 60;
const MAX_EXPOSURE_TIME_S = 1 / 4;
/** The share of the scene's mean color that auto white balance mistakes for the light's. */
const GRAY_WORLD_WEIGHT = 0.15;
const COLOR_MATRIX = inverse(LINEAR_RGB_TO_SENSOR).to2DArray() as unknown as Matrix3;
const NOISE_AMPLITUDE = 0.004;
const NOISE_SEEDS = { auto: 1, daylight: 2, torch: 3 };

/**
 * Photographs `scene` as a phone does: auto exposure brings every wall to middle gray, and auto
 * white balance removes the light's color and some of the paint's. Equal inputs give equal frames.
 *
 * The torch falls off with the square of the distance, so flash gives:
 *
 * | Light    | `move-closer` from | `too-far` from |
 * | -------- | ------------------ | -------------- |
 * | daylight | 40 cm              | 95 cm          |
 * | shadow   | 47 cm              | 115 cm         |
 * | bulb     | 55 cm              | 135 cm         |
 * | dim      | 210 cm             | 520 cm         |
 *
 * So 20, 70 and 160 cm show the three outcomes in every light but dim. Without a calibration,
 * `move-closer` starts at the latest at 35 cm for navy, 105 cm for sage and 155 cm for white.
 */
export function simulateFrame(
  scene: SimulatedScene,
  kind: FrameKind,
  side = DEFAULT_GRID_SIDE,
): CameraFrame {
  const radiances = renderScene(scene, kind, side);
  const mean = averageVectors(radiances);
  const white: SensorRgb = kind === 'auto' ? estimateWhite(scene, mean) : [1, 1, 1];
  const exposure = selectExposure(mean[1]);
  const gain =
    (MIDDLE_GRAY * exposure.exposureTimeS * exposure.iso) / (METER_CONSTANT * F_NUMBER ** 2);
  const getRandom = createRandom(NOISE_SEEDS[kind]);
  const bytes = radiances.flatMap((radiance) =>
    transformVector(COLOR_MATRIX, divideVectors(radiance, white)).map((channel) =>
      encodeSrgbChannel(channel * gain + NOISE_AMPLITUDE * (getRandom() - 0.5)),
    ),
  );
  return { ...exposure, rgb: Uint8Array.from(bytes), toneCurve: 'srgb' };
}

/** All three frames of one capture. */
export function simulateFrameSet(
  scene: SimulatedScene,
  side = DEFAULT_GRID_SIDE,
): Required<FrameSet> {
  return {
    auto: simulateFrame(scene, 'auto', side),
    daylight: simulateFrame(scene, 'daylight', side),
    torch: simulateFrame(scene, 'torch', side),
  };
}

export function simulateMeterSample(scene: SimulatedScene): MeterSample {
  const white = estimateWhite(scene, averageVectors(renderScene(scene, 'auto', DEFAULT_GRID_SIDE)));
  const whiteXyz = removeFixedWhiteBalance(
    convertLinearRgbToXyz(transformVector(COLOR_MATRIX, white)),
  );
  return { frame: simulateFrame(scene, 'auto'), whiteBalanceKelvin: calculateCct(whiteXyz).kelvin };
}

function estimateWhite(scene: SimulatedScene, mean: SensorRgb): SensorRgb {
  const logWhite = interpolateVectors(
    convertSensorToLog(ROOM_LIGHTS[scene.light].white),
    convertSensorToLog(mean),
    GRAY_WORLD_WEIGHT,
  );
  const white = mapVector(logWhite, Math.exp);
  return scaleVector(white, 1 / calculateLuminance(transformVector(COLOR_MATRIX, white)));
}

function selectExposure(meanLuminance: number): Exposure {
  const isoSeconds = (METER_CONSTANT * F_NUMBER ** 2) / Math.max(0, meanLuminance);
  const iso = Math.round(clampValue(isoSeconds / PREFERRED_EXPOSURE_TIME_S, MIN_ISO, MAX_ISO));
  return { iso, exposureTimeS: Math.min(isoSeconds / iso, MAX_EXPOSURE_TIME_S), fNumber: F_NUMBER };
}
