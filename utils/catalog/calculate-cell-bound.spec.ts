import { calculateCellBound } from '@/utils/catalog/calculate-cell-bound';
import { getLabIndex } from '@/utils/catalog/get-lab-index';
import { calculateDeltaE } from '@/utils/color/calculate-delta-e';
import { createRandom } from '@/utils/math/create-random';

function isBoundValid([query, row]) {
  const [cell] = getLabIndex({ L: [row.L], a: [row.a], b: [row.b] }).cells;
  const queryChroma = Math.hypot(query.a, query.b);
  const bound = calculateCellBound(cell, queryChroma, Math.atan2(query.b, query.a));
  const deltaCSquared = (Math.hypot(row.a, row.b) - queryChroma) ** 2;
  const deltaHSquared = (row.a - query.a) ** 2 + (row.b - query.b) ** 2 - deltaCSquared;
  const rowBound = bound.chromaFactor * deltaCSquared + bound.hueFactor * deltaHSquared;
  return Math.max(bound.minDeltaESquared, rowBound) <= calculateDeltaE(query, row) ** 2;
}

describe('calculateCellBound', () => {
  it('never exceeds ΔE² for 100,000 random pairs of equal lightness', () => {
    const getRandom = createRandom(1);
    const offsetLab = ({ L, a, b }) => {
      const range = 400 * getRandom() ** 2;
      return { L, a: a + range * (getRandom() - 0.5), b: b + range * (getRandom() - 0.5) + 0.01 };
    };
    const queries = Array.from({ length: 100_000 }, () => offsetLab({ L: 50, a: 0, b: 0 }));
    const pairs = queries.map((query) => [query, offsetLab(query)]);

    const violations = pairs.filter((pair) => !isBoundValid(pair));

    expect(violations).toEqual([]);
  });
});
