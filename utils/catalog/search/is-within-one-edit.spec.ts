import { isWithinOneEdit } from '@/utils/catalog/search/is-within-one-edit';

describe('isWithinOneEdit', () => {
  it.each(['naval', 'aval', 'navl', 'navals', 'navel', 'anval', 'navla'])(
    'accepts "%s" for "naval"',
    (text) => {
      expect(isWithinOneEdit(text, 'naval')).toBe(true);
    },
  );

  it.each(['', 'nav', 'novel', 'lavan', 'anvla', 'navels'])('rejects "%s" for "naval"', (text) => {
    expect(isWithinOneEdit(text, 'naval')).toBe(false);
  });
});
