import { LITRES_PER_QUART } from '@/constants/units';
import type { PaintEstimate, SurfaceSize } from '@/types/room.types';
import { roundToDecimals } from '@/utils/rooms/round-to-decimals';

const METRIC_STEP_L = 0.25;
/** Removes floating-point error, which would otherwise round 4.500000000000001 L up to 4.75 L. */
const SIGNIFICANT_DECIMAL_COUNT = 9;

interface PaintEstimateInput {
  readonly walls: readonly SurfaceSize[];
  readonly openings: readonly SurfaceSize[];
  readonly coats: number;
  readonly coverageM2PerL: number;
}

export function estimatePaint({
  walls,
  openings,
  coats,
  coverageM2PerL,
}: PaintEstimateInput): PaintEstimate {
  const netAreaM2 = Math.max(0, sumAreas(walls) - sumAreas(openings));
  const exactLitres = (netAreaM2 * coats) / coverageM2PerL;
  return {
    netAreaM2: roundToDecimals(netAreaM2, SIGNIFICANT_DECIMAL_COUNT),
    litres: countSteps(exactLitres, METRIC_STEP_L) * METRIC_STEP_L,
    quarts: countSteps(exactLitres, LITRES_PER_QUART),
  };
}

function sumAreas(sizes: readonly SurfaceSize[]): number {
  return sizes.reduce((sum, { widthM, heightM }) => sum + widthM * heightM, 0);
}

function countSteps(litres: number, stepL: number): number {
  return Math.ceil(roundToDecimals(litres / stepL, SIGNIFICANT_DECIMAL_COUNT));
}
