import { MAX_SURFACE_TO_CARD_RATIO, MIN_TORCH_GAIN } from '@/constants/measurement';
import type { FlashSignals } from '@/types/measurement.types';

/** The torch falls off with the square of the distance, so this is a 25% change in distance. */
const MAX_LOG_RATIO = 2 * Math.log(1.25);
/** The exposure error that subtraction leaves at a torch gain of 1. It grows as the gain falls. */
const SUBTRACTION_ERROR = 0.25;

/**
 * Compares the torch's share of the light on the surface and on the card. Reflectance cancels in
 * that share, so under the same room light it depends only on the distance.
 */
export function hasDistanceChanged(surface: FlashSignals, card: FlashSignals): boolean {
  if (surface.ambient.isUnderexposed || card.ambient.isUnderexposed) {
    return surface.torch.xyz[1] > MAX_SURFACE_TO_CARD_RATIO * card.torch.xyz[1];
  }
  const logRatio = Math.log(calculateTorchShare(surface) / calculateTorchShare(card));
  const gain = Math.max(MIN_TORCH_GAIN, Math.min(surface.torch.gain, card.torch.gain));
  return Math.abs(logRatio) > Math.hypot(MAX_LOG_RATIO, SUBTRACTION_ERROR / gain);
}

/** Uses the brightest ambient cells, which a moving shadow leaves unchanged. */
function calculateTorchShare({ ambient, torch }: FlashSignals): number {
  return torch.xyz[1] / (ambient.xyz[1] * ambient.peakRatio);
}
