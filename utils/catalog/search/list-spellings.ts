/** Pairs of British and American spellings. They also apply inside longer words. */
const SPELLING_VARIANTS = Object.entries({
  grey: 'gray',
  colour: 'color',
  arbour: 'arbor',
  armour: 'armor',
  favour: 'favor',
  flavour: 'flavor',
  glamour: 'glamor',
  honour: 'honor',
  neighbour: 'neighbor',
  parlour: 'parlor',
  rumour: 'rumor',
  savour: 'savor',
  splendour: 'splendor',
  vapour: 'vapor',
  centre: 'center',
  fibre: 'fiber',
  lustre: 'luster',
  ochre: 'ocher',
  sabre: 'saber',
  sombre: 'somber',
  theatre: 'theater',
  aluminium: 'aluminum',
  caramelised: 'caramelized',
  oxidised: 'oxidized',
  chilli: 'chili',
  cosy: 'cozy',
  jewell: 'jewel',
  mould: 'mold',
  pyjama: 'pajama',
  sulphur: 'sulfur',
  whisky: 'whiskey',
  wooll: 'wool',
  yoghurt: 'yogurt',
});

/** The distinct spellings of `tokens`: as typed, American and British. Names use both. */
export function listSpellings(tokens: readonly string[]): string[][] {
  if (tokens.length === 0) return [[]];
  const americanText = SPELLING_VARIANTS.reduce(
    (text, [british, american]) => text.replaceAll(british, american),
    tokens.join(' '),
  );
  const britishText = SPELLING_VARIANTS.reduce(
    (text, [british, american]) => text.replaceAll(american, british),
    americanText,
  );
  return Array.from(new Set([tokens.join(' '), americanText, britishText]), (text) =>
    text.split(' '),
  );
}
