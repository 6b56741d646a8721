import type { RadianceGrid } from '@/types/measurement.types';
import { calculateInlierRange, calculateLuminance } from '@/utils/measurement/grid-statistics';

/** The luminance ratio that separates a print from the shading of a weave or of plaster. */
const MIN_PATTERN_CONTRAST = 1.8;
/** A shadow crosses a line of pixels once, or twice if it is a band. */
const MIN_EDGES_PER_LINE = 3;
const MIN_PATTERNED_LINE_SHARE = 0.25;

/** Detects bold stripes, checks and dots of any size down to one pixel. */
export function hasRepeatingEdges(grid: RadianceGrid): boolean {
  const luminances = grid.map(calculateLuminance);
  const [low, high] = calculateInlierRange(luminances);
  if (high / low < MIN_PATTERN_CONTRAST) return false;

  // −1 is dark and 1 is light. The band of 0 between them keeps texture from counting as edges.
  const margin = (high - low) / 4;
  const levels = luminances.map(
    (luminance) => Number(luminance > high - margin) - Number(luminance < low + margin),
  );
  const side = Math.sqrt(grid.length);
  const indexes = Array.from({ length: side }, (_, index) => index);
  const rows = indexes.map((row) => levels.slice(row * side, (row + 1) * side));
  const columns = indexes.map((column) => rows.map((row) => row[column]));
  return [rows, columns].some(
    (lines) =>
      lines.filter((line) => countEdges(line) >= MIN_EDGES_PER_LINE).length >=
      side * MIN_PATTERNED_LINE_SHARE,
  );
}

function countEdges(levels: readonly number[]): number {
  const extremes = levels.filter((level) => level !== 0);
  return extremes.slice(1).filter((level, index) => level !== extremes[index]).length;
}
