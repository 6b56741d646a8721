import { MAX_SURFACE_TO_CARD_RATIO, MIN_TORCH_GAIN } from '@/constants/measurement';
import type { FlashSignals } from '@/types/measurement.types';
import { estimateTorchRatio } from '@/utils/measurement/estimate-torch-ratio';
import { calculateLogChroma, convertSensorToLog } from '@/utils/measurement/sensor-color';

/** The torch falls off with the square of the distance, so this is a 35% change in distance. */
const MAX_LOG_RATIO = 2 * Math.log(1.35);
/** The exposure error that subtraction leaves at a torch gain of 1. It grows as the gain falls. */
const SUBTRACTION_ERROR = 0.2;
/** Per unit of chroma. A deep red can read half as light under the torch as under a bulb. */
const SPECTRAL_ERROR = 0.6;

/** True when the surface was plainly nearer to the torch than the card, or farther from it. */
export function hasDistanceChanged(surface: FlashSignals, card: FlashSignals): boolean {
  const torchRatio = estimateTorchRatio(surface, card);
  if (torchRatio === null)
    return surface.torch.xyz[1] > MAX_SURFACE_TO_CARD_RATIO * card.torch.xyz[1];

  const gain = Math.max(MIN_TORCH_GAIN, Math.min(surface.torch.gain, card.torch.gain));
  const chroma = calculateLogChroma(convertSensorToLog(surface.ambient.auto.rgb));
  const tolerance = Math.hypot(MAX_LOG_RATIO, SUBTRACTION_ERROR / gain, SPECTRAL_ERROR * chroma);
  return Math.abs(Math.log(torchRatio)) > tolerance;
}
