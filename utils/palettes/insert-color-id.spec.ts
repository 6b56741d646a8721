import { insertColorId } from '@/utils/palettes/insert-color-id';

it.each([
  ['a', 2, ['b', 'c', 'a']],
  ['c', 0, ['c', 'a', 'b']],
  ['d', 1, ['a', 'd', 'b', 'c']],
  ['d', 9, ['a', 'b', 'c', 'd']],
])('puts %s at index %i', (colorId, index, expected) => {
  expect(insertColorId(['a', 'b', 'c'], colorId, index)).toEqual(expected);
});
