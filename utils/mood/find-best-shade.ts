import type { MoodQuery, Shade } from '@/types/mood.types';

/** Outweighs every other term, so that an excluded shade wins only if all candidates are excluded. */
const EXCLUSION_PENALTY = 1000;

/** The first of `candidates` with the highest score. `candidates` must not be empty. */
export function findBestShade(
  candidates: readonly Shade[],
  { excludedNames }: MoodQuery,
  getScore: (shade: Shade) => number,
): Shade {
  const scores = candidates.map(
    (shade) => getScore(shade) - (excludedNames.has(shade.name) ? EXCLUSION_PENALTY : 0),
  );
  return candidates[scores.indexOf(Math.max(...scores))];
}
