import { DEFAULT_THEME } from '@/constants/mood/room-themes';
import type { ShadeName } from '@/constants/mood/shades';
import type { ColorRequest, MoodQuery, ToneVector, WeightedTheme } from '@/types/mood.types';
import { listTerms, type MoodTerm } from '@/utils/mood/list-terms';
import { SHADES } from '@/utils/mood/shade-table';
import { tokenizePhrase } from '@/utils/mood/tokenize-phrase';
import { addTone, projectTone, ZERO_TONE } from '@/utils/mood/tone-vector';

/** "Not dark" asks for less than "light" does. */
const NEGATION_FACTOR = -0.3;
/** "Not dark" excludes the shades beyond this on the modifier's axis: below L* 43. */
const MAX_NEGATED_PROJECTION = 0.5;
const DEFAULT_THEME_WEIGHT = 0.3;

/** Returns `null` if `phrase` has no theme, color or modifier. */
export function parseMoodQuery(phrase: string): MoodQuery | null {
  const terms = listTerms(tokenizePhrase(phrase));
  if (terms.length === 0) return null;

  const themes = terms.flatMap(listWeightedThemes);
  const requests = collectColorRequests(terms.filter(({ isNegated }) => !isNegated));
  const hasSubject = requests.mainColor || themes.some(({ weight }) => weight > 0);
  return {
    themes: hasSubject
      ? themes
      : [...themes, { theme: DEFAULT_THEME, weight: DEFAULT_THEME_WEIGHT }],
    tone: terms.reduce(addUnboundTone, ZERO_TONE),
    ...requests,
    excludedNames: new Set(terms.filter(({ isNegated }) => isNegated).flatMap(listExcludedNames)),
  };
}

function listWeightedThemes({ token, factor, isNegated }: MoodTerm): WeightedTheme[] {
  if (token.kind !== 'theme') return [];
  return [{ theme: token.theme, weight: token.weight * (isNegated ? NEGATION_FACTOR : factor) }];
}

function addUnboundTone(
  tone: ToneVector,
  { token, factor, isNegated, isBoundToColor }: MoodTerm,
): ToneVector {
  if (token.kind !== 'modifier') return tone;
  if (isNegated) return addTone(tone, token.tone, NEGATION_FACTOR);
  return isBoundToColor ? tone : addTone(tone, token.tone, factor);
}

/** The first color that is not marked as an accent is the main color. */
function collectColorRequests(
  terms: readonly MoodTerm[],
): Pick<MoodQuery, 'mainColor' | 'accentColors'> {
  let mainColor: ColorRequest | undefined;
  const accentColors: ColorRequest[] = [];
  let tone = ZERO_TONE;
  for (const { token, factor, isAccent, isBoundToColor } of terms) {
    if (token.kind === 'modifier' && isBoundToColor) tone = addTone(tone, token.tone, factor);
    if (token.kind !== 'color') continue;
    if (mainColor || isAccent) accentColors.push({ shades: token.shades, tone });
    else mainColor = { shades: token.shades, tone };
    tone = ZERO_TONE;
  }
  return { mainColor, accentColors };
}

function listExcludedNames({ token }: MoodTerm): readonly ShadeName[] {
  if (token.kind === 'theme') return token.theme.mains;
  if (token.kind === 'color') return token.shades.map(({ name }) => name);
  const limit = MAX_NEGATED_PROJECTION * Math.sqrt(projectTone(token.tone, token.tone));
  return SHADES.filter(({ tone }) => projectTone(tone, token.tone) > limit).map(({ name }) => name);
}
