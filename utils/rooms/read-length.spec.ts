import { readLength } from '@/utils/rooms/read-length';

const TEXTS_BY_ERROR = {
  empty: ['', '  '],
  malformed: [
    'abc',
    '2..5',
    '2.5.1',
    '1e1',
    '4x2.5',
    '2²',
    '3 km',
    '1/0',
    '61/2"',
    '2 m 6 in',
    `6" 12'`,
    '1,234.5',
    '1'.repeat(10_000),
  ],
  negative: ['-3', '−3 m', '- .5'],
  'ambiguous-comma': ['1,234', '2,500 cm', '1,200"'],
  'missing-unit': ['12 6', '12-6', '2m5', `12'15`, `12' 1/2`],
  'too-short': ['0', '0.001', '2.5 mm'],
  'too-long': ['250', '250 m', '329 ft'],
};

describe.each(Object.entries(TEXTS_BY_ERROR))('readLength reports %s', (error, texts) => {
  it.each(texts.map((text) => [text.slice(0, 20), text]))('for %j', (_, text) => {
    expect(readLength(text, 'metric')).toEqual({ status: 'invalid', error });
  });
});
