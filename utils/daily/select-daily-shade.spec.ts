import { selectDailyShade } from '@/utils/daily/select-daily-shade';

const BIN_INDEXES = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11];

describe('selectDailyShade', () => {
  it.each(BIN_INDEXES)('gives three shades in three days if only bin %i has weight', (binIndex) => {
    const hueWeights = BIN_INDEXES.map((index) => Number(index === binIndex));

    const actual = [20826, 20827, 20828].map((day) => selectDailyShade(hueWeights, day).name);

    expect(new Set(actual).size).toBe(3);
  });
});
