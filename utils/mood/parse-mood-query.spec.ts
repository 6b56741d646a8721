import { parseMoodQuery } from '@/utils/mood/parse-mood-query';

describe('parseMoodQuery', () => {
  it.each([
    'no yellow',
    'without yellows',
    'no red/yellow',
    'yellow-free',
    'no boring yellow',
    'I don’t like yellow',
    'anything but yellow',
    'no bright yellow',
    'no red, yellow or orange',
    'no red, yellow and orange',
    'no red, yellow, orange',
    'no red, orange, yellow',
    'no red, bright yellow or orange',
    'no red and bright yellow',
    'no red or yellow',
    'I hate red and yellow',
    'can’t stand yellow',
    'I cannot stand yellow',
    'it doesn’t look yellow',
    'shouldn’t be yellow',
    'won’t look yellow',
  ])('excludes yellow for %j', (phrase) => {
    const actual = parseMoodQuery(phrase)!;

    expect(actual.excludedNames).toContain('sunflower');
    expect(actual.mainColor).toBeUndefined();
  });

  it.each([
    'no yellow, sage',
    'no red or yellow, sage',
    'no red or yellow, sage and cream',
    'no gray or beige, sage or navy',
    'a pop of red, sage and cream',
    'no yellow, soft sage',
    'not too dark, sage and navy',
    'not too dark sage',
    'sage, no pink',
    'brass accents on sage',
    'a pop of red on sage',
    'not sure, maybe sage',
  ])('makes sage the main color of %j', (phrase) => {
    expect(parseMoodQuery(phrase)!.mainColor!.shades).toMatchObject([{ name: 'sage' }]);
  });

  it.each(['brighten a dark hallway', 'no natural light', 'a basement with no windows'])(
    'asks for lighter colors for %j',
    (phrase) => {
      expect(parseMoodQuery(phrase)!.tone.lightness).toBeGreaterThan(0);
    },
  );

  it('binds a modifier to the color that follows it', () => {
    const actual = parseMoodQuery('dark green and light pink');

    expect(actual).toMatchObject({
      tone: { lightness: 0 },
      mainColor: { tone: { lightness: -1 } },
      accentColors: [{ tone: { lightness: 1 } }],
    });
  });

  it('does not read the "too" of "blue too, and green" as a negation', () => {
    expect(parseMoodQuery('I like blue too, and green')!.excludedNames.size).toBe(0);
  });

  it('excludes one shade without its family', () => {
    expect([...parseMoodQuery('blue but not navy blue')!.excludedNames]).toEqual(['navy']);
  });

  it('halves a modifier after "slightly"', () => {
    expect(parseMoodQuery('slightly warm')!.tone.warmth).toBe(0.5);
  });

  it('weights a room below a mood', () => {
    expect(parseMoodQuery('calm kitchen')!.themes).toMatchObject([{ weight: 1 }, { weight: 0.35 }]);
  });
});
