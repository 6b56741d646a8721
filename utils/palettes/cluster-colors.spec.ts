import { clusterColors } from '@/utils/palettes/cluster-colors';

it('returns the weighted mean of each cluster, heaviest first', () => {
  const colors = [
    { L: 10, a: 0, b: 0, weight: 3 },
    { L: 14, a: 4, b: 0, weight: 1 },
    { L: 80, a: 0, b: 10, weight: 4 },
    { L: 82, a: 0, b: 14, weight: 4 },
  ];

  expect(clusterColors(colors, 2)).toEqual([
    { L: 81, a: 0, b: 12, weight: 8 },
    { L: 11, a: 1, b: 0, weight: 4 },
  ]);
});

it('returns one centroid for one color', () => {
  const color = { L: 50, a: 2, b: 4, weight: 8 };

  expect(clusterColors([color], 5)).toEqual([color]);
});
