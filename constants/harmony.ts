import type { HarmonyKind } from '@/types/harmony.types';

export const HARMONY_TEXTS: Record<
  HarmonyKind,
  { readonly name: string; readonly advice: string }
> = {
  complementary: {
    name: 'Complementary',
    advice: 'The opposite hue. A little of it, on a door or a chair, wakes up the room.',
  },
  analogous: {
    name: 'Analogous',
    advice: 'The neighboring hues. They flow easily from one room into the next.',
  },
  triadic: {
    name: 'Triadic',
    advice: 'Three evenly spaced hues. Let one lead, and keep the others for accents.',
  },
  tonal: {
    name: 'Tone on tone',
    advice: 'The same undertone at other depths, for trim, doors and cabinets.',
  },
  warm: { name: 'Warm accents', advice: 'Earthy colors that make a neutral room feel welcoming.' },
  cool: {
    name: 'Cool accents',
    advice: 'Greens and blues that keep a neutral room fresh and calm.',
  },
};
