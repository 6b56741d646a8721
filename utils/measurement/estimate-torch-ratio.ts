import type { FlashSignals } from '@/types/measurement.types';

/**
 * The torch's illuminance on the surface over that on the card, with the room light as the common
 * reference: reflectance cancels in torch ÷ ambient. Returns null when the room is too dark.
 */
export function estimateTorchRatio(surface: FlashSignals, card: FlashSignals): number | null {
  if (surface.ambient.isUnderexposed || card.ambient.isUnderexposed) return null;
  return calculateRelativeTorchLuminance(surface) / calculateRelativeTorchLuminance(card);
}

/** Relative to the brightest ambient cells, which a moving shadow leaves unchanged. */
function calculateRelativeTorchLuminance({ ambient, torch }: FlashSignals): number {
  return torch.xyz[1] / (ambient.xyz[1] * ambient.peakRatio);
}
