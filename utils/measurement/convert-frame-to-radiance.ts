import { METER_CONSTANT, MIDDLE_GRAY } from '@/constants/measurement';
import type { CameraFrame } from '@/types/camera.types';
import type { LinearRgb } from '@/types/color.types';
import type { RadianceGrid } from '@/types/measurement.types';
import { LINEAR_BY_SRGB_BYTE } from '@/utils/color/convert-srgb';
import { invertVendorRendering } from '@/utils/measurement/invert-vendor-rendering';
import { scaleVector } from '@/utils/measurement/vector-math';

/** Inverts the frame's encoding, tone curve and auto exposure. */
export function convertFrameToRadiance(frame: CameraFrame): RadianceGrid {
  const { rgb, toneCurve, fNumber, exposureTimeS, iso } = frame;
  const fullScaleRadiance = (METER_CONSTANT * fNumber ** 2) / (MIDDLE_GRAY * exposureTimeS * iso);
  return Array.from({ length: rgb.length / 3 }, (_, index) => {
    const pixel: LinearRgb = [
      LINEAR_BY_SRGB_BYTE[rgb[3 * index]],
      LINEAR_BY_SRGB_BYTE[rgb[3 * index + 1]],
      LINEAR_BY_SRGB_BYTE[rgb[3 * index + 2]],
    ];
    const scenePixel = toneCurve === 'vendor' ? invertVendorRendering(pixel) : pixel;
    return scaleVector(scenePixel, fullScaleRadiance);
  });
}
