import { COLOR_FAMILIES, COLOR_SYNONYMS } from '@/constants/mood/color-words';
import { FEELING_THEMES } from '@/constants/mood/feeling-themes';
import { MATERIAL_THEMES } from '@/constants/mood/material-themes';
import {
  ACCENT_TONE_BY_WORDS,
  FACTOR_BY_WORDS,
  TONE_BY_WORDS,
  WORDS_BY_OPERATOR,
} from '@/constants/mood/modifier-words';
import { PLACE_THEMES } from '@/constants/mood/place-themes';
import { ROOM_THEMES } from '@/constants/mood/room-themes';
import { SEASON_THEMES } from '@/constants/mood/season-themes';
import { STYLE_THEMES } from '@/constants/mood/style-themes';
import type { MoodOperator, MoodToken } from '@/types/mood.types';
import { getShade, SHADES } from '@/utils/mood/shade-table';
import { ZERO_TONE } from '@/utils/mood/tone-vector';

type KeywordEntry = readonly [keyword: string, token: MoodToken];

/** A room says less about color than a mood does, so it only breaks ties. */
const ROOM_WEIGHT = 0.35;

function createEntries(words: string, token: MoodToken): KeywordEntry[] {
  return words.split(' ').map((word) => [word, token]);
}

export const KEYWORD_ENTRIES: readonly KeywordEntry[] = [
  ...[FEELING_THEMES, PLACE_THEMES, MATERIAL_THEMES, SEASON_THEMES, STYLE_THEMES]
    .flat()
    .map((theme) => createEntries(theme.words, { kind: 'theme', theme, weight: 1 })),
  ...ROOM_THEMES.map((theme) =>
    createEntries(theme.words, { kind: 'theme', theme, weight: ROOM_WEIGHT }),
  ),
  ...SHADES.map((shade) =>
    createEntries(shade.name.replaceAll(' ', ''), { kind: 'color', shades: [shade] }),
  ),
  ...Object.entries({ ...COLOR_FAMILIES, ...COLOR_SYNONYMS }).map(([word, names]) =>
    createEntries(word, { kind: 'color', shades: names.map(getShade) }),
  ),
  ...Object.entries({ ...TONE_BY_WORDS, ...ACCENT_TONE_BY_WORDS }).map(([words, tone]) =>
    createEntries(words, {
      kind: 'modifier',
      tone: { ...ZERO_TONE, ...tone },
      isAccentPrefix: words in ACCENT_TONE_BY_WORDS,
    }),
  ),
  ...Object.entries(FACTOR_BY_WORDS).map(([words, factor]) =>
    createEntries(words, { kind: 'degree', factor }),
  ),
  ...Object.entries(WORDS_BY_OPERATOR).map(([kind, words]) =>
    createEntries(words, { kind: kind as MoodOperator }),
  ),
].flat();
