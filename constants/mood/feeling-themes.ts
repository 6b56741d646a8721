import type { MoodTheme } from '@/types/mood.types';

export const FEELING_THEMES: readonly MoodTheme[] = [
  {
    words: 'calm serene tranquil peaceful peace relax restful soothing quiet',
    mains: ['mist', 'sage', 'sea glass', 'dusty blue', 'celadon', 'eucalyptus'],
    accents: ['slate', 'eucalyptus', 'dusty blue', 'thyme', 'verdigris', 'pine'],
  },
  {
    words: 'cozy cosy snug hygge comfort comfortable comfy homey homely inviting welcoming',
    mains: ['clay', 'camel', 'terracotta', 'mocha', 'sand', 'marsala'],
    accents: ['chestnut', 'rust', 'honey', 'chocolate', 'cognac', 'oxblood', 'camel', 'plaster'],
  },
  {
    words: 'bold daring statement striking confident brave loud',
    mains: ['cobalt', 'crimson', 'emerald', 'marigold', 'raspberry', 'burnt orange'],
    accents: ['sunflower', 'cobalt', 'poppy', 'marigold', 'emerald', 'fuchsia', 'navy'],
  },
  {
    words: 'moody dramatic drama mysterious brooding cocoon intimate',
    mains: ['petrol', 'aubergine', 'forest green', 'charcoal', 'oxblood', 'navy'],
    accents: ['brass', 'cognac', 'marsala', 'olive', 'ink', 'slate'],
  },
  {
    words: 'happy cheerful cheery joyful joy sunny sunshine optimistic uplifting',
    mains: ['butter', 'sky', 'apricot', 'lemon', 'mint'],
    accents: ['coral', 'sunflower', 'fern', 'azure', 'turquoise'],
  },
  {
    words: 'playful fun whimsical quirky colorful rainbow',
    mains: ['aqua', 'bubblegum', 'lemon', 'coral', 'cornflower'],
    accents: ['sunflower', 'turquoise', 'coral', 'cobalt', 'jade'],
  },
  {
    words: 'energetic energizing energy lively exciting neon electric',
    mains: ['tangerine', 'turquoise', 'sunflower', 'poppy', 'chartreuse'],
    accents: ['cobalt', 'fuchsia', 'lagoon', 'sunflower', 'navy'],
  },
  {
    words: 'romantic romance feminine pretty tender valentine wedding',
    mains: ['blush', 'dusty rose', 'mauve', 'petal', 'rosewood'],
    accents: ['burgundy', 'rosewood', 'plum', 'sage', 'dusty rose'],
  },
  {
    words: 'elegant sophisticated refined chic classy timeless',
    mains: ['greige', 'navy', 'mushroom', 'slate', 'pine'],
    accents: ['ink', 'brass', 'taupe', 'burgundy', 'charcoal'],
  },
  {
    words: 'luxury luxurious luxe opulent glam glamorous jewel regal royal',
    mains: ['emerald', 'sapphire', 'plum', 'peacock', 'burgundy'],
    accents: ['brass', 'cranberry', 'ink', 'mustard', 'emerald'],
  },
  {
    words: 'airy breezy spacious open ethereal cloud',
    mains: ['ice', 'chalk', 'sea glass', 'porcelain', 'mist'],
    accents: ['powder blue', 'sand', 'duck egg', 'dusty blue', 'sage'],
  },
  {
    words: 'fresh clean crisp refreshing',
    mains: ['mint', 'pure white', 'ice', 'pistachio', 'seafoam'],
    accents: ['fern', 'jade', 'sky', 'navy', 'lemon'],
  },
  {
    words: 'dreamy dream sleep sleepy magical fairy unicorn',
    mains: ['lilac', 'periwinkle', 'petal', 'mist', 'lavender'],
    accents: ['heather', 'dusty blue', 'mauve', 'indigo', 'blush'],
  },
  {
    words: 'earthy earth grounded natural nature organic',
    mains: ['clay', 'olive', 'khaki', 'terracotta', 'thyme'],
    accents: ['walnut', 'loden', 'ocher', 'rust', 'bronze'],
  },
  {
    words: 'neutral understated nude',
    mains: ['greige', 'linen', 'mushroom', 'oatmeal', 'pearl'],
    accents: ['taupe', 'bronze', 'camel', 'charcoal', 'mocha'],
  },
  {
    words: 'pastel candy sweet sorbet icecream macaron easter',
    mains: ['petal', 'mint', 'butter', 'powder blue', 'lilac'],
    accents: ['peach', 'periwinkle', 'seafoam', 'bubblegum', 'butter'],
  },
  {
    words: 'focus focused productive studious concentration',
    mains: ['eucalyptus', 'slate', 'lichen', 'denim'],
    accents: ['navy', 'camel', 'pine', 'charcoal'],
  },
  {
    words: 'masculine handsome tailored bachelor mancave',
    mains: ['charcoal', 'navy', 'loden', 'bronze'],
    accents: ['cognac', 'camel', 'oxblood', 'steel'],
  },
  {
    words: 'monochrome monochromatic blackandwhite grayscale',
    mains: ['pure white', 'soot', 'pearl', 'frost', 'charcoal'],
    accents: ['soot', 'graphite', 'pewter', 'stone'],
  },
];
