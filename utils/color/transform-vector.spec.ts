import { transformVector } from '@/utils/color/transform-vector';

describe('transformVector', () => {
  it('multiplies a row-major matrix by a column vector', () => {
    const matrix = [
      [1, 2, 3],
      [4, 5, 6],
      [7, 8, 9],
    ];

    expect(transformVector(matrix, [100, 10, 1])).toEqual([123, 456, 789]);
  });
});
