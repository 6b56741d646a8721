import type { MoodTheme } from '@/types/mood.types';

export const ROOM_THEMES: readonly MoodTheme[] = [
  {
    words: 'bedroom guestroom',
    mains: ['mist', 'sage', 'plaster', 'oatmeal', 'heather'],
    accents: ['slate', 'taupe', 'thyme', 'dusty rose', 'walnut'],
  },
  {
    words: 'livingroom lounge familyroom sittingroom den',
    mains: ['greige', 'sage', 'linen', 'denim'],
    accents: ['cognac', 'navy', 'olive', 'camel'],
  },
  {
    words: 'kitchen pantry',
    mains: ['porcelain', 'sage', 'cream', 'dusty blue'],
    accents: ['navy', 'forest green', 'brass', 'terracotta'],
  },
  {
    words: 'bathroom bath shower ensuite laundry',
    mains: ['sea glass', 'mist', 'chalk', 'duck egg'],
    accents: ['verdigris', 'navy', 'camel', 'charcoal'],
  },
  {
    words: 'diningroom dining powderroom',
    mains: ['navy', 'forest green', 'marsala', 'mushroom'],
    accents: ['brass', 'cognac', 'plaster', 'ink'],
  },
  {
    words: 'office study workspace studio',
    mains: ['eucalyptus', 'slate', 'greige', 'pine'],
    accents: ['cognac', 'ink', 'ocher', 'walnut'],
  },
  {
    words: 'library reading book',
    mains: ['forest green', 'oxblood', 'petrol', 'walnut'],
    accents: ['brass', 'cognac', 'camel', 'ink'],
  },
  {
    words: 'nursery baby genderneutral',
    mains: ['celadon', 'blush', 'powder blue', 'cream'],
    accents: ['sage', 'peach', 'dusty blue', 'honey', 'dusty rose'],
  },
  {
    words: 'kid child children playroom toddler boy girl',
    mains: ['sky', 'mint', 'butter', 'peach'],
    accents: ['coral', 'denim', 'sunflower', 'jade'],
  },
  {
    words: 'teen teenage teenager dorm',
    mains: ['denim', 'eucalyptus', 'dusty blue', 'thyme', 'heather'],
    accents: ['navy', 'mustard', 'charcoal', 'clay'],
  },
  {
    words: 'hallway hall entry entryway foyer mudroom staircase',
    mains: ['linen', 'lichen', 'greige', 'dusty blue'],
    accents: ['charcoal', 'terracotta', 'navy', 'camel'],
  },
  {
    words: 'exterior porch facade siding patio',
    mains: ['porcelain', 'slate', 'thyme', 'greige'],
    accents: ['soot', 'brick', 'navy', 'walnut'],
  },
  {
    words: 'basement garage gym attic',
    mains: ['chalk', 'linen', 'pearl', 'mist'],
    accents: ['denim', 'honey', 'graphite', 'eucalyptus'],
  },
];

/** For a phrase that only modifies or excludes, such as "no yellow". */
export const DEFAULT_THEME: MoodTheme = {
  words: '',
  mains: ['sage', 'dusty blue', 'oatmeal', 'clay', 'navy', 'forest green'],
  accents: ['navy', 'camel', 'thyme', 'terracotta', 'charcoal'],
};
