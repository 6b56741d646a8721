import { countTiedMatches } from '@/utils/scan/count-tied-matches';

const createMatch = (deltaE: number, L: number) => ({ deltaE, color: { lab: { L, a: 0, b: 0 } } });

it('counts the matches within ΔE 1 of the best', () => {
  const matches = [createMatch(0.5, 50.5), createMatch(1.4, 51.4), createMatch(1.5, 51.5)];

  expect(countTiedMatches(matches)).toBe(2);
});

it('counts every match when all are tied', () => {
  expect(countTiedMatches([createMatch(0.5, 50.5), createMatch(0.6, 49.4)])).toBe(2);
});

it('does not tie equally distant paints that differ from each other', () => {
  expect(countTiedMatches([createMatch(6, 56), createMatch(6, 44)])).toBe(1);
});
