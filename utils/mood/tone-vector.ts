import type { ToneVector } from '@/types/mood.types';

export const ZERO_TONE: ToneVector = { lightness: 0, chroma: 0, warmth: 0 };

/** Returns `base + factor · addend`. */
export function addTone(base: ToneVector, addend: ToneVector, factor = 1): ToneVector {
  return {
    lightness: base.lightness + factor * addend.lightness,
    chroma: base.chroma + factor * addend.chroma,
    warmth: base.warmth + factor * addend.warmth,
  };
}

/** The dot product: positive if `tone` lies in `direction`. */
export function projectTone(tone: ToneVector, direction: ToneVector): number {
  return (
    tone.lightness * direction.lightness +
    tone.chroma * direction.chroma +
    tone.warmth * direction.warmth
  );
}
