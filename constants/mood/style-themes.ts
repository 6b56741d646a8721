import type { MoodTheme } from '@/types/mood.types';

export const STYLE_THEMES: readonly MoodTheme[] = [
  {
    words: 'minimalist minimal minimalism simple uncluttered gallery',
    mains: ['porcelain', 'linen', 'pearl', 'greige', 'oatmeal'],
    accents: ['taupe', 'charcoal', 'mushroom', 'bronze', 'khaki'],
  },
  {
    words: 'modern contemporary sleek',
    mains: ['chalk', 'charcoal', 'pearl', 'greige'],
    accents: ['soot', 'camel', 'petrol', 'pewter'],
  },
  {
    words: 'scandinavian scandi nordic danish swedish',
    mains: ['chalk', 'mist', 'pearl', 'lichen'],
    accents: ['camel', 'charcoal', 'dusty blue', 'plaster', 'eucalyptus'],
  },
  {
    words: 'japandi japanese japan zen wabisabi kyoto',
    mains: ['oatmeal', 'lichen', 'mushroom', 'porcelain'],
    accents: ['ebony', 'thyme', 'walnut', 'clay'],
  },
  {
    words: 'farmhouse country farm barn shaker',
    mains: ['porcelain', 'sage', 'greige', 'dusty blue'],
    accents: ['soot', 'walnut', 'brick', 'thyme', 'denim'],
  },
  {
    words: 'rustic ranch western',
    mains: ['khaki', 'olive', 'mocha', 'brick'],
    accents: ['chocolate', 'rust', 'loden', 'camel'],
  },
  {
    words: 'cottage cottagecore english shabby',
    mains: ['celadon', 'cream', 'blush', 'duck egg'],
    accents: ['dusty rose', 'moss', 'dusty blue', 'honey'],
  },
  {
    words: 'boho bohemian eclectic',
    mains: ['terracotta', 'plaster', 'ocher', 'linen'],
    accents: ['lagoon', 'mustard', 'rust', 'olive', 'plum'],
  },
  {
    words: 'midcentury midcenturymodern mcm 1950s 50s 1960s 60s',
    mains: ['mustard', 'lagoon', 'olive', 'porcelain'],
    accents: ['walnut', 'burnt orange', 'mustard', 'petrol'],
  },
  {
    words: 'retro 1970s 70s seventies groovy',
    mains: ['burnt orange', 'mustard', 'olive', 'caramel'],
    accents: ['chocolate', 'marigold', 'rust', 'moss'],
  },
  {
    words: 'industrial warehouse factory brutalist',
    mains: ['graphite', 'stone', 'brick', 'dove'],
    accents: ['soot', 'rust', 'cognac', 'steel'],
  },
  {
    words: 'artdeco deco gatsby 1920s hollywood',
    mains: ['emerald', 'ink', 'blush', 'peacock'],
    accents: ['brass', 'soot', 'dusty rose', 'emerald'],
  },
  {
    words: 'traditional classic colonial georgian heritage formal transitional',
    mains: ['dusty blue', 'cream', 'navy', 'sage'],
    accents: ['oxblood', 'navy', 'brass', 'forest green'],
  },
  {
    words: 'victorian gothic goth academia halloween',
    mains: ['oxblood', 'forest green', 'aubergine', 'ebony'],
    accents: ['brass', 'chestnut', 'burgundy', 'loden'],
  },
  {
    words: 'vintage antique nostalgic',
    mains: ['dusty rose', 'duck egg', 'straw', 'lichen'],
    accents: ['marsala', 'verdigris', 'brass', 'walnut'],
  },
  {
    words: 'maximalist maximalism artsy creative popart memphis 80s',
    mains: ['peacock', 'raspberry', 'marigold', 'violet'],
    accents: ['chartreuse', 'bubblegum', 'emerald', 'tangerine'],
  },
  {
    words: 'craftsman bungalow artsandcrafts',
    mains: ['olive', 'ocher', 'khaki', 'moss'],
    accents: ['chestnut', 'brick', 'pine', 'copper'],
  },
];
