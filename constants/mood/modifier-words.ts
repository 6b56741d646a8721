import type { MoodOperator, ToneVector } from '@/types/mood.types';

/** Each key is a space-separated list of synonyms. */
export const TONE_BY_WORDS: Readonly<Record<string, Partial<ToneVector>>> = {
  'dark inky shadowy dim gloomy': { lightness: -1 },
  deep: { lightness: -0.9, chroma: 0.2 },
  rich: { lightness: -0.6, chroma: 0.5 },
  light: { lightness: 1 },
  // Outweighs the "dark" of "brighten a dark hallway".
  'brighten lighten': { lightness: 1.8 },
  'pale delicate whisper': { lightness: 1, chroma: -0.4 },
  'soft gentle mellow': { lightness: 0.5, chroma: -0.6 },
  'muted dusty dusky faded subtle subdued smoky chalky weathered dull drab': { chroma: -1 },
  bright: { lightness: 0.5, chroma: 0.6 },
  'vivid vibrant saturated intense strong brilliant': { chroma: 1 },
  'warm warmth toasty creamy': { warmth: 1 },
  'hot fiery': { warmth: 1, chroma: 0.7 },
  'cool cold chilly': { warmth: -1 },
  // Such a room gets weak or bluish light, which the paint must compensate for.
  'northfacing lowlight notmuchlight nonaturallight nowindow windowless': {
    warmth: 0.7,
    lightness: 0.5,
  },
  'small tiny narrow': { lightness: 0.4 },
};

/** Modifiers that also make the next color an accent. */
export const ACCENT_TONE_BY_WORDS: typeof TONE_BY_WORDS = {
  'popof popsof splashof': { chroma: 1 },
  'touchof touchesof hintof hintsof': { chroma: -0.2 },
};

export const FACTOR_BY_WORDS: Readonly<Record<string, number>> = {
  'very really extra super ultra extremely': 1.6,
  'slightly somewhat bit little fairly': 0.5,
};

export const WORDS_BY_OPERATOR: Readonly<Record<MoodOperator, string>> = {
  negation:
    'no not non without avoid except nothing never neither hate dislike dont doesnt isnt arent wont cant cannot shouldnt wouldnt anythingbut cantstand cannotstand sickof tiredof',
  excess: 'too overly less',
  alternative: 'or nor',
  // Before "and", "too" means "also".
  conjunction: 'and tooand',
  // Unlike an unknown word, these do not end a negation: "don't want it to feel cold".
  filler:
    'a an the any anything so that much many more of to it be feel look want like love fan into shade boring ugly',
  'accent-suffix': 'accent detail trim door sofa couch rug floor furniture hardware tile',
};
