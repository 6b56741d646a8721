import type { MoodTheme } from '@/types/mood.types';

export const MATERIAL_THEMES: readonly MoodTheme[] = [
  {
    words: 'wood wooden oak timber teak cedar mahogany',
    mains: ['oatmeal', 'thyme', 'camel', 'walnut'],
    accents: ['walnut', 'caramel', 'loden', 'chestnut'],
  },
  {
    words: 'leather suede saddle tobacco',
    mains: ['cognac', 'camel', 'chestnut', 'loden'],
    accents: ['espresso', 'cognac', 'ink', 'caramel'],
  },
  {
    words: 'concrete cement granite metal metallic iron chrome',
    mains: ['dove', 'pewter', 'silver', 'graphite'],
    accents: ['soot', 'steel', 'camel', 'charcoal'],
  },
  {
    words: 'marble quartz',
    mains: ['frost', 'pearl', 'chalk', 'silver'],
    accents: ['brass', 'graphite', 'pewter', 'pine'],
  },
  {
    words: 'limestone travertine sandstone limewash pebble driftwood',
    mains: ['linen', 'greige', 'sand', 'mushroom'],
    accents: ['taupe', 'mocha', 'lichen', 'bronze'],
  },
  {
    words: 'rattan wicker jute bamboo cane seagrass',
    mains: ['linen', 'straw', 'lichen', 'ivory'],
    accents: ['camel', 'moss', 'caramel', 'walnut'],
  },
  {
    words: 'velvet silk satin',
    mains: ['plum', 'peacock', 'burgundy', 'emerald'],
    accents: ['brass', 'dusty rose', 'ink', 'ocher'],
  },
  {
    words: 'wool cashmere cotton boucle canvas knit',
    mains: ['oatmeal', 'porcelain', 'shell', 'dove'],
    accents: ['camel', 'taupe', 'heather', 'mocha'],
  },
  {
    words: 'tweed tartan plaid flannel',
    mains: ['loden', 'navy', 'taupe', 'forest green'],
    accents: ['oxblood', 'camel', 'ocher', 'navy'],
  },
];
