import type { ShadeName } from '@/constants/mood/shades';
import type { Lab, Lch } from '@/types/color.types';

/** A position or a direction on three axes, each from about −1 to 1. */
export interface ToneVector {
  readonly lightness: number;
  readonly chroma: number;
  readonly warmth: number;
}

export interface Shade {
  readonly name: ShadeName;
  readonly lab: Lab;
  readonly lch: Lch;
  readonly tone: ToneVector;
}

export interface MoodTheme {
  /** Space-separated keywords. A keyword of several words is written without spaces. */
  readonly words: string;
  /** The most typical first. */
  readonly mains: readonly ShadeName[];
  readonly accents: readonly ShadeName[];
}

export interface WeightedTheme {
  readonly theme: MoodTheme;
  /** Negative for a negated theme. */
  readonly weight: number;
}

export type MoodOperator =
  'negation' | 'excess' | 'alternative' | 'conjunction' | 'filler' | 'accent-suffix';

export type MoodToken =
  | ({ readonly kind: 'theme' } & WeightedTheme)
  | { readonly kind: 'color'; readonly shades: readonly Shade[] }
  | { readonly kind: 'modifier'; readonly tone: ToneVector; readonly isAccentPrefix: boolean }
  | { readonly kind: 'degree'; readonly factor: number }
  | { readonly kind: MoodOperator | 'unknown' };

export interface ColorRequest {
  readonly shades: readonly Shade[];
  /** The modifiers directly before the color's name. */
  readonly tone: ToneVector;
}

export interface MoodQuery {
  readonly themes: readonly WeightedTheme[];
  /** The sum of the modifiers that belong to no color. */
  readonly tone: ToneVector;
  readonly mainColor?: ColorRequest;
  readonly accentColors: readonly ColorRequest[];
  readonly excludedNames: ReadonlySet<ShadeName>;
}

/** A palette before its shades are matched to paints. */
export interface ShadeScheme {
  readonly main: Shade;
  readonly neutral: Shade;
  readonly trim: Shade;
  readonly accents: readonly Shade[];
}
