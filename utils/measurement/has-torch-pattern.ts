import { CELLS_PER_SIDE } from '@/constants/measurement';
import type { RadianceGrid } from '@/types/measurement.types';
import { calculateLuminance, calculateMean } from '@/utils/measurement/grid-statistics';

const MAX_RESIDUAL = 0.09;
const CENTER = (CELLS_PER_SIDE - 1) / 2;
const OFFSETS = Array.from({ length: CELLS_PER_SIDE ** 2 }, (_, index) => ({
  x: (index % CELLS_PER_SIDE) - CENTER,
  y: Math.floor(index / CELLS_PER_SIDE) - CENTER,
}));
const SQUARED_RADII = OFFSETS.map(({ x, y }) => x * x + y * y);
const BEAM_BASIS = [
  OFFSETS.map(() => 1),
  OFFSETS.map(({ x }) => x),
  OFFSETS.map(({ y }) => y),
  SQUARED_RADII.map((squaredRadius) => squaredRadius - calculateMean(SQUARED_RADII)),
];

export function hasTorchPattern(cells: RadianceGrid): boolean {
  return Math.hypot(...removeBeamProfile(cells)) / CELLS_PER_SIDE > MAX_RESIDUAL;
}

export function removeBeamProfile(cells: RadianceGrid): number[] {
  return BEAM_BASIS.reduce(
    (residuals, basis) => {
      const slope =
        calculateMean(residuals.map((value, index) => value * basis[index])) /
        calculateMean(basis.map((value) => value * value));
      return residuals.map((value, index) => value - slope * basis[index]);
    },
    cells.map((cell) => Math.log(calculateLuminance(cell))),
  );
}
