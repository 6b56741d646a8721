import type { MoodQuery, Shade } from '@/types/mood.types';
import { adjustShade } from '@/utils/mood/adjust-shade';
import { calculateSimilarity } from '@/utils/mood/calculate-similarity';
import { findBestShade } from '@/utils/mood/find-best-shade';
import { scoreShades } from '@/utils/mood/score-shades';
import { createShade, SHADES } from '@/utils/mood/shade-table';
import { addTone, projectTone, ZERO_TONE } from '@/utils/mood/tone-vector';

const MODIFIER_WEIGHT = 0.5;
const REPETITION_WEIGHT = 0.35;
/** The advantage of a color family's first shade over its last. */
const TYPICALITY_WEIGHT = 0.25;
/** The L* offsets that give a single named shade several palettes. */
const VARIANT_OFFSETS = [0, 5, -5, 9];

/** The `count` main colors that best suit `query` and differ from one another, best first. */
export function selectMainShades(query: MoodQuery, count: number): Shade[] {
  const themeScores = scoreShades(query.themes, 'mains');
  const direction = addTone(query.tone, query.mainColor?.tone ?? ZERO_TONE);
  const candidates = listCandidates(query);
  const getRankShare = (shade: Shade): number =>
    query.mainColor ? candidates.indexOf(shade) / candidates.length : 0;
  const selectedShades: Shade[] = [];

  const getScore = (shade: Shade): number =>
    themeScores[shade.name] +
    MODIFIER_WEIGHT * projectTone(shade.tone, direction) -
    TYPICALITY_WEIGHT * getRankShare(shade) -
    REPETITION_WEIGHT *
      Math.max(0, ...selectedShades.map((other) => calculateSimilarity(shade, other)));

  while (selectedShades.length < Math.min(count, candidates.length)) {
    const unusedShades = candidates.filter((shade) => !selectedShades.includes(shade));
    selectedShades.push(findBestShade(unusedShades, query, getScore));
  }

  return Array.from({ length: count }, (_, index) => {
    const { name, lab } = selectedShades[index % selectedShades.length];
    const offset = VARIANT_OFFSETS[Math.floor(index / selectedShades.length)];
    return adjustShade(createShade(name, { ...lab, L: lab.L + offset }), direction);
  });
}

function listCandidates({ mainColor, excludedNames }: MoodQuery): readonly Shade[] {
  const shades = mainColor?.shades ?? SHADES;
  const allowedShades = shades.filter(({ name }) => !excludedNames.has(name));
  return allowedShades.length > 0 ? allowedShades : shades;
}
