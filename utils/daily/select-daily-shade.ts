import { ON_REQUEST_SHADE_NAMES } from '@/constants/mood/palette-roles';
import type { Shade } from '@/types/mood.types';
import { getHueBinIndex } from '@/utils/daily/calculate-hue-weights';
import { SHADES } from '@/utils/mood/shade-table';

const GOLDEN_RATIO_CONJUGATE = (Math.sqrt(5) - 1) / 2;
/** Below this range of chroma the hue is indistinct; above it a shade is too saturated for a wall. */
const MIN_WALL_CHROMA = 8;
const MAX_WALL_CHROMA = 46;

const WALL_SHADES = SHADES.filter(
  ({ name, lch }) =>
    lch.C >= MIN_WALL_CHROMA && lch.C <= MAX_WALL_CHROMA && !ON_REQUEST_SHADE_NAMES.includes(name),
);

/**
 * The main color of the day `dayNumber` days after 1970-01-01. A golden-ratio sequence samples the
 * hue bin, which follows `hueWeights` without the streaks of random draws. A bin's shades then
 * rotate round-robin, so none repeats before the others have appeared.
 */
export function selectDailyShade(hueWeights: readonly number[], dayNumber: number): Shade {
  const sample = calculateSample(dayNumber);
  let binIndex = 0;
  let binStart = 0;
  while (binIndex < hueWeights.length - 1 && sample >= binStart + hueWeights[binIndex]) {
    binStart += hueWeights[binIndex++];
  }
  const shades = WALL_SHADES.filter(({ lch }) => getHueBinIndex(lch.h) === binIndex);
  return shades[
    countEarlierSamples(dayNumber, binStart, binStart + hueWeights[binIndex]) % shades.length
  ];
}

function calculateSample(dayNumber: number): number {
  return (dayNumber * GOLDEN_RATIO_CONJUGATE) % 1;
}

/** The number of days before `dayNumber` whose sample is in [`start`, `end`). */
function countEarlierSamples(dayNumber: number, start: number, end: number): number {
  let count = 0;
  for (let day = 0; day < dayNumber; day++) {
    const sample = calculateSample(day);
    if (sample >= start && sample < end) count++;
  }
  return count;
}
