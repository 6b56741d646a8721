import { NEUTRAL_SHADE_NAMES } from '@/constants/mood/palette-roles';
import { SHADE_PAIRINGS } from '@/constants/mood/shade-pairings';
import type { MoodQuery, Shade } from '@/types/mood.types';
import { adjustShade } from '@/utils/mood/adjust-shade';
import { calculateSimilarity } from '@/utils/mood/calculate-similarity';
import { findBestShade } from '@/utils/mood/find-best-shade';
import { scoreShades } from '@/utils/mood/score-shades';
import { SHADES } from '@/utils/mood/shade-table';
import { projectTone } from '@/utils/mood/tone-vector';

const ACCENT_COUNT = 2;
/** A lighter shade is a white, which the trim provides. */
const MAX_ACCENT_LIGHTNESS = 91.5;
/** Above this, two shades read as one color across a room. */
const MAX_SIMILARITY = 0.3;
/** A difference in L* of this much is full contrast. */
const FULL_CONTRAST_LIGHTNESS = 22;

const WEIGHTS = {
  theme: 1.3,
  modifier: 0.15,
  mainPairing: 0.4,
  accentPairing: 0.15,
  contrast: 0.35,
  competition: 1.2,
  neutral: 0.15,
  duplicate: 10,
};

/** Two accents for `main`: the colors that `query` names, then the best by pairing and theme. */
export function selectAccentShades(
  main: Shade,
  query: MoodQuery,
  getBias: (shade: Shade) => number,
): Shade[] {
  const themeScores = scoreShades(query.themes, 'accents');
  const requests = query.accentColors.filter(({ shades }) => shades.some(isAccentCandidate));
  const accents: Shade[] = [];

  const getScore = (shade: Shade): number => {
    const otherShades = [main, ...accents];
    const lightnessGap = Math.min(...otherShades.map(({ lab }) => Math.abs(lab.L - shade.lab.L)));
    // After one saturated accent, a second competes with it.
    const competition = Math.max(0, accents[0]?.tone.chroma ?? 0) * Math.max(0, shade.tone.chroma);
    return (
      getBias(shade) +
      WEIGHTS.theme * themeScores[shade.name] +
      WEIGHTS.modifier * projectTone(shade.tone, query.tone) +
      WEIGHTS.mainPairing * scorePairing(main, shade) +
      WEIGHTS.accentPairing * (accents.length > 0 ? scorePairing(accents[0], shade) : 0) +
      WEIGHTS.contrast * Math.min(1, lightnessGap / FULL_CONTRAST_LIGHTNESS) -
      WEIGHTS.competition * competition -
      WEIGHTS.neutral * Number(NEUTRAL_SHADE_NAMES.includes(shade.name)) -
      WEIGHTS.duplicate *
        Number(otherShades.some((other) => calculateSimilarity(shade, other) > MAX_SIMILARITY))
    );
  };

  for (const { shades, tone } of requests.slice(0, ACCENT_COUNT)) {
    const shade = findBestShade(
      shades.filter(isAccentCandidate),
      query,
      (candidate) => getScore(candidate) + projectTone(candidate.tone, tone),
    );
    accents.push(adjustShade(shade, tone));
  }
  while (accents.length < ACCENT_COUNT)
    accents.push(findBestShade(SHADES.filter(isAccentCandidate), query, getScore));
  return accents;
}

function isAccentCandidate({ lab }: Shade): boolean {
  return lab.L <= MAX_ACCENT_LIGHTNESS;
}

/** A reversed pairing counts less: navy suits a fuchsia room more than fuchsia suits a navy one. */
function scorePairing(base: Shade, accent: Shade): number {
  if (SHADE_PAIRINGS[base.name].includes(accent.name)) return 1;
  return SHADE_PAIRINGS[accent.name].includes(base.name) ? 0.4 : 0;
}
