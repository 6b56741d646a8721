import { calculateHueWeights } from '@/utils/daily/calculate-hue-weights';

const BLUE_LAB = { L: 45, a: -5, b: -25 };
const BLUE_BIN_INDEX = 8;

describe('calculateHueWeights', () => {
  it.each([0, 1, 200])('returns 12 positive weights that sum to 1 for %i likes', (likeCount) => {
    const actual = calculateHueWeights(Array(likeCount).fill(BLUE_LAB));

    expect(actual.filter((weight) => weight > 0)).toHaveLength(12);
    expect(actual.reduce((sum, weight) => sum + weight)).toBeCloseTo(1);
  });

  it('raises the bin of one liked blue from 0.12 to 0.42', () => {
    expect(calculateHueWeights([])[BLUE_BIN_INDEX]).toBeCloseTo(0.12);
    expect(calculateHueWeights([BLUE_LAB])[BLUE_BIN_INDEX]).toBeCloseTo(0.42);
  });

  it('gives a grayish blue a fraction of a vote', () => {
    expect(calculateHueWeights([{ L: 70, a: -1, b: -6 }])[BLUE_BIN_INDEX]).toBeCloseTo(0.19);
  });

  it('gives an off-white no vote', () => {
    expect(calculateHueWeights([{ L: 93, a: 0, b: 3 }])).toEqual(calculateHueWeights([]));
  });
});
