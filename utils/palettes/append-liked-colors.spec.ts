import { appendLikedColors } from '@/utils/palettes/append-liked-colors';

it('moves a color that is liked again to the end', () => {
  const actual = appendLikedColors({ likedColorIds: ['a', 'b'] }, ['a', 'c']);

  expect(actual.likedColorIds).toEqual(['b', 'a', 'c']);
});

it('drops the oldest like beyond 500', () => {
  const likedColorIds = Array.from({ length: 500 }, (_, index) => `paint-${index}`);

  const actual = appendLikedColors({ likedColorIds }, ['new']);

  expect(actual.likedColorIds).toEqual([...likedColorIds.slice(1), 'new']);
});
