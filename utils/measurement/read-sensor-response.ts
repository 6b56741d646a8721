import type { CameraFrame } from '@/types/camera.types';
import type { LinearRgb } from '@/types/color.types';
import type { RadianceGrid, SensorResponse } from '@/types/measurement.types';
import { estimateClipping } from '@/utils/measurement/estimate-clipping';
import { convertLinearRgbToSensor } from '@/utils/measurement/sensor-color';
import {
  addVectors,
  averageVectors,
  scaleVector,
  subtractVectors,
} from '@/utils/measurement/vector-math';

/** ISO tags are rounded to a third of a stop, and a vendor's tone mapping differs in each frame. */
const EXPOSURE_ERRORS = { srgb: 0.06, vendor: 0.08 };

/** Estimates what the sensor recorded in `frame`, whose radiance is `grid`, before sRGB clipped it. */
export function readSensorResponse(frame: CameraFrame, grid: RadianceGrid): SensorResponse {
  const mean = averageVectors(grid);
  const { overshoot, error } = estimateClipping(frame, mean);
  const radiance = addVectors(mean, overshoot);
  const errors: LinearRgb[] = [
    scaleVector(radiance, EXPOSURE_ERRORS[frame.toneCurve]),
    [error[0], 0, 0],
    [0, error[1], 0],
    [0, 0, error[2]],
  ];
  return { rgb: convertLinearRgbToSensor(radiance), errors: errors.map(convertLinearRgbToSensor) };
}

/** The difference keeps the errors of both, so a small one is imprecise. */
export function subtractResponses(first: SensorResponse, second: SensorResponse): SensorResponse {
  return {
    rgb: subtractVectors(first.rgb, second.rgb),
    errors: [...first.errors, ...second.errors],
  };
}
