import type { Lab } from '@/types/color.types';
import { convertLabToLch } from '@/utils/color/convert-lch';
import { clampValue } from '@/utils/math/clamp-value';

const HUE_BIN_DEGREES = 30;
/** From 0°, pink-red. Without likes, the earth tones, greens and blues of most rooms come up most. */
const DEFAULT_HUE_WEIGHTS = [0.06, 0.12, 0.12, 0.09, 0.12, 0.1, 0.08, 0.07, 0.12, 0.06, 0.03, 0.03];

/** A like has no vote up to the first chroma, and a full vote from the second. */
const MIN_VOTE_CHROMA = 4;
const FULL_VOTE_CHROMA = 18;
/** However many the likes, the remaining share of days explores other hues. */
const MAX_TASTE_SHARE = 0.85;
/** The number of full votes that reaches half of `MAX_TASTE_SHARE`. */
const HALF_SHARE_VOTE_COUNT = 1.5;

export function getHueBinIndex(hueDegrees: number): number {
  return Math.floor(hueDegrees / HUE_BIN_DEGREES);
}

/** From 0 for a gray, whose hue is noise, to 1 for a clear color. */
export function calculateVote(lab: Lab): number {
  return clampValue(
    (convertLabToLch(lab).C - MIN_VOTE_CHROMA) / (FULL_VOTE_CHROMA - MIN_VOTE_CHROMA),
    0,
    1,
  );
}

/** Twelve weights that sum to 1, one for each 30° of LCh hue. */
export function calculateHueWeights(likedLabs: readonly Lab[]): number[] {
  const votes = DEFAULT_HUE_WEIGHTS.map(() => 0);
  for (const lab of likedLabs) votes[getHueBinIndex(convertLabToLch(lab).h)] += calculateVote(lab);

  const voteCount = votes.reduce((sum, vote) => sum + vote);
  const sharePerVote = MAX_TASTE_SHARE / (voteCount + HALF_SHARE_VOTE_COUNT);
  return DEFAULT_HUE_WEIGHTS.map(
    (weight, index) => weight * (1 - sharePerVote * voteCount) + sharePerVote * votes[index],
  );
}
