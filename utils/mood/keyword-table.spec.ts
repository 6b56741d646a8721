import { EXAMPLE_PHRASES, MOOD_CHIPS } from '@/constants/mood/mood-suggestions';
import { KEYWORD_ENTRIES } from '@/utils/mood/keyword-table';
import { parseMoodQuery } from '@/utils/mood/parse-mood-query';

const keywords = KEYWORD_ENTRIES.map(([keyword]) => keyword);

describe('KEYWORD_ENTRIES', () => {
  it('has more than 700 keywords that make a query alone', () => {
    expect(keywords.filter((keyword) => parseMoodQuery(keyword)).length).toBeGreaterThan(700);
  });

  it('defines each keyword once', () => {
    expect(keywords.filter((keyword, index) => keywords.indexOf(keyword) !== index)).toEqual([]);
  });

  it('covers every phrase that the app suggests', () => {
    const phrases = [...EXAMPLE_PHRASES, ...MOOD_CHIPS.map(({ phrase }) => phrase)];

    expect(phrases.filter((phrase) => !parseMoodQuery(phrase))).toEqual([]);
  });
});
