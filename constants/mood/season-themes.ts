import type { MoodTheme } from '@/types/mood.types';

export const SEASON_THEMES: readonly MoodTheme[] = [
  {
    words: 'spring springtime april',
    mains: ['pistachio', 'petal', 'butter', 'mint'],
    accents: ['fern', 'rose', 'lavender', 'sky'],
  },
  {
    words: 'summer summertime july vacation picnic',
    mains: ['sky', 'butter', 'aqua', 'coral'],
    accents: ['azure', 'sunflower', 'coral', 'kelly green'],
  },
  {
    words: 'autumn autumnal fall harvest october thanksgiving',
    mains: ['rust', 'ocher', 'olive', 'chestnut'],
    accents: ['oxblood', 'mustard', 'burnt orange', 'loden', 'chocolate'],
  },
  {
    words: 'winter wintry snow icy arctic glacier frozen',
    mains: ['ice', 'frost', 'silver', 'slate'],
    accents: ['navy', 'pine', 'steel', 'dusty blue'],
  },
  {
    words: 'christmas holiday festive',
    mains: ['forest green', 'cranberry', 'ivory', 'pine'],
    accents: ['crimson', 'brass', 'forest green'],
  },
  {
    words: 'sunset goldenhour',
    mains: ['apricot', 'coral', 'terracotta', 'dusty rose'],
    accents: ['plum', 'marigold', 'burnt orange', 'indigo'],
  },
  {
    words: 'sunrise dawn morning',
    mains: ['peach', 'butter', 'blush', 'ice'],
    accents: ['apricot', 'powder blue', 'honey', 'salmon'],
  },
  {
    words: 'dusk twilight evening',
    mains: ['heather', 'indigo', 'slate', 'mauve'],
    accents: ['dusty rose', 'aubergine', 'navy', 'apricot'],
  },
  {
    words: 'night midnight starry galaxy celestial moonlight outerspace',
    mains: ['navy', 'ink', 'indigo', 'petrol'],
    accents: ['brass', 'steel', 'heather', 'dusty blue'],
  },
  {
    words: 'rain storm fog misty overcast cloudy',
    mains: ['steel', 'mist', 'dove', 'slate'],
    accents: ['charcoal', 'dusty blue', 'petrol', 'eucalyptus'],
  },
  {
    words: 'fire fireside fireplace ember campfire candlelight candlelit',
    mains: ['brick', 'chestnut', 'copper', 'bronze'],
    accents: ['honey', 'espresso', 'burnt orange', 'ocher'],
  },
  {
    words: 'citrus fruit lemonade zesty',
    mains: ['lemon', 'apricot', 'pistachio', 'tangerine'],
    accents: ['kelly green', 'tangerine', 'sunflower', 'fern'],
  },
];
