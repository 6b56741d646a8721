import { type LabCell, SECTOR_WIDTH_RADIANS } from '@/utils/catalog/get-lab-index';
import { calculateChromaWeight } from '@/utils/color/calculate-delta-e';

/**
 * For every row of `cell`, the chroma, hue and rotation terms of ΔE² sum to at least
 * `chromaFactor · ΔC² + hueFactor · ΔH²`, in plain CIELAB. docs/catalog.md has the derivation.
 */
export interface CellBound {
  readonly cell: LabCell;
  readonly chromaFactor: number;
  readonly hueFactor: number;
  readonly minDeltaESquared: number;
}

const { abs, cos, max, min, PI } = Math;

/** CIEDE2000's scaling of a* raises the mean chroma by at most half, and by at most this. */
const MAX_CHROMA_INCREASE = 6.4;
/** The maximum of the hue weight T. */
const MAX_HUE_WEIGHT = 1.58;
/** The maximum of sin(2Δθ) in the rotation term: over all hues, and over 0–180°. */
const MAX_ROTATION_SINE = 0.8661;
const MAX_ROTATION_SINE_OUTSIDE_BLUE = 1e-6;

export function calculateCellBound(
  cell: LabCell,
  queryChroma: number,
  queryHueRadians: number,
): CellBound {
  const { minChroma, maxChroma, centerHueRadians } = cell;
  const meanChroma = (queryChroma + maxChroma) / 2;
  const scaledChroma = min(1.5 * meanChroma, meanChroma + MAX_CHROMA_INCREASE);
  const rotationFactor =
    queryHueRadians >= 0 && centerHueRadians > 0
      ? 1 - MAX_ROTATION_SINE_OUTSIDE_BLUE
      : 1 - MAX_ROTATION_SINE * calculateChromaWeight(scaledChroma);
  const chromaScale = 1 + 0.045 * scaledChroma;
  const hueScale = 1 + 0.015 * MAX_HUE_WEIGHT * scaledChroma;
  const chromaFactor = rotationFactor / (chromaScale * chromaScale);
  const hueFactor = rotationFactor / (hueScale * hueScale);

  const chromaGap = max(0, minChroma - queryChroma, queryChroma - maxChroma);
  const centerGapRadians = PI - abs(PI - abs(queryHueRadians - centerHueRadians));
  const hueGapRadians = max(0, centerGapRadians - SECTOR_WIDTH_RADIANS / 2);
  const hueGapSquared = 2 * queryChroma * minChroma * (1 - cos(hueGapRadians));
  const minDeltaESquared = chromaFactor * chromaGap * chromaGap + hueFactor * hueGapSquared;
  return { cell, chromaFactor, hueFactor, minDeltaESquared };
}
