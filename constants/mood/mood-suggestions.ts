import type { ShadeName } from '@/constants/mood/shades';

export const MOOD_CHIPS: readonly { readonly phrase: string; readonly shadeName: ShadeName }[] = [
  { phrase: 'Calm', shadeName: 'mist' },
  { phrase: 'Cozy', shadeName: 'terracotta' },
  { phrase: 'Bold', shadeName: 'crimson' },
  { phrase: 'Coastal', shadeName: 'duck egg' },
  { phrase: 'Earthy', shadeName: 'olive' },
  { phrase: 'Moody', shadeName: 'petrol' },
  { phrase: 'Romantic', shadeName: 'dusty rose' },
  { phrase: 'Cheerful', shadeName: 'sunflower' },
];

export const EXAMPLE_PHRASES = [
  'Dark moody green',
  'Desert sunset',
  'Soft pink nursery',
  'Rainy day in Paris',
] as const;
