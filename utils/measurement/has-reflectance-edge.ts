import { CELLS_PER_SIDE } from '@/constants/measurement';
import type { RadianceGrid } from '@/types/measurement.types';
import { estimateTexture } from '@/utils/measurement/estimate-noise';
import {
  averageCells,
  calculateLuminance,
  calculateMean,
} from '@/utils/measurement/grid-statistics';

/** Root mean square, in log luminance. A 25% step across the middle of the reticle leaves 0.056. */
const MAX_RESIDUAL = 0.05;
/** The frame error that subtraction leaves at a torch gain of 1. It grows as the gain falls. */
const SUBTRACTION_ERROR = 0.04;

const CENTER_INDEX = (CELLS_PER_SIDE - 1) / 2;
const CELL_OFFSETS = Array.from({ length: CELLS_PER_SIDE ** 2 }, (_, index) => ({
  x: (index % CELLS_PER_SIDE) - CENTER_INDEX,
  y: Math.floor(index / CELLS_PER_SIDE) - CENTER_INDEX,
}));
const SQUARED_RADII = CELL_OFFSETS.map(({ x, y }) => x * x + y * y);

/** An orthogonal basis for the torch beam: its level, two tilts and its radial falloff. */
const BEAM_BASIS = [
  CELL_OFFSETS.map(() => 1),
  CELL_OFFSETS.map(({ x }) => x),
  CELL_OFFSETS.map(({ y }) => y),
  SQUARED_RADII.map((squaredRadius) => squaredRadius - calculateMean(SQUARED_RADII)),
];

/**
 * True when the torch-only cells vary in a way that the beam cannot explain. Their plain spread
 * cannot tell, because a tilted torch alone spreads them by 35%.
 */
export function hasReflectanceEdge(torchOnlyGrid: RadianceGrid, torchGain: number): boolean {
  const logLuminances = averageCells(torchOnlyGrid).map((cell) =>
    Math.log(calculateLuminance(cell)),
  );
  const residuals = BEAM_BASIS.reduce(subtractProjection, logLuminances);
  const rootMeanSquare = Math.sqrt(calculateMean(residuals.map((residual) => residual ** 2)));
  const cellTexture =
    (estimateTexture(torchOnlyGrid) * CELLS_PER_SIDE) / Math.sqrt(torchOnlyGrid.length);
  return rootMeanSquare > Math.hypot(MAX_RESIDUAL, SUBTRACTION_ERROR / torchGain, cellTexture);
}

function subtractProjection(values: number[], basis: number[]): number[] {
  const coefficient =
    calculateMean(values.map((value, index) => value * basis[index])) /
    calculateMean(basis.map((value) => value * value));
  return values.map((value, index) => value - coefficient * basis[index]);
}
