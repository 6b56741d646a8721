import type { ShadeName } from '@/constants/mood/shades';

/** The role of each color of a `RoomPalette`, by index. */
export const PALETTE_ROLES = ['Main', 'Neutral', 'Trim', 'Accent', 'Accent'] as const;

export const NEUTRAL_SHADE_NAMES: readonly ShadeName[] = [
  'bone',
  'putty',
  'linen',
  'oatmeal',
  'greige',
  'pearl',
  'shell',
  'sand',
  'dove',
  'silver',
  'mushroom',
  'khaki',
  'stone',
  'mist',
];

/** The last four are contrast trims, for white walls or a phrase that excludes white. */
export const TRIM_SHADE_NAMES: readonly ShadeName[] = [
  'pure white',
  'chalk',
  'porcelain',
  'ivory',
  'frost',
  'linen',
  'putty',
  'pearl',
  'oatmeal',
];

/** Wall colors for a person who asks for them. The daily palette never leads with one. */
export const ON_REQUEST_SHADE_NAMES: readonly ShadeName[] = [
  'bubblegum',
  'mint',
  'aqua',
  'kelly green',
  'turquoise',
  'azure',
  'cobalt',
  'orchid',
  'violet',
];
