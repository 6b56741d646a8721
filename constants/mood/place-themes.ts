import type { MoodTheme } from '@/types/mood.types';

export const PLACE_THEMES: readonly MoodTheme[] = [
  {
    words: 'coastal coast beach seaside shore hamptons capecod',
    mains: ['sea glass', 'powder blue', 'linen', 'duck egg', 'chalk'],
    accents: ['navy', 'sand', 'denim', 'verdigris', 'dusty blue'],
  },
  {
    words: 'ocean sea water underwater lake river wave',
    mains: ['lagoon', 'denim', 'peacock', 'aqua', 'sapphire'],
    accents: ['seafoam', 'navy', 'sand', 'turquoise', 'powder blue'],
  },
  {
    words: 'nautical sailor marine harbor yacht preppy',
    mains: ['navy', 'pure white', 'powder blue', 'sapphire'],
    accents: ['crimson', 'navy', 'brass', 'denim'],
  },
  {
    words: 'forest woodland woods tree',
    mains: ['forest green', 'moss', 'thyme', 'pine', 'loden'],
    accents: ['walnut', 'lichen', 'cognac', 'ocher', 'mushroom'],
  },
  {
    words: 'garden botanical plant leaf leaves greenhouse meadow herb grass',
    mains: ['fern', 'celadon', 'sage', 'pistachio', 'moss'],
    accents: ['forest green', 'rose', 'butter', 'terracotta'],
  },
  {
    words: 'floral flower blossom bloom peony wildflower',
    mains: ['petal', 'lilac', 'rose', 'peach'],
    accents: ['fern', 'raspberry', 'sage', 'amethyst', 'butter'],
  },
  {
    words: 'desert canyon southwest southwestern adobe santafe arizona dune',
    mains: ['clay', 'sand', 'plaster', 'terracotta'],
    accents: ['sage', 'rust', 'ocher', 'verdigris', 'chestnut'],
  },
  {
    words: 'tropical jungle rainforest caribbean hawaii island palm bali',
    mains: ['emerald', 'turquoise', 'coral', 'jade'],
    accents: ['marigold', 'fuchsia', 'forest green', 'coral', 'lagoon'],
  },
  {
    words: 'mountain alpine cabin lodge chalet highland',
    mains: ['loden', 'stone', 'walnut', 'slate', 'pine'],
    accents: ['brick', 'camel', 'pine', 'espresso', 'ocher'],
  },
  {
    words: 'mediterranean greek greece santorini aegean amalfi riviera',
    mains: ['pure white', 'azure', 'sand', 'sky'],
    accents: ['cobalt', 'terracotta', 'olive', 'lemon'],
  },
  {
    words: 'tuscan tuscany italian italy spanish spain vineyard villa',
    mains: ['honey', 'terracotta', 'straw', 'olive'],
    accents: ['olive', 'oxblood', 'rust', 'walnut'],
  },
  {
    words: 'moroccan morocco marrakech indian india mexican mexico spice',
    mains: ['terracotta', 'marigold', 'cobalt', 'salmon'],
    accents: ['peacock', 'marigold', 'raspberry', 'cobalt'],
  },
  {
    words: 'paris parisian french france provence',
    mains: ['porcelain', 'dusty blue', 'dove', 'lavender', 'blush'],
    accents: ['brass', 'ink', 'dusty rose', 'slate', 'thyme'],
  },
  {
    words: 'urban city loft newyork london',
    mains: ['dove', 'graphite', 'steel', 'pearl'],
    accents: ['soot', 'brick', 'mustard', 'cognac'],
  },
  {
    words: 'spa retreat sanctuary yoga meditation wellness',
    mains: ['sea glass', 'lichen', 'linen', 'eucalyptus'],
    accents: ['thyme', 'khaki', 'verdigris', 'taupe'],
  },
  {
    words: 'cafe coffee latte cappuccino bakery',
    mains: ['mocha', 'oatmeal', 'camel', 'chocolate'],
    accents: ['espresso', 'caramel', 'walnut', 'plaster'],
  },
  {
    words: 'pub bar speakeasy whiskey cigar jazz club theater cinema',
    mains: ['oxblood', 'forest green', 'ink', 'chocolate'],
    accents: ['brass', 'cognac', 'burgundy', 'petrol'],
  },
  {
    words: 'safari savanna african africa outback',
    mains: ['khaki', 'ocher', 'sand', 'olive'],
    accents: ['espresso', 'rust', 'loden', 'caramel'],
  },
  {
    words: 'miami palmsprings flamingo barbie',
    mains: ['bubblegum', 'aqua', 'peach', 'coral'],
    accents: ['turquoise', 'fuchsia', 'lemon', 'jade'],
  },
];
