import { D65_WHITE } from '@/constants/color-spaces';
import { FIXED_WHITE_BALANCE_KELVIN } from '@/constants/measurement';
import type { SimulatedScene } from '@/dev/camera/simulate-frame';
import type { Xyz } from '@/types/color.types';
import type { SensorRgb } from '@/types/measurement.types';
import { adaptXyz } from '@/utils/color/adapt-xyz';
import { convertChromaticityToXyz } from '@/utils/color/convert-chromaticity';
import { convertKelvinToXyz } from '@/utils/color/convert-kelvin-to-xyz';
import { convertXyzToLinearRgb } from '@/utils/color/convert-srgb';
import {
  NEUTRAL_CARD,
  estimateCardReflectance,
} from '@/utils/measurement/estimate-card-reflectance';
import { convertLinearRgbToSensor } from '@/utils/measurement/sensor-color';

export interface Light {
  /** At the fixed white balance. */
  readonly white: SensorRgb;
  readonly lux: number;
  /** The paper's reflectance in this light, which may excite its brighteners. */
  readonly paper: SensorRgb;
}

export const ROOM_LIGHTS: Record<SimulatedScene['light'], Light> = {
  daylight: createRoomLight(5800, 300),
  bulb: createRoomLight(2700, 150),
  dim: createRoomLight(5500, 10),
  shadow: createRoomLight(5800, 300),
};

/** About 5000 K, with the green cast that a phone's sensor gives an LED. */
export const TORCH: Light = {
  white: applyFixedWhiteBalance(convertChromaticityToXyz({ x: 0.343, y: 0.372 })),
  lux: 325,
  paper: convertLinearRgbToSensor(NEUTRAL_CARD),
};

function createRoomLight(kelvin: number, lux: number): Light {
  const white = applyFixedWhiteBalance(convertKelvinToXyz(kelvin));
  return { white, lux, paper: convertLinearRgbToSensor(estimateCardReflectance(white)) };
}

function applyFixedWhiteBalance(xyz: Xyz): SensorRgb {
  const balancedXyz = adaptXyz(xyz, convertKelvinToXyz(FIXED_WHITE_BALANCE_KELVIN), D65_WHITE);
  return convertLinearRgbToSensor(convertXyzToLinearRgb(balancedXyz));
}
