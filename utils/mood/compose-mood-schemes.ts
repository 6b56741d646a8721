import type { Shade, ShadeScheme } from '@/types/mood.types';
import { composeScheme } from '@/utils/mood/compose-scheme';
import { parseMoodQuery } from '@/utils/mood/parse-mood-query';
import { selectMainShades } from '@/utils/mood/select-main-shades';

/** Subtracted from an accent's score for each earlier scheme that has it. */
const REUSE_PENALTY = 0.28;
const SAME_MAIN_REUSE_PENALTY = 0.8;

/** The best `count` schemes for `phrase`, at most 4, or none if it has no keyword. */
export function composeMoodSchemes(phrase: string, count: number): ShadeScheme[] {
  const query = parseMoodQuery(phrase);
  if (!query) return [];

  const schemes: ShadeScheme[] = [];
  for (const main of selectMainShades(query, count)) {
    schemes.push(
      composeScheme(main, query, (accent) => -calculateReusePenalty(schemes, main, accent)),
    );
  }
  return schemes;
}

function calculateReusePenalty(
  schemes: readonly ShadeScheme[],
  main: Shade,
  accent: Shade,
): number {
  return schemes
    .filter(({ accents }) => accents.some(({ name }) => name === accent.name))
    .reduce(
      (sum, scheme) =>
        sum + (scheme.main.name === main.name ? SAME_MAIN_REUSE_PENALTY : REUSE_PENALTY),
      0,
    );
}
