import { formatPaintQuantity } from '@/utils/rooms/format-paint-quantity';

describe('formatPaintQuantity', () => {
  it('shows litres in metric units', () => {
    expect(formatPaintQuantity({ litres: 3.25, quarts: 4 }, 'metric')).toBe('3.25 L');
  });

  it.each([
    [0, '0 qt'],
    [3, '3 qt'],
    [4, '1 gal'],
    [10, '2 gal 2 qt'],
  ])('shows %d quarts as %s', (quarts, expected) => {
    expect(formatPaintQuantity({ litres: 0, quarts }, 'imperial')).toBe(expected);
  });
});
