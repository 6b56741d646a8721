import type { ShadeName } from '@/constants/mood/shades';
import type { Shade, WeightedTheme } from '@/types/mood.types';
import { memoizeByIdentity } from '@/utils/catalog/memoize-by-identity';
import { calculateSimilarity } from '@/utils/mood/calculate-similarity';
import { getShade, SHADES } from '@/utils/mood/shade-table';

type ShadeScores = Readonly<Record<string, number>>;

/** The share of an affinity that ignores hue, so that "moody" can still rank the pinks. */
const TONE_SHARE = 0.35;
/** Each later shade of a theme's list counts this much less. */
const RANK_DECAY = 0.03;
/** Keeps a weak theme, such as a room, from counting in full when it is the only one. */
const MIN_TOTAL_WEIGHT = 0.7;

/** How well each shade suits `themes` in `role`, by shade name: at most 1. */
export function scoreShades(
  themes: readonly WeightedTheme[],
  role: 'mains' | 'accents',
): ShadeScores {
  const totalWeight = themes.reduce((sum, { weight }) => sum + Math.abs(weight), 0);
  const scores = SHADES.map(() => 0);
  for (const { theme, weight } of themes) {
    getAffinities(theme[role]).forEach((affinity, index) => {
      scores[index] += (affinity * weight) / Math.max(MIN_TOTAL_WEIGHT, totalWeight);
    });
  }
  return Object.fromEntries(SHADES.map(({ name }, index) => [name, scores[index]]));
}

const getSimilarities = memoizeByIdentity((example: Shade) =>
  SHADES.map((shade) => calculateSimilarity(shade, example)),
);

const getAffinities = memoizeByIdentity((names: readonly ShadeName[]): number[] => {
  const examples = names.map(getShade);
  const similarityRows = examples.map(getSimilarities);
  const meanLightness = examples.reduce((sum, { tone }) => sum + tone.lightness, 0) / names.length;
  const meanChroma = examples.reduce((sum, { tone }) => sum + tone.chroma, 0) / names.length;
  return SHADES.map(({ tone }, index) => {
    const similarity = Math.max(
      ...similarityRows.map((row, rank) => row[index] * (1 - RANK_DECAY * rank)),
    );
    const toneDistance = Math.hypot(tone.lightness - meanLightness, tone.chroma - meanChroma);
    return (1 - TONE_SHARE) * similarity + TONE_SHARE * (1 - toneDistance ** 2 / 1.5);
  });
});
